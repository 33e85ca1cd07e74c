import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useColors } from '../theme';
import { Text } from './Text';

const MOST = 99;

/** How many things are unread. Shows nothing for none. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const { primary, onPrimary } = useColors();
  if (count === 0) return null;
  return (
    <Text
      role="img"
      aria-label={t('common.unread', { count })}
      variant="labelSmall"
      align="center"
      style={[styles.badge, { backgroundColor: primary, color: onPrimary }]}
    >
      {count > MOST ? `${MOST}+` : count}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 18, paddingHorizontal: 5, paddingVertical: 2, borderRadius: 9, overflow: 'hidden' },
});
