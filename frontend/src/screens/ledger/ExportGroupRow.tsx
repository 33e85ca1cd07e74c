import { today } from '@fairpenny/core/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '../../features/groups/queries';
import { readExportRows } from '../../features/ledger/exportRows';
import { shareFile } from '../../shared/device/shareFile';
import { useSession } from '../../shared/session/session';
import { ListRow, useAction } from '../../shared/ui';

export function ExportGroupRow({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const { run, busy } = useAction(async () => {
    const [{ writeCsv }, rows] = await Promise.all([
      import('@fairpenny/core/csv'),
      readExportRows(store.db, group),
    ]);
    await shareFile({ name: `${group.name} ${today()}.csv`, mimeType: 'text/csv', content: writeCsv(rows) });
  });
  return (
    <ListRow
      icon="tray-arrow-down"
      title={t('ledger.export.title')}
      subtitle={t(busy ? 'ledger.export.busy' : 'ledger.export.detail')}
      right={null}
      onPress={run}
    />
  );
}
