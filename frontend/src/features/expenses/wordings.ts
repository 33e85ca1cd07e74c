import { t } from 'i18next';
import { groupWordings, quoted } from '../activity/groupWordings';
import type { Wordings } from '../activity/wording';

export const repeatingExpenseWordings: Wordings = {
  repeatingExpenses: {
    subject: (rule) => t('expenses.feed.subject', { name: quoted(rule.description) }),
    amount: ({ amountMinor, currency, frequency }, { format }) =>
      t(`expenses.per.${frequency}`, { amount: format.money(amountMinor, currency) }),
    fields(rule, context) {
      const asExpense = { ...rule, date: rule.startDate, imported: false };
      const { [t('common.date')]: start = '', ...terms } =
        groupWordings.expenses?.fields?.(asExpense, context) ?? {};
      return {
        ...terms,
        [t('expenses.feed.from')]: start,
        [t('expenses.repeat.ends')]: rule.endDate ? context.format.day(rule.endDate) : '',
      };
    },
    sentence({ kind, before, after }, actor) {
      const stopped =
        kind === 'edited' && before?.startDate === after.startDate && !before.endDate && after.endDate;
      return stopped ? t('expenses.feed.stopped', { ...actor, name: quoted(after.description) }) : undefined;
    },
    open: ({ scopeId }, navigator) => navigator.navigate('RepeatingExpenses', { groupId: scopeId }),
  },
};
