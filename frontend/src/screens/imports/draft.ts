import { SIGNS_AS_READ, SUGGESTED_TICKS, type Filing, type Signs, type Ticks } from '@fairpenny/core/preview';
import type { Budget } from '../../features/budget/budgets';
import { categoryName } from '../../features/budget/names';
import type { Source } from '../../features/imports/source';

/** The rows that were read, and all that the user has decided about them. */
export interface ImportDraft {
  source: Source;
  budgetId: string;
  /** By household. Null is the joint account. */
  payerIds: Record<string, string | null | undefined>;
  signs: Signs;
  ticks: Ticks;
  /** By row id. */
  filings: ReadonlyMap<string, Filing>;
}

export interface DraftProps {
  draft: ImportDraft;
  onChange(changes: Partial<ImportDraft>): void;
}

export const NO_DECISIONS: Pick<ImportDraft, 'payerIds' | 'signs' | 'ticks' | 'filings'> = {
  payerIds: {},
  signs: SIGNS_AS_READ,
  ticks: SUGGESTED_TICKS,
  filings: new Map(),
};

export const hasRowDecisions = ({ signs, ticks, filings }: ImportDraft): boolean =>
  signs.exceptions.size + ticks.byRow.size + filings.size > 0;

/** A chosen category that the other budget lacks comes along by its name. */
export function movedTo(budget: Budget, { filings }: ImportDraft): Partial<ImportDraft> {
  function carried(filing: Filing): Filing {
    if (filing.kind !== 'existing') return filing;
    const category = budget.categories.get(filing.category.id);
    return category?.deleted === false
      ? { kind: 'existing', category }
      : { kind: 'new', name: categoryName(filing.category) };
  }
  return { budgetId: budget.id, filings: new Map([...filings].map(([id, filing]) => [id, carried(filing)])) };
}
