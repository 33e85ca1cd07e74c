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
import { LoadedScreen } from '../../../shared/navigation/Screen';
import { useSession } from '../../../shared/session/session';
import { Card, ListRow, Sheet } from '../../../shared/ui';
import { termsValuesOf } from '../terms';
import { RuleEditor } from './RuleEditor';

const REACHES = [
  { name: 'thisOne', icon: 'calendar-today', change: changeThisOne },
  { name: 'future', icon: 'calendar-arrow-right', change: changeThisAndFuture },
] as const;
type Reach = (typeof REACHES)[number];

interface Question {
  barred: Record<Reach['name'], boolean>;
  answer(reach?: Reach): void;
}

function OccurrenceEditor({
  budget,
  item,
  endDate,
}: {
  budget: Budget;
  item: PlannedItem;
  endDate: Day | null;
}): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const [question, setQuestion] = useState<Question>();
  const { frequency, isSubscription, description } = item.rule;
  const day = useFormat().day(item.date);

  async function save(details: RuleDetails): Promise<boolean> {
    const barred = {
      thisOne:
        details.frequency !== frequency ||
        details.endDate !== endDate ||
        details.isSubscription !== isSubscription,
      future: await reachesIntoPast(store.db, item, details),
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
      initialValues={{ ...termsValuesOf(item, budget), frequency, endDate, isSubscription }}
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
                  `budget.repeating.${reach.name}${question.barred[reach.name] ? 'Barred' : 'Detail'}`,
                  { day },
                )}
                disabled={question.barred[reach.name]}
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
    <LoadedScreen read={useOccurrence(budgetId, seriesId, occurrenceId)}>
      {(view) => <OccurrenceEditor key={view.item.id} {...view} />}
    </LoadedScreen>
  );
}
