import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../features/account/profile';
import { useSyncSummary } from '../../features/sync/summary';
import { Screen } from '../../shared/navigation/Screen';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { Avatar, Card, Column, ListRow, Section } from '../../shared/ui';
import { ConfirmEmailNotice } from '../account/ConfirmEmailNotice';
import { DataSection, TwoFactorRow } from '../account/rows';
import { BudgetSettings } from '../budget/BudgetSettings';
import { SignInAgain } from '../sync/SignInAgain';
import { SYNC_ICONS, SyncIndicator } from '../sync/SyncIndicator';
import { LanguageRow, ThemeRow } from './preferenceRows';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { displayName, email, iban } = useProfile();
  const { state } = useSyncSummary();

  return (
    <Screen title={t('common.tabs.Settings')} actions={<SyncIndicator />}>
      <SignInAgain />
      <Card>
        <ListRow
          left={
            <Column padY="xs">
              <Avatar person={{ name: displayName, position: 0 }} size={48} />
            </Column>
          }
          title={displayName}
          subtitle={email}
          aria-label={`${t('account.title')}: ${displayName}, ${email}`}
          onPress={() => navigator.navigate('Account')}
        />
        <TwoFactorRow />
      </Card>
      <ConfirmEmailNotice />
      <Section title={t('settings.sections.money')}>
        <BudgetSettings />
        <Card>
          <ListRow
            icon="bank-outline"
            title={t('settings.iban')}
            value={iban ? `${iban.slice(0, 4)} … ${iban.slice(-4)}` : t('common.add')}
            onPress={() => navigator.navigate('Iban')}
          />
          <ListRow
            icon="home-heart"
            title={t('settings.households')}
            onPress={() => navigator.navigate('Households')}
          />
        </Card>
      </Section>
      <Section title={t('settings.sections.app')}>
        <Card>
          <ListRow
            icon="bell-outline"
            title={t('settings.notifications')}
            onPress={() => navigator.navigate('Notifications')}
          />
          <ThemeRow />
          <LanguageRow />
          <ListRow
            icon={SYNC_ICONS[state]}
            title={t('sync.title')}
            value={t(`sync.states.${state}`)}
            onPress={() => navigator.navigate('Sync')}
          />
          <ListRow
            icon="information-outline"
            title={t('settings.about.title')}
            onPress={() => navigator.navigate('About')}
          />
        </Card>
      </Section>
      <DataSection />
      <SignOutButton />
    </Screen>
  );
}
