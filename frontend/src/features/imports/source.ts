import type { BalanceCheck } from '@fairpenny/core/api/statements';
import { AppError } from '@fairpenny/core/errors';
import type { BudgetFileOptions, DateOrder, SkippedLine } from '@fairpenny/core/imports';
import { toPreviewRows, type PreviewRow, type SourceRow } from '@fairpenny/core/preview';
import { t } from 'i18next';
import { currentFormat } from '../../shared/i18n/format';

export interface LeftOut {
  reason: SkippedLine['reason'] | 'unreadable';
  text: string;
}

/** A picked file, and how to take it where it does not say that itself. */
export interface Reading {
  options: BudgetFileOptions;
  read(options: BudgetFileOptions): Promise<Source>;
}

/** What any of the three routes hands to the preview. */
export interface Source {
  name: string;
  origin: 'import' | 'bank';
  /** Never empty. */
  rows: PreviewRow[];
  leftOut: LeftOut[];
  balanceCheck?: (BalanceCheck & { currency: string }) | null;
  /** Set when the dates could also be read in another order. */
  dateOrder?: DateOrder;
  reading?: Reading;
}

export function contentOf(
  sourceRows: readonly SourceRow[],
  skipped: LeftOut[],
): Pick<Source, 'rows' | 'leftOut'> {
  const rows = toPreviewRows(sourceRows, (description) =>
    [t('imports.fee'), description].filter(Boolean).join(': '),
  );
  if (rows.length === 0) throw new AppError('import_empty');
  const zeros = sourceRows
    .filter((row) => !row.amountMinor && !row.feeMinor)
    .map((row): LeftOut => ({
      reason: 'noMoney',
      text: `${currentFormat().day(row.date)} ${row.description}`,
    }));
  return { rows, leftOut: [...skipped, ...zeros] };
}
