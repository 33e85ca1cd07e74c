import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../features/account/profile';
import { FieldMessage } from '../../shared/forms';
import { Screen } from '../../shared/navigation/Screen';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { Card, ListRow, Section } from '../../shared/ui';
import { ConfirmEmailNotice } from './ConfirmEmailNotice';
import { CountryRow } from './CountryRow';
import { NameRow } from './NameRow';
import { DataSection, TwoFactorRow } from './rows';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { email, emailConfirmed } = useProfile();
  return (
    <Screen title={t('account.title')}>
      <Section title={t('account.sections.you')}>
        <Card>
          <NameRow />
          <CountryRow />
        </Card>
        <FieldMessage hint={t('account.countryHint')} />
      </Section>
      <Section title={t('account.sections.signIn')}>
        <Card>
          <ListRow
            icon={emailConfirmed ? 'email-check-outline' : 'email-outline'}
            title={t(emailConfirmed ? 'account.email.confirmedRow' : 'auth.email')}
            subtitle={email}
            onPress={() => navigator.navigate('ChangeEmail')}
          />
          <ListRow
            icon="key-outline"
            title={t('account.password.title')}
            onPress={() => navigator.navigate('ChangePassword')}
          />
          <TwoFactorRow />
        </Card>
        <ConfirmEmailNotice />
      </Section>
      <DataSection />
    </Screen>
  );
}
