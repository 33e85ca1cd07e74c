import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../shared/navigation/Screen';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import { Card, Column, ListRow, Logo, Notice, Section, Text } from '../../shared/ui';

const STORES = [
  { place: 'server', icon: 'server-outline' },
  { place: 'device', icon: 'cellphone' },
  { place: 'others', icon: 'account-group-outline' },
  { place: 'bank', icon: 'bank-outline' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { host } = new URL(useSession().api.serverUrl);
  return (
    <Screen title={t('settings.about.title')}>
      <Column align="center" gap="xs">
        <Logo size={56} />
        <Text variant="headlineSmall">{t('common.appName')}</Text>
        <Text tone="muted">{t('settings.about.version', { version: Constants.expoConfig?.version })}</Text>
      </Column>
      <Notice kind="good" icon="eye-off-outline" text={t('settings.about.noTracking')} />
      <Section title={t('settings.about.stored')}>
        <Card>
          {STORES.map(({ place, icon }) => (
            <ListRow
              key={place}
              icon={icon}
              title={t(`settings.about.${place}.title`)}
              subtitle={t(`settings.about.${place}.text`, { host })}
            />
          ))}
        </Card>
      </Section>
      <Card>
        <ListRow
          icon="script-text-outline"
          title={t('settings.licences.title')}
          onPress={() => navigator.navigate('Licences')}
        />
      </Card>
    </Screen>
  );
}
