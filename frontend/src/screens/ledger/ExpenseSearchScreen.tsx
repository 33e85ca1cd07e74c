import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroup, type Group } from '../../features/groups/queries';
import type { LedgerFilter } from '../../features/ledger/entries';
import { searchTerms } from '../../features/ledger/searchText';
import { useOpenExpenseIds } from '../../features/settling/openExpenses';
import { useFormat } from '../../shared/i18n/format';
import { LoadedScreen, Screen } from '../../shared/navigation/Screen';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useTrailingParam } from '../../shared/navigation/useTrailingParam';
import { Button, Column, EmptyState, SearchField, Spinner } from '../../shared/ui';
import { EntryList } from './EntryList';
import { FilterBar } from './FilterBar';
import { MatchTotals } from './MatchTotals';
import { NO_FILTERS, readSearchParams, type SearchParams } from './searchParams';

interface SearchProps {
  group: Group;
  query: string;
  filters: SearchParams;
}

function Search({ group, query, filters }: SearchProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const navigator = useNavigator();
  const openIds = useOpenExpenseIds(group);
  const [typed, setTyped] = useState(query);
  useTrailingParam('query', typed, query);

  const { status, ...rest } = filters;
  const openOnly = status === 'open' && group.openUntilRepaid;
  const filter: LedgerFilter = {
    ...rest,
    terms: searchTerms(typed, group.currency, locale),
    ids: openOnly && openIds ? [...openIds] : undefined,
  };
  const narrowed = typed !== '' || Object.values(filters).some(Boolean);
  const [startsBlank] = useState(!narrowed);

  function reset(): void {
    setTyped('');
    navigator.setParams(NO_FILTERS);
  }

  return (
    <Screen
      title={t('common.search')}
      subtitle={group.name}
      scrolls={false}
      actions={narrowed && <Button kind="text" label={t('ledger.reset')} onPress={reset} />}
    >
      <Column padX="lg" padY="xs">
        <SearchField
          label={t('ledger.searchLabel')}
          value={typed}
          onChangeText={setTyped}
          autoFocus={startsBlank}
        />
      </Column>
      {openOnly && !openIds ? (
        <Spinner />
      ) : (
        <EntryList
          group={group}
          filter={filter}
          header={
            <Column padX="lg" gap="xs">
              <FilterBar
                group={group}
                filters={filters}
                onChange={(changes) => navigator.setParams(changes)}
              />
              <MatchTotals group={group} filter={filter} />
            </Column>
          }
          empty={
            <EmptyState
              scene="search"
              title={t(narrowed ? 'ledger.noMatchTitle' : 'ledger.emptyTitle')}
              text={narrowed ? t('ledger.noMatchText') : undefined}
            />
          }
        />
      )}
    </Screen>
  );
}

export function ExpenseSearchScreen({
  groupId,
  query,
  ...params
}: SearchParams & { groupId: string; query?: string }): ReactElement {
  return (
    <LoadedScreen read={useGroup(groupId)}>
      {(group) => <Search group={group} query={String(query ?? '')} filters={readSearchParams(params)} />}
    </LoadedScreen>
  );
}
