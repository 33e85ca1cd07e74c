import { withStartingCategories } from '@fairpenny/core/budgeting';
import { groupBy } from '@fairpenny/core/collections';
import type { Terms } from '@fairpenny/core/tables';
import { t } from 'i18next';
import type { Db } from '../../shared/database/open';
import { quoted } from '../activity/groupWordings';
import type { Wording, WordingContext, Wordings } from '../activity/wording';
import { categoryName } from './names';

const signed = (
  { amountMinor, currency }: Pick<Terms, 'amountMinor' | 'currency'>,
  { format }: WordingContext,
): string => format.signedMoney(amountMinor, currency);

const termFields = (terms: Terms, context: WordingContext): Record<string, string> => ({
  [t('common.description')]: terms.description,
  [t('common.amount')]: signed(terms, context),
  [t('common.category')]: terms.isTransfer ? t('budget.kinds.transfer') : context.nameOf(terms.categoryId),
  [t('budget.paidBy')]: terms.payerId ? context.nameOf(terms.payerId) : t('budget.joint'),
});

const openSeries: Wording<'recurringRules' | 'recurringOverrides'>['open'] = (
  { scopeId, after },
  navigator,
) => navigator.navigate('RepeatingItem', { budgetId: scopeId, seriesId: after.seriesId });

const openCategories: Wording<'categories' | 'categoryLimits'>['open'] = ({ scopeId }, navigator) =>
  navigator.navigate('Categories', { budgetId: scopeId });

const importedRows: Wording<'imports'>['subject'] = ({ rowCount }, { format }) =>
  t('budget.count', { count: rowCount, number: format.number(rowCount) });

