import { field } from '@fairpenny/core/tables';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Budget } from '../../../features/budget/budgets';
import { budgetName } from '../../../features/budget/names';
import type { RuleDetails } from '../../../features/budget/repeatingWrites';
import { useToday } from '../../../shared/device/useToday';
import { DayRow, SubmitButton, useForm } from '../../../shared/forms';
import { Screen } from '../../../shared/navigation/Screen';
import { useLeaveGuard } from '../../../shared/navigation/useLeaveGuard';
import { useNavigator } from '../../../shared/navigation/useNavigator';
import { useSession } from '../../../shared/session/session';
import { ChoiceRow, Notice, SwitchRow } from '../../../shared/ui';
import { offerNotifications } from '../offerNotifications';
import { readTerms, termsSchema, type TermsValues } from '../terms';
import { TermsFields } from '../TermsFields';

interface RuleEditorProps {
  title: string;
  dateTitle: string;
  budget: Budget;
  initialValues: TermsValues & Pick<RuleDetails, 'frequency' | 'endDate' | 'isSubscription'>;
  notice?: ReactNode;
  /** Resolves to false when the user thought better of it. */
  onSave(details: RuleDetails): Promise<boolean>;
  children?: ReactNode;
}

const schema = termsSchema
  .extend({
    frequency: field.schedule.frequency,
    endDate: field.schedule.endDate,
    isSubscription: z.boolean(),
  })
  .transform(({ frequency, endDate, isSubscription, ...terms }, context): RuleDetails => {
    if (!terms.description) context.addIssue({ code: 'custom', path: ['description'], message: 'required' });
    if (endDate && endDate < terms.date)
      context.addIssue({ code: 'custom', path: ['endDate'], message: 'endBeforeStart' });
    return {
      ...readTerms(terms, context),
      frequency,
      endDate,
      isSubscription: isSubscription && terms.kind === 'spend',
    };
  });

export function RuleEditor({
  title,
  dateTitle,
  budget,
  initialValues,
  notice,
  onSave,
  children,
}: RuleEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { notifications } = useSession();
  const today = useToday();
  const form = useForm({
    initialValues,
    schema,
    async onSubmit(details) {
      if (!(await onSave(details))) return;
      navigator.goBack();
      if (details.isSubscription && !initialValues.isSubscription)
        offerNotifications(notifications, 'priceRises');
    },
  });
  useLeaveGuard(form);
  const { values } = form;

  return (
    <Screen title={title} subtitle={budgetName(budget)} footer={<SubmitButton form={form} />}>
      {notice}
      <TermsFields budget={budget} form={form} dateTitle={dateTitle} error={form.errorOf('endDate')}>
        <ChoiceRow
          icon="repeat"
          title={t('budget.repeating.frequency')}
          choices={field.FREQUENCIES.map((value) => ({ value, label: t(`common.frequencies.${value}`) }))}
          value={values.frequency}
          onChange={(frequency) => form.set({ frequency })}
        />
        <DayRow
          icon="calendar-end-outline"
          title={t('budget.repeating.until')}
          value={values.endDate}
          onChange={(endDate) => form.set({ endDate })}
          onClear={() => form.set({ endDate: null })}
        />
        {values.kind === 'spend' && (
          <SwitchRow
            icon="trending-up"
            title={t('budget.repeating.subscription')}
            subtitle={t('budget.repeating.subscriptionHint')}
            checked={values.isSubscription}
            onChange={(isSubscription) => form.set({ isSubscription })}
          />
        )}
      </TermsFields>
      {values.date < today && <Notice text={t('budget.repeating.backdated')} />}
      {children}
    </Screen>
  );
}
