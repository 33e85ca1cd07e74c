import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { errorText } from '../i18n/errorText';
import type { Loading } from '../store/hooks';
import { useColors } from '../theme';
import { Button } from './Button';
import { Drawing, type Scene } from './Drawing';
import { Column } from './layout';
import { Text } from './Text';

/** Most reads end sooner than this, and a spinner that only flashes looks slower than none. */
const SPINNER_DELAY_MS = 250;

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  const { primary } = useColors();
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Column pad="xl" justify="center" style={styles.fill}>
      {due && <ActivityIndicator size="large" color={primary} aria-label={t('common.loading')} />}
    </Column>
  );
}

interface EmptyStateProps {
  scene: Scene;
  title: string;
  text?: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({ scene, title, text, children }: EmptyStateProps): ReactElement {
  return (
    <Column align="center" justify="center" gap="md" pad="xl" style={styles.fill}>
      <Drawing scene={scene} />
      <Text role="heading" aria-level={2} variant="titleLarge" align="center">
        {title}
      </Text>
      {text ? (
        <Text variant="bodyLarge" tone="muted" align="center" style={styles.text}>
          {text}
        </Text>
      ) : null}
      <Column gap="sm" padY="xs" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState scene="search" title={t('common.failed')} text={errorText(error)}>
      <Button kind="soft" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/** Shows a read's spinner or its error, and otherwise what `children` makes of its data. */
export function Loaded<T>({ read, children }: { read: Loading<T>; children(data: T): ReactNode }): ReactNode {
  if (read.error) return <ErrorState error={read.error} onRetry={read.refetch} />;
  return read.data === undefined ? <Spinner /> : children(read.data);
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  text: { maxWidth: 340 },
  actions: { maxWidth: '100%' },
});
