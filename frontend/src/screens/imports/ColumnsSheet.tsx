import { unique } from '@fairpenny/core/collections';
import type { BudgetColumns, ImportQuestion } from '@fairpenny/core/imports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ChoiceRow, Notice, Segments, Sheet, Text, type Choice } from '../../shared/ui';

type Role = Exclude<keyof BudgetColumns, 'sign' | 'currency'>;

const TEXT_ROLES: Role[] = ['date', 'description', 'category'];
const MONEY_ROLES = { signed: ['amount'], apart: ['moneyOut', 'moneyIn'] } satisfies Record<string, Role[]>;
const OPTIONAL: Role[] = ['category', 'moneyOut', 'moneyIn'];

const SAMPLES_SHOWN = 3;
const SAMPLE_LENGTH = 30;

interface ColumnsSheetProps {
  question: Extract<ImportQuestion, { kind: 'columns' }>;
  onAnswer(columns: BudgetColumns): void;
  onClose(): void;
}

export function ColumnsSheet({ question, onAnswer, onClose }: ColumnsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { headers, samples, suggested } = question;
  const [picked, setPicked] = useState(suggested);
  const [shape, setShape] = useState<keyof typeof MONEY_ROLES>(
    (suggested.moneyOut ?? suggested.moneyIn) === undefined ? 'signed' : 'apart',
  );

  const columns = (headers ?? samples[0] ?? []).map((_, index): Choice<number | null> => {
    const values = unique(samples.flatMap((cells) => cells[index]?.slice(0, SAMPLE_LENGTH) || []));
    const numbered = t('imports.columns.numbered', { number: index + 1 });
    return {
      value: index,
      label: headers?.[index] || [numbered, ...values.slice(0, 1)].join(': '),
      detail: values.slice(0, SAMPLES_SHOWN).join(' · '),
    };
  });
  const rowFor = (role: Role): ReactElement => (
    <ChoiceRow
      key={role}
      title={t(role === 'moneyOut' || role === 'moneyIn' ? `imports.${role}` : `common.${role}`)}
      choices={
        OPTIONAL.includes(role) ? [{ value: null, label: t('imports.columns.none') }, ...columns] : columns
      }
      value={picked[role] ?? null}
      onChange={(column) => setPicked({ ...picked, [role]: column ?? undefined })}
    />
  );

  const isSet = (role: Role): boolean => picked[role] !== undefined;
  const answer: Partial<BudgetColumns> = Object.fromEntries(
    [...TEXT_ROLES, ...MONEY_ROLES[shape]].filter(isSet).map((role) => [role, picked[role]]),
  );
  const repeated = unique(Object.values(answer)).length < Object.values(answer).length;
  const complete = isSet('date') && isSet('description') && MONEY_ROLES[shape].some(isSet);

  return (
    <Sheet
      title={t('imports.columns.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.continue')}
          disabled={!complete || repeated}
          onPress={() => onAnswer(answer as BudgetColumns)}
        />
      }
    >
      <Card>{TEXT_ROLES.map(rowFor)}</Card>
      <Segments
        label={t('common.amount')}
        options={(['signed', 'apart'] as const).map((value) => ({
          value,
          label: t(`imports.columns.${value}`),
        }))}
        value={shape}
        onChange={setShape}
      />
      <Card>{MONEY_ROLES[shape].map(rowFor)}</Card>
      <Text tone="muted">{t(`imports.columns.${shape}Hint`)}</Text>
      {repeated && <Notice kind="error" text={t('imports.columns.repeated')} />}
    </Sheet>
  );
}
