// The rows that both Settings and Account show.
import { today } from '@fairpenny/core/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { EXPORT_TYPE, fetchExport } from '../../features/account/fetchExport';
import { useProfile } from '../../features/account/profile';
import { shareFile } from '../../shared/device/shareFile';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import { useColors } from '../../shared/theme';
import { Card, ListRow, Section, useAction } from '../../shared/ui';

export function TwoFactorRow(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { totpEnabled } = useProfile();
  return (
    <ListRow
      icon={totpEnabled ? 'shield-check-outline' : 'shield-outline'}
      title={t('account.twoFactor.title')}
      value={t(totpEnabled ? 'account.twoFactor.on' : 'account.twoFactor.off')}
      onPress={() => navigator.navigate('TwoFactor')}
    />
  );
}

export function DownloadRow(): ReactElement {
  const { t } = useTranslation();
  const { api, sync } = useSession();
  const { primary } = useColors();
  const download = useAction(async () => {
    await sync.syncNow();
    await shareFile({
      name: `Fairpenny ${today()}.zip`,
      mimeType: EXPORT_TYPE,
      content: await fetchExport(api),
    });
  });
  return (
    <ListRow
      icon="download-outline"
      title={t('account.download.title')}
      subtitle={t(download.busy ? 'account.download.busy' : 'account.download.detail')}
      right={download.busy && <ActivityIndicator color={primary} aria-label={t('common.loading')} />}
      onPress={download.run}
    />
  );
}

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <Section title={t('account.sections.data')}>
      <Card>
        <DownloadRow />
        <ListRow
          danger
          icon="account-remove-outline"
          title={t('account.deletion.title')}
          onPress={() => navigator.navigate('DeleteAccount')}
        />
      </Card>
    </Section>
  );
}
