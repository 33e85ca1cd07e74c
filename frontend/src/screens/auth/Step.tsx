import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { Button, Column, Text } from '../../shared/ui';

interface StepFrameProps {
  title: string;
  text: string;
  onBack(): void;
  children: ReactNode;
}

/** A later step of signing in, with the way back to the first. */
export function Step({ title, text, onBack, children }: StepFrameProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);

  return (
    <Column gap="md">
      <Column gap="xs" padX="xs">
        <Text role="heading" aria-level={2} variant="titleLarge">
          {title}
        </Text>
        <Text tone="muted">{text}</Text>
      </Column>
      {children}
      <Button kind="text" icon="arrow-left" label={t('auth.backToSignIn')} onPress={onBack} />
    </Column>
  );
}
