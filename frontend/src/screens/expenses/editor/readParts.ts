import {
  Decimal,
  parseTypedAmount,
  parseTypedDecimal,
  toDecimalText,
  toTypedAmount,
  toTypedDecimal,
} from '@fairpenny/core/money';
import {
  allocate,
  findSplitProblem,
  unpaidMinor,
  type PayerPart,
  type SplitPart,
  type SplitProblem,
} from '@fairpenny/core/splitting';
import { splitValue } from '@fairpenny/core/tables';
import type { ExpenseValues, Texts } from './values';

export type PartsProblem = SplitProblem | { kind: 'unreadable'; memberIds: string[] };

export interface Parts<Part> {
  /** Those that could be read, in the order of the members. */
  parts: Part[];
  problem: PartsProblem | null;
}

export interface PartsContext {
  memberIds: readonly string[];
  locale: string;
}

function readTexts<Value>(
  texts: Texts,
  memberIds: readonly string[],
  read: (text: string) => Value | null,
): Parts<{ memberId: string; value: Value }> {
  const parts = [];
  const unreadable = [];
  for (const memberId of memberIds) {
    const text = texts[memberId]?.trim();
    if (!text) continue;
    const value = read(text);
    if (value === null) unreadable.push(memberId);
    else parts.push({ memberId, value });
  }
  return { parts, problem: unreadable.length > 0 ? { kind: 'unreadable', memberIds: unreadable } : null };
}

export function readUnsigned(text: string, currency: string, locale: string): number | null {
  const minor = parseTypedAmount(text, currency, locale);
  return minor === null || minor < 0 ? null : minor;
}

export function readSplit(
  { splitMode, currency, parts: texts }: ExpenseValues,
  amountMinor: number,
  { memberIds, locale }: PartsContext,
): Parts<SplitPart> {
  const { parts, problem } = readTexts(texts[splitMode] ?? {}, memberIds, (text) => {
    if (splitMode !== 'exact')
      return splitValue.safeParse(parseTypedDecimal(text.replace('%', ''), locale)).data ?? null;
    const minor = readUnsigned(text, currency, locale);
    return minor === null ? null : toDecimalText(minor, currency);
  });
  // Fields that are all still empty lack the whole total, rather than a person.
  const hasTotal = splitMode === 'exact' || splitMode === 'percent';
  const shares =
    hasTotal && parts.length === 0 ? memberIds.map((memberId) => ({ memberId, value: '0' })) : parts;
  return { parts, problem: problem ?? findSplitProblem({ amountMinor, currency, splitMode, shares }) };
}

export function readPayers(
  { paidBy, currency, refund }: ExpenseValues,
  amountMinor: number,
  { memberIds, locale }: PartsContext,
): Parts<PayerPart> {
  if (typeof paidBy === 'string') return { parts: [{ memberId: paidBy, amountMinor }], problem: null };
  const typed = readTexts(paidBy, memberIds, (text) => readUnsigned(text, currency, locale));
  const parts = typed.parts
    .filter(({ value }) => value > 0)
    .map(({ memberId, value }) => ({ memberId, amountMinor: refund ? -value : value }));
  const leftMinor = unpaidMinor({ amountMinor, payers: parts });
  return { parts, problem: typed.problem ?? (leftMinor === 0 ? null : { kind: 'exactOff', leftMinor }) };
}

/** The texts with what is left shared equally among the empty ones. Null when there is nothing to hand out. */
export function withRestShared(
  texts: Texts,
  problem: PartsProblem | null,
  currency: string,
  { memberIds, locale }: PartsContext,
): Texts | null {
  const empty = memberIds.filter((id) => !texts[id]?.trim());
  function share(units: number, textOf: (part: number) => string): Texts | null {
    if (empty.length === 0 || units <= 0 || !Number.isInteger(units)) return null;
    const parts = allocate(
      units,
      empty.map(() => 1n),
    );
    return { ...texts, ...Object.fromEntries(empty.map((id, index) => [id, textOf(parts[index] ?? 0)])) };
  }
  if (problem?.kind === 'exactOff')
    return share(problem.leftMinor, (minor) => toTypedAmount(minor, currency, locale));
  if (problem?.kind !== 'percentOff') return null;
  const hundredths = Number(Decimal(problem.leftPercent).times(100));
  return share(hundredths, (part) => toTypedDecimal(Decimal(part).div(100).toString(), locale));
}
