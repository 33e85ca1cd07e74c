import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '../../features/groups/queries';
import { EmptyState } from '../../shared/ui';
import { EntryList } from './EntryList';

export function LedgerTab({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryList
      group={group}
      empty={
        <EmptyState
          scene="receipt"
          title={t('ledger.emptyTitle')}
          text={group.deleted ? undefined : t('ledger.emptyText')}
        />
      }
    />
  );
}
