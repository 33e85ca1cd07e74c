import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Difference } from '../../features/activity/describe';
import { Text } from '../../shared/ui';

const MOST_LINES = 3;

const fitsOneLine = ({ before, after }: Difference): boolean => !`${before}${after}`.includes('\n');

/** "Amount: €30.00 → €36.00", for the first few differences. All others are named, so that none goes unseen. */
export function DifferenceLines({ differences }: { differences: readonly Difference[] }): ReactElement[] {
  const { t } = useTranslation();
  const spelled = differences.filter(fitsOneLine).slice(0, MOST_LINES);
  const others = differences
    .flatMap((difference) => (spelled.includes(difference) ? [] : difference.label))
    .join(', ');
  const lines = spelled.map(
    ({ label, before, after }) => `${label}: ${before && `${before} → `}${after || '–'}`,
  );
  if (others) lines.push(lines.length > 0 ? t('activity.alsoChanged', { others }) : others);
  return lines.map((line) => (
    <Text key={line} variant="bodySmall" tone="muted" numberOfLines={2}>
      {line}
    </Text>
  ));
}
