import { assign, flipOne, type Filing, type Finding, type PreviewRow } from '@fairpenny/core/preview';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { liveCategories, type Budget } from '../../features/budget/budgets';
import { categoryIcon } from '../../features/budget/names';
import { useFormat } from '../../shared/i18n/format';
import {
  Button,
  Card,
  ChoiceRow,
  Column,
  ListRow,
  Money,
  Notice,
  Segments,
  Sheet,
  Text,
  type IconName,
} from '../../shared/ui';
import type { DraftProps } from './draft';
import { counted, filingText, reasonText, titleOf } from './wording';

/** About what the sheet's title holds on a small phone. */
const TITLE_LENGTH = 40;

interface RowSheetProps extends DraftProps {
  budget: Budget;
  budgets: Budget[];
  row: PreviewRow;
  rows: PreviewRow[];
  finding: Finding | undefined;
  filingOf(row: PreviewRow): Filing;
  onClose(): void;
}

function keyOf(filing: Filing): string {
  if (filing.kind === 'existing') return filing.category.id;
  return filing.kind === 'new' ? `new ${filing.name}` : filing.kind;
}

function iconOf(filing: Filing): IconName {
  if (filing.kind === 'transfer') return 'swap-horizontal';
  if (filing.kind === 'new') return 'tag-plus-outline';
  return categoryIcon(filing.kind === 'existing' ? filing.category : null);
}

/** The budget's categories, then those that the import brings. */
function filingsOnOffer({ budget, rows, filingOf }: RowSheetProps): Map<string, Filing> {
  const existing = liveCategories(budget).map((category): Filing => ({ kind: 'existing', category }));
  const brought = new Set(rows.map(filingOf).filter(({ kind }) => kind === 'new'));
  const all: Filing[] = [{ kind: 'none' }, { kind: 'transfer' }, ...existing, ...brought];
  return new Map(all.map((filing) => [keyOf(filing), filing]));
}

export function RowSheet(props: RowSheetProps): ReactElement {
  const { draft, budget, budgets, row, rows, finding, filingOf, onChange, onClose } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const [offered] = useState(() => filingsOnOffer(props));
  const filing = filingOf(row);
  const filedElsewhere = rows.filter(
    (other) => other.descriptionKey === row.descriptionKey && keyOf(filingOf(other)) !== keyOf(filing),
  );
  const file = (chosen: PreviewRow[], under: Filing): void =>
    onChange({ filings: assign(draft.filings, chosen, under) });
  const direction = row.amountMinor > 0 ? 'moneyIn' : 'moneyOut';

  return (
    <Sheet
      title={titleOf(row)}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Column align="center">
        <Money
          signed
          variant="headlineMedium"
          tone={row.amountMinor > 0 ? 'positive' : 'plain'}
          amountMinor={row.amountMinor}
          currency={row.currency}
        />
        <Text tone="muted">
          {format.date(row.date, { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' })}
        </Text>
        {row.note !== '' && <Text>{row.note}</Text>}
      </Column>
      {row.description.length > TITLE_LENGTH && <Text align="center">{row.description}</Text>}
      {finding && (
        <Notice text={`${reasonText(finding, budget, budgets)}. ${t(`imports.why.${finding.kind}`)}`} />
      )}
      <Segments
        label={t('imports.row.direction')}
        options={(['moneyOut', 'moneyIn'] as const).map((value) => ({ value, label: t(`imports.${value}`) }))}
        value={direction}
        onChange={(chosen) => chosen !== direction && onChange({ signs: flipOne(draft.signs, row.id) })}
      />
      <Card>
        <ChoiceRow
          title={t('common.category')}
          choices={[...offered].map(([value, each]) => ({
            value,
            label: filingText(each),
            icon: iconOf(each),
          }))}
          value={keyOf(filing)}
          onChange={(key) => file([row], offered.get(key) ?? filing)}
        />
        {filing.kind !== 'none' && row.descriptionKey !== '' && filedElsewhere.length > 0 && (
          <ListRow
            icon="tag-multiple-outline"
            title={t('imports.row.fileAlike', counted(filedElsewhere.length))}
            right={null}
            onPress={() => {
              file(filedElsewhere, filing);
              onClose();
            }}
          />
        )}
      </Card>
    </Sheet>
  );
}
