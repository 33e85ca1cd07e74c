import {
  filingSuggester,
  findAlreadyCounted,
  isTicked,
  withSigns,
  type Filing,
  type Findings,
  type PreviewRow,
} from '@fairpenny/core/preview';
import { useMemo } from 'react';
import type { Budget } from '../../features/budget/budgets';
import { categoryName } from '../../features/budget/names';
import type { Comparisons } from '../../features/imports/comparisons';
import type { ImportDraft } from './draft';

export const FILTERS = ['all', 'duplicate', 'group', 'lookalike', 'transfer'] as const;
export type Filter = (typeof FILTERS)[number];

interface PreviewView {
  rowsBy: Record<Filter, PreviewRow[]>;
  ticked: PreviewRow[];
  findings: Findings;
  filingOf(row: PreviewRow): Filing;
}

/** Each part is worked out again only when what it depends on changes, so that a tick costs one pass. */
export function usePreview(
  draft: ImportDraft,
  { categories }: Budget,
  comparisons: Comparisons,
): PreviewView {
  const { source, signs, ticks, filings } = draft;
  const { stored, moves, habits } = comparisons;

  const rows = useMemo(() => withSigns(source.rows, signs), [source, signs]);
  const findings = useMemo(() => findAlreadyCounted(rows, stored, moves), [rows, stored, moves]);
  const ticked = useMemo(
    () => rows.filter(({ id }) => isTicked(id, ticks, findings)),
    [rows, ticks, findings],
  );
  const suggest = useMemo(() => filingSuggester(categories, categoryName, habits), [categories, habits]);

  const filed = useMemo(() => {
    const filingOf = (row: PreviewRow): Filing => filings.get(row.id) ?? suggest(row);
    const rowsBy: PreviewView['rowsBy'] = {
      all: rows,
      duplicate: [],
      group: [],
      lookalike: [],
      transfer: [],
    };
    for (const row of rows) {
      const finding = findings.get(row.id);
      if (finding) rowsBy[finding.kind].push(row);
      if (filingOf(row).kind === 'transfer') rowsBy.transfer.push(row);
    }
    return { rowsBy, filingOf };
  }, [rows, findings, filings, suggest]);

  return { ...filed, ticked, findings };
}
