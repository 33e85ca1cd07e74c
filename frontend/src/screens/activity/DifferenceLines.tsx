import type { ReactElement } from 'react';
import type { Difference } from '../../features/activity/describe';
import { Text } from '../../shared/ui';

const MOST_LINES = 3;

const fitsOneLine = ({ before, after }: Difference): boolean => !`${before}${after}`.includes('\n');

/** "Amount: €30.00 → €36.00", for the first few differences. One that is a list is only named. */
export function DifferenceLines({ differences }: { differences: readonly Difference[] }): ReactElement[] {
  const short = differences.filter(fitsOneLine);
  return (short.length > 0 ? short : differences).slice(0, MOST_LINES).map((difference) => (
    <Text key={difference.label} variant="bodySmall" tone="muted" numberOfLines={2}>
      {fitsOneLine(difference)
        ? `${difference.label}: ${difference.before && `${difference.before} → `}${difference.after || '–'}`
        : difference.label}
    </Text>
  ));
}
