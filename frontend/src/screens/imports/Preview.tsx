import { assign, isTicked, type FiledRow, type PreviewRow } from '@fairpenny/core/preview';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Budget } from '../../features/budget/budgets';
import type { Comparisons } from '../../features/imports/comparisons';
import { useComparisons, useRatesAhead } from '../../features/imports/hooks';
import { LoadedScreen, Screen } from '../../shared/navigation/Screen';
import { Column } from '../../shared/ui';
import { LongList } from '../../shared/ui/LongList';
import type { DraftProps } from './draft';
import { PreviewFooter } from './PreviewFooter';
import { PreviewLine } from './PreviewLine';
import { PreviewSettings } from './PreviewSettings';
import { RowSheet } from './RowSheet';
import { SelectionBar } from './SelectionBar';
import { usePreview, type Filter } from './usePreview';
import { reasonText } from './wording';

interface PreviewProps extends DraftProps {
  budget: Budget;
  budgets: Budget[];
  onImport(rows: FiledRow[]): void;
}

function Table({
  comparisons,
  onImport,
  ...props
}: PreviewProps & { comparisons: Comparisons }): ReactElement {
  const { draft, budget, budgets, onChange } = props;
  const { t } = useTranslation();
  const { rowsBy, ticked, findings, filingOf } = usePreview(draft, budget, comparisons);
  const [chosenFilter, setFilter] = useState<Filter>('all');
  const [openId, setOpenId] = useState<string>();
  const filter = rowsBy[chosenFilter].length > 0 ? chosenFilter : 'all';
  const openRow = openId === undefined ? undefined : rowsBy.all.find(({ id }) => id === openId);

  const tick = (rows: PreviewRow[], value: boolean): void =>
    onChange({ ticks: { ...draft.ticks, byRow: assign(draft.ticks.byRow, rows, value) } });
  const tickShown = (value: boolean): void =>
    filter === 'all' ? onChange({ ticks: { all: value, byRow: new Map() } }) : tick(rowsBy[filter], value);

  return (
    <Screen
      title={t('imports.preview.title')}
      subtitle={draft.source.name}
      scrolls={false}
      footer={
        <PreviewFooter
          ticked={ticked}
          onImport={() => onImport(ticked.map((row) => ({ row, filing: filingOf(row) })))}
        />
      }
    >
      <LongList
        items={rowsBy[filter]}
        header={
          <Column gap="sm" padX="lg">
            <PreviewSettings {...props} />
            <SelectionBar
              rowsBy={rowsBy}
              ticked={ticked}
              filter={filter}
              onFilter={setFilter}
              onTick={tickShown}
            />
          </Column>
        }
        renderItem={(row) => (
          <PreviewLine
            row={row}
            filing={filingOf(row)}
            reason={reasonText(findings.get(row.id), budget, budgets)}
            ticked={isTicked(row.id, draft.ticks, findings)}
            onTick={(value) => tick([row], value)}
            onOpen={() => setOpenId(row.id)}
          />
        )}
      />
      {openRow && (
        <RowSheet
          {...props}
          row={openRow}
          rows={rowsBy.all}
          filingOf={filingOf}
          finding={findings.get(openRow.id)}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Screen>
  );
}

export function Preview(props: PreviewProps): ReactElement {
  const { budget, draft } = props;
  useRatesAhead(budget, draft.source.rows);
  return (
    <LoadedScreen read={useComparisons(budget, draft.source.rows, draft.payerIds[budget.id])}>
      {(comparisons) => <Table {...props} comparisons={comparisons} />}
    </LoadedScreen>
  );
}
