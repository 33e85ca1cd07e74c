import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Column, Line, Logo, Text } from '../../shared/ui';
import { WelcomePicture } from './WelcomePicture';

/** In a lower window the picture would push the form's button out of view. */
const HEIGHT_FOR_PICTURE = 740;

export function Hero(): ReactElement {
  const { t } = useTranslation();
  const roomy = useWindowDimensions().height >= HEIGHT_FOR_PICTURE;
  return (
    <Column gap="lg" padY="sm">
      <Line justify="center" gap="sm">
        <Logo size={40} />
        <Text role="heading" variant="headlineLarge">
          {t('common.appName')}
        </Text>
      </Line>
      {roomy && <WelcomePicture />}
      <Column gap="xs">
        <Text variant="headlineSmall" align="center">
          {t('auth.headline')}
        </Text>
        <Text variant="bodyLarge" tone="muted" align="center">
          {t('auth.tagline')}
        </Text>
      </Column>
    </Column>
  );
}
