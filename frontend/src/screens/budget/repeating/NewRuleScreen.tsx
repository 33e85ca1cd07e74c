import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBudget } from '../../../features/budget/queries';
import { addRule } from '../../../features/budget/repeatingWrites';
import { useSession } from '../../../shared/session/session';
import { LoadedEditor } from '../LoadedEditor';
import { blankTerms } from '../terms';
import { RuleEditor } from './RuleEditor';

export function NewRuleScreen({ budgetId }: { budgetId: string }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  return (
    <LoadedEditor read={useBudget(budgetId)}>
      {(budget) => (
        <RuleEditor
          title={t('budget.repeating.new')}
          dateTitle={t('budget.repeating.firstDate')}
          budget={budget}
          initialValues={{
            ...blankTerms(budget),
            frequency: 'monthly',
            endDate: null,
            isSubscription: false,
          }}
          onSave={(details) => store.edit((edit) => addRule(edit, budgetId, details)).then(() => true)}
        />
      )}
    </LoadedEditor>
  );
}
