import type { PreviewRow } from '@fairpenny/core/preview';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../shared/i18n/format';
import { Button, Text } from '../../shared/ui';
import { counted } from './wording';

interface Sums {
  currency: string;
  outMinor: number;
  inMinor: number;
}

/** Null where the rows have no exact sum in one currency. */
function sumsOf(rows: readonly PreviewRow[]): Sums | null {
  if (!rows[0]) return null;
  const sums = { currency: rows[0].currency, outMinor: 0, inMinor: 0 };
  for (const { amountMinor, currency } of rows) {
    if (currency !== sums.currency) return null;
    if (amountMinor > 0) sums.inMinor += amountMinor;
    else sums.outMinor -= amountMinor;
  }
  return Number.isSafeInteger(sums.inMinor + sums.outMinor) ? sums : null;
}

export function PreviewFooter({
  ticked,
  onImport,
}: {
  ticked: PreviewRow[];
  onImport(): void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const sums = useMemo(() => sumsOf(ticked), [ticked]);
  const empty = ticked.length === 0;
  return (
    <>
      {sums && (
        <Text variant="bodySmall" tone="muted" align="center" figures>
          {t('imports.preview.sums', {
            out: format.money(sums.outMinor, sums.currency),
            in: format.money(sums.inMinor, sums.currency),
          })}
        </Text>
      )}
      <Button
        label={
          empty ? t('imports.preview.nothingTicked') : t('imports.preview.import', counted(ticked.length))
        }
        disabled={empty}
        onPress={onImport}
      />
    </>
  );
}
