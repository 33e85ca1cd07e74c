import type { CsvCell } from '@fairpenny/core/csv';
import { toDecimalText } from '@fairpenny/core/money';
import { partOf } from '@fairpenny/core/splitting';
import { t } from 'i18next';
import type { Db } from '../../shared/database/open';
import { memberOf } from '../groups/names';
import type { Group } from '../groups/queries';
import { readEntries, type Entry } from './entries';

const FIXED_COLUMNS = [
  'date',
  'type',
  'description',
  'category',
  'amount',
  'currency',
  'rate',
  'groupAmount',
  'paidBy',
  'note',
] as const;
type FixedCells = Record<(typeof FIXED_COLUMNS)[number], CsvCell>;

const money = (amountMinor: number, currency: string): CsvCell => ({
  decimal: toDecimalText(amountMinor, currency),
});

function fixedCells(group: Group, entry: Entry): FixedCells {
  const { date, note, groupCurrency } = entry;
  const name = (memberId: string): string => memberOf(group, memberId).name;
  if (entry.kind === 'payment') {
    const amount = money(entry.amountMinor, groupCurrency);
    const from = name(entry.fromMemberId);
    return {
      date,
      note,
      amount,
      type: t('ledger.payment'),
      description: t('settling.paid.others', { from, to: name(entry.toMemberId) }),
      category: null,
      currency: groupCurrency,
      rate: { decimal: '1' },
      groupAmount: amount,
      paidBy: from,
    };
  }
  return {
    date,
    note,
    type: t(entry.amountMinor < 0 ? 'ledger.marks.refund' : 'ledger.export.expense'),
    description: entry.description,
    category: t(`common.categories.${entry.categoryId}`),
    amount: money(entry.amountMinor, entry.currency),
    currency: entry.currency,
    rate: { decimal: entry.rate },
    groupAmount: money(entry.groupAmountMinor, groupCurrency),
    paidBy: entry.payers.map((payer) => name(payer.memberId)).join(', '),
  };
}

function partIn(entry: Entry, memberId: string): { paidMinor: number; shareMinor: number } {
  if (entry.kind === 'expense') return partOf(entry, memberId);
  const amountIf = (partyId: string): number => (partyId === memberId ? entry.amountMinor : 0);
  return { paidMinor: amountIf(entry.fromMemberId), shareMinor: amountIf(entry.toMemberId) };
}

/**
 * A header, then each expense and payment, oldest first. A payment counts as its receiver's share, so that
 * a member's "paid" column less their "share" column is their balance.
 */
export async function readExportRows(db: Db, group: Group): Promise<CsvCell[][]> {
  const { currency, members } = group;
  const header = [
    ...FIXED_COLUMNS.map((column) => t(`ledger.export.columns.${column}`, { currency })),
    ...members.flatMap(({ name }) => [t('ledger.export.paid', { name }), t('ledger.export.share', { name })]),
  ];
  const entries = await readEntries(db, group.id, {});
  const rows = entries.reverse().map((entry) => {
    const cells = fixedCells(group, entry);
    const parts = members.flatMap((member) => {
      const { paidMinor, shareMinor } = partIn(entry, member.id);
      return [paidMinor, shareMinor].map((amountMinor) =>
        amountMinor === 0 ? null : money(amountMinor, currency),
      );
    });
    return [...FIXED_COLUMNS.map((column) => cells[column]), ...parts];
  });
  return [header, ...rows];
}
