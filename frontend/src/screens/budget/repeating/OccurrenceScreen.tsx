import type { PlannedItem } from '@fairpenny/core/budgeting';
import type { Day } from '@fairpenny/core/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Budget } from '../../../features/budget/budgets';
import {
  changeThisAndFuture,
  changeThisOne,
  reachesIntoPast,
  type RuleDetails,
} from '../../../features/budget/repeatingWrites';
import { useOccurrence } from '../../../features/budget/views';
import { useFormat } from '../../../shared/i18n/format';
import { useSession } from '../../../shared/session/session';
import { Card, ListRow, Notice, Sheet } from '../../../shared/ui';
import { LoadedEditor } from '../LoadedEditor';
import { termsValuesOf } from '../terms';
import { RuleEditor } from './RuleEditor';

const REACHES = [
  { name: 'thisOne', icon: 'calendar-today', change: changeThisOne },
  { name: 'future', icon: 'calendar-arrow-right', change: changeThisAndFuture },
] as const;
type Reach = (typeof REACHES)[number];

const OF_THE_SERIES = ['frequency', 'endDate', 'isSubscription'] as const;

interface Question {
  /** Why a reach cannot be chosen. */
  barred: Record<Reach['name'], 'thisOneBarred' | 'thisOneGone' | 'futureBarred' | false>;
  answer(reach?: Reach): void;
}

function OccurrenceEditor({
  budget,
  item,
  endDate,
  isGone,
}: {
  budget: Budget;
  item: PlannedItem;
  endDate: Day | null;
  isGone: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const [question, setQuestion] = useState<Question>();
  const { frequency, isSubscription, description } = item.rule;
  const [initialValues] = useState({ ...termsValuesOf(item, budget), frequency, endDate, isSubscription });
  const day = useFormat().day(item.date);

  async function save(details: RuleDetails): Promise<boolean> {
    const barred: Question['barred'] = {
      thisOne: isGone
        ? 'thisOneGone'
        : OF_THE_SERIES.some((name) => details[name] !== initialValues[name]) && 'thisOneBarred',
      future: (await reachesIntoPast(store.db, item, details)) && 'futureBarred',
    };
    const reach = await new Promise<Reach | undefined>((answer) => setQuestion({ barred, answer }));
    setQuestion(undefined);
    if (reach) await store.edit((edit) => reach.change(edit, item, details));
    return Boolean(reach);
  }

  return (
    <RuleEditor
      title={description}
      dateTitle={t('common.date')}
      budget={budget}
      initialValues={initialValues}
      notice={isGone && <Notice icon="stop-circle-outline" text={t('budget.repeating.stoppedMeanwhile')} />}
      onSave={save}
    >
      {question && (
        <Sheet title={t('budget.repeating.reach')} onClose={() => question.answer()}>
          <Card>
            {REACHES.map((reach) => (
              <ListRow
                key={reach.name}
                icon={reach.icon}
                title={t(`budget.repeating.${reach.name}`)}
                subtitle={t(
                  `budget.repeating.${question.barred[reach.name] || (`${reach.name}Detail` as const)}`,
                  { day },
                )}
                disabled={Boolean(question.barred[reach.name])}
                onPress={() => question.answer(reach)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </RuleEditor>
  );
}

export function OccurrenceScreen({
  budgetId,
  seriesId,
  occurrenceId,
}: {
  budgetId: string;
  seriesId: string;
  occurrenceId: string;
}): ReactElement {
  return (
    <LoadedEditor read={useOccurrence(budgetId, seriesId, occurrenceId)}>
      {(view, isGone) => <OccurrenceEditor key={view.item.id} {...view} isGone={isGone} />}
    </LoadedEditor>
  );
}
