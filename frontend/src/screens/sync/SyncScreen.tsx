import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirectory } from '../../features/activity/directory';
import { useRefusals } from '../../features/sync/status';
import { forgetScope, useStrandedScopeIds } from '../../features/sync/stranded';
import { useSyncSummary } from '../../features/sync/summary';
import { errorText } from '../../shared/i18n/errorText';
import { Screen } from '../../shared/navigation/Screen';
import { useSession } from '../../shared/session/session';
import { Button, Card, confirm, IconTile, ListRow, Notice, Section, useAction } from '../../shared/ui';
import { RefusedReceipts } from '../receipts/RefusedReceipts';
import { RefusalCard } from './RefusalCard';
import { SYNC_ICONS } from './SyncIndicator';
import { SyncNotices } from './SyncNotices';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { sync, store, api } = useSession();
  const { state, phase, error, waiting } = useSyncSummary();
  const refusals = useRefusals().data ?? [];
  const strandedIds = useStrandedScopeIds();
  const directory = useDirectory();
  const syncNow = useAction(() => sync.syncNow());
  const forget = useAction(async (scopeId: string) => {
    const sure = await confirm({
      title: t('sync.forget'),
      text: t('sync.forgetText'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (sure) await forgetScope(store, scopeId);
  });

  return (
    <Screen
      title={t('sync.title')}
      footer={
        <Button kind="soft" icon="sync" label={t('sync.now')} busy={syncNow.busy} onPress={syncNow.run} />
      }
    >
      <Card>
        <ListRow
          left={<IconTile name={SYNC_ICONS[state]} />}
          title={t(`sync.states.${state}`)}
          subtitle={waiting > 0 ? t('sync.waiting', { count: waiting }) : t('sync.nothingWaiting')}
        />
        <ListRow
          left={<IconTile name="server-outline" />}
          title={t('sync.server')}
          subtitle={api.serverUrl}
        />
      </Card>
      {phase === 'failed' && <Notice kind="error" text={errorText(error)} />}
      <SyncNotices />
      {strandedIds.map((scopeId) => (
        <Notice
          key={scopeId}
          text={t('sync.stranded', { name: directory?.scopeName(scopeId) })}
          actions={[{ label: t('sync.forget'), onPress: () => forget.run(scopeId) }]}
        />
      ))}
      {directory && refusals.length > 0 && (
        <Section title={t('sync.refused')}>
          {refusals.map((refusal) => (
            <RefusalCard key={refusal.id} refusal={refusal} directory={directory} />
          ))}
        </Section>
      )}
      <RefusedReceipts />
    </Screen>
  );
}
