import { totalOf } from '@fairpenny/core/budgeting';
import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { liveCategories, type Budget } from '../../../features/budget/budgets';
import type { EntryFilter } from '../../../features/budget/entries';
import { budgetName, categoryName } from '../../../features/budget/names';
import { useBudget } from '../../../features/budget/queries';
import { monthNamed, useEntries, useSums } from '../../../features/budget/views';
import { useToday } from '../../../shared/device/useToday';
import { readAmount } from '../../../shared/forms';
import { useFormat } from '../../../shared/i18n/format';
import { LoadedScreen, Screen } from '../../../shared/navigation/Screen';
import { useNavigator } from '../../../shared/navigation/useNavigator';
import { Button, Column, EmptyState, Loaded, SearchField, Text } from '../../../shared/ui';
import { LongList } from '../../../shared/ui/LongList';
import { EntryRow } from './EntryRow';
import { Filters, type FilterParams } from './Filters';

/** Keeps a pasted page within what one SQL statement can hold. */
const LONGEST_SEARCH = 200;

type Params = FilterParams & { focus?: 'search' };

function searchFor(text: string, budget: Budget): EntryFilter['search'] {
  const wanted = text.trim().toLowerCase().slice(0, LONGEST_SEARCH);
  if (!wanted) return undefined;
  const categories = liveCategories(budget).filter((category) =>
    categoryName(category).toLowerCase().startsWith(wanted),
  );
  const amountMinor = readAmount(wanted, budget.currency);
  return {
    words: wanted.split(/\s+/),
    amountMinor: amountMinor && Math.abs(amountMinor),
    categoryIds: categories.map(({ id }) => id),
  };
}

const idOrNull = (param: string | undefined): string | null | undefined => (param === 'none' ? null : param);

function Summary({ budgetId, filter }: { budgetId: string; filter: EntryFilter }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { count = 0, flows = [], budget } = useSums(budgetId, filter).data ?? {};
  const { spentMinor, incomeMinor } = totalOf(flows);
  const parts = budget && [
    t('budget.count', { count, number: format.number(count) }),
    spentMinor && t('budget.spentSum', { amount: format.money(spentMinor, budget.currency) }),
    incomeMinor && t('budget.contributions.income', { amount: format.money(incomeMinor, budget.currency) }),
  ];
  return (
    <Column padX="lg">
      <Text tone="muted" aria-live="polite">
        {parts?.filter(Boolean).join(' · ') ?? ' '}
      </Text>
    </Column>
  );
}

function Transactions({ budget, focus, ...params }: Params & { budget: Budget }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const [text, setText] = useState('');
  const { from, to } = monthNamed(budget, params.month, useToday());
  const filter: EntryFilter = {
    ...(params.month ? { from, to } : {}),
    categoryId: idOrNull(params.category),
    payerId: idOrNull(params.person),
    search: searchFor(useDeferredValue(text), budget),
  };
  const entries = useEntries(budget.id, filter);

  function showAll(): void {
    setText('');
    navigator.setParams({ month: undefined, category: undefined, person: undefined });
  }
  const isFiltered = Object.values(filter).some((value) => value !== undefined);
  const empty = isFiltered ? (
    <EmptyState scene="search" title={t('budget.noMatch')}>
      <Button kind="soft" label={t('budget.showAll')} onPress={showAll} />
    </EmptyState>
  ) : (
    <EmptyState scene="receipt" title={t('budget.emptyTitle')}>
      <Button
        kind="soft"
        icon="tray-arrow-down"
        label={t('budget.import')}
        onPress={() => navigator.navigate('Import', { budgetId: budget.id })}
      />
    </EmptyState>
  );

  return (
    <Screen
      title={t('budget.transactions')}
      subtitle={budgetName(budget)}
      scrolls={false}
      fab={{
        label: t('budget.add'),
        onPress: () => navigator.navigate('NewTransaction', { budgetId: budget.id }),
      }}
    >
      <Column padX="lg" gap="xs">
        <SearchField
          label={t('budget.search')}
          value={text}
          onChangeText={setText}
          autoFocus={focus === 'search'}
        />
        <Filters budget={budget} params={params} onChange={(changes) => navigator.setParams(changes)} />
      </Column>
      <Loaded read={entries}>
        {(items) => (
          <LongList
            items={items}
            header={
              isFiltered && items.length > 0 ? <Summary budgetId={budget.id} filter={filter} /> : undefined
            }
            empty={empty}
            headingOf={({ date }) => format.relativeDay(date)}
            renderItem={(entry) => <EntryRow budget={budget} entry={entry} />}
            onEndReached={entries.loadMore}
          />
        )}
      </Loaded>
    </Screen>
  );
}

export function TransactionsScreen({ budgetId, ...params }: Params & { budgetId: string }): ReactElement {
  return (
    <LoadedScreen read={useBudget(budgetId)}>
      {(budget) => <Transactions budget={budget} {...params} />}
    </LoadedScreen>
  );
}