export const budgetWordings: Wordings = {
  households: {
    subject: ({ name }) => t('budget.feed.household', { name: quoted(name) }),
    fields: ({ name, baseCurrency, monthStartDay }) => ({
      [t('common.name')]: name,
      [t('common.currency')]: baseCurrency,
      [t('budget.settings.startDay')]: String(monthStartDay),
    }),
    sentence: ({ kind, after }, actor) =>
      kind === 'created' ? t('activity.founded', { ...actor, subject: quoted(after.name) }) : undefined,
    open: ({ scopeId }, navigator) => navigator.navigate('Household', { householdId: scopeId }),
  },
  transactions: {
    subject: ({ description }) => (description ? quoted(description) : t('budget.feed.transaction')),
    amount: signed,
    fields: (row, context) => ({
      ...termFields(row, context),
      [t('activity.fields.rate')]: row.rate
        ? context.format.rate(row.rate, row.currency, row.convertedCurrency)
        : '',
      [t('common.date')]: context.format.day(row.date),
      [t('budget.feed.countsAs')]: context.nameOf(row.seriesId),
      [t('common.note')]: row.note,
    }),
    sentence: ({ kind, createdBy, after }) =>
      !createdBy && (kind === 'created' || kind === 'deleted')
        ? t(`budget.feed.posting.${kind}`, { subject: quoted(after.description) })
        : undefined,
    open: ({ scopeId, refId }, navigator) =>
      navigator.navigate('Transaction', { budgetId: scopeId, transactionId: refId }),
  },
  imports: {
    subject: importedRows,
    sentence: ({ kind, after }, actor, context) =>
      kind === 'created' || kind === 'deleted'
        ? t(`budget.feed.import.${kind}`, { ...actor, subject: importedRows(after, context) })
        : undefined,
    staysDeleted: true,
    open: ({ scopeId }, navigator) => navigator.navigate('Transactions', { budgetId: scopeId }),
  },
  categories: {
    subject: (category) => t('budget.feed.category', { name: quoted(categoryName(category)) }),
    fields: (category, { nameOf }) => ({
      [t('common.name')]: categoryName(category),
      [t('budget.categories.moveTo')]: nameOf(category.movedTo),
    }),
    open: openCategories,
  },
  categoryLimits: {
    subject: ({ categoryId, fromDay }, { nameOf, format }) =>
      t('budget.feed.limit', { name: quoted(nameOf(categoryId)), month: format.month(fromDay) }),
    fields: ({ limitMinor, currency }, { format }) => ({
      [t('budget.categories.limit')]: limitMinor
        ? format.money(limitMinor, currency)
        : t('budget.categories.noLimit'),
    }),
    open: openCategories,
  },
  budgetRates: {
    subject: ({ fromCurrency }) => t('budget.feed.rate', { currency: fromCurrency }),
    amount: (own, { format }) => format.rate(own.rate, own.fromCurrency, own.toCurrency),
    fields: (own, { format }) => ({
      [t('activity.fields.rate')]: format.rate(own.rate, own.fromCurrency, own.toCurrency),
    }),
  },
  recurringRules: {
    subject: ({ description }) => t('budget.feed.rule', { name: quoted(description) }),
    amount: signed,
    fields: (rule, context) => ({
      ...termFields(rule, context),
      [t('budget.repeating.frequency')]: t(`common.frequencies.${rule.frequency}`),
      [t('activity.fields.start')]: context.format.day(rule.startDate),
      [t('activity.fields.end')]: rule.endDate ? context.format.day(rule.endDate) : '',
      [t('budget.repeating.subscription')]: t(rule.isSubscription ? 'common.yes' : 'common.no'),
    }),
    sentence: ({ kind, after }, _, { nameOf }) =>
      kind === 'lapsed'
        ? t('activity.lapsed', { actor: nameOf(after.payerId), subject: quoted(after.description) })
        : undefined,
    open: openSeries,
  },
  recurringOverrides: {
    subject: ({ description, occurrenceDate }, { format }) =>
      t('budget.feed.occurrence', { name: quoted(description), day: format.day(occurrenceDate) }),
    fields: ({ amountMinor, ...override }, context) => ({
      ...termFields({ ...override, amountMinor: amountMinor ?? 0 }, context),
      ...(amountMinor === null && { [t('common.amount')]: t('budget.feed.asUsual') }),
      [t('common.date')]: context.format.day(override.date),
      [t('budget.repeating.states.skipped')]: t(override.skipped ? 'common.yes' : 'common.no'),
    }),
    open: openSeries,
  },
  pots: {
    subject: ({ name }) => t('budget.feed.pot', { name: quoted(name) }),
    amount: (pot, { format }) => format.money(pot.targetMinor, pot.currency),
    fields: (pot, { format }) => ({
      [t('common.name')]: pot.name,
      [t('budget.pots.target')]: format.money(pot.targetMinor, pot.currency),
      [t('budget.pots.dueDate')]: pot.dueDate ? format.day(pot.dueDate) : '',
    }),
    open: ({ scopeId, refId }, navigator) => navigator.navigate('Pot', { budgetId: scopeId, potId: refId }),
  },
  potDeposits: {
    subject: ({ potId, amountMinor }, { nameOf }) =>
      t(amountMinor > 0 ? 'budget.feed.deposit' : 'budget.feed.withdrawal', { name: quoted(nameOf(potId)) }),
    amount: signed,
    open: ({ scopeId, after }, navigator) =>
      navigator.navigate('Pot', { budgetId: scopeId, potId: after.potId }),
  },
  shareFilings: {
    subject: () => t('budget.feed.filing'),
    fields: ({ categoryId }, { nameOf }) => ({ [t('common.category')]: nameOf(categoryId) }),
  },
  shareRoutes: { subject: () => t('budget.feed.route') },
};

/** What the feed's `nameOf` must know about budgets. */
export async function readBudgetNames(db: Db): Promise<{ scopeId: string; id: string; name: string }[]> {
  const budgets = await db
    .selectFrom('households')
    .select('id')
    .unionAll(db.selectFrom('profiles').select('id'))
    .execute();
  const stored = groupBy(await db.selectFrom('categories').selectAll().execute(), (row) => row.scopeId);
  const others = await db
    .selectFrom('pots')
    .select(['scopeId', 'id', 'name'])
    .unionAll(db.selectFrom('recurringRules').select(['scopeId', 'seriesId as id', 'description as name']))
    .execute();
  const categories = budgets.flatMap(({ id }) => [
    ...withStartingCategories(id, stored.get(id) ?? []).values(),
  ]);
  return [
    ...others,
    ...categories.map((category) => ({
      scopeId: category.scopeId,
      id: category.id,
      name: categoryName(category),
    })),
  ];
}
