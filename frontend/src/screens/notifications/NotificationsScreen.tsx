import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Screen } from '../../shared/navigation/Screen';
import { useNotificationSwitches } from '../../shared/notifications/switches';
import { Card, Column, Section, SwitchRow, Text } from '../../shared/ui';
import { PermissionNotice } from './PermissionNotice';

const SECTIONS = [
  { tab: 'Groups', kinds: ['comments', 'reminders', 'trips'] },
  { tab: 'Budget', kinds: ['priceRises', 'limits'] },
] as const;

const ICONS = {
  comments: 'comment-outline',
  reminders: 'bell-ring-outline',
  trips: 'airplane',
  priceRises: 'trending-up',
  limits: 'gauge',
} as const;

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const switches = useNotificationSwitches();
  return (
    <Screen title={t('notifications.title')}>
      <PermissionNotice />
      {SECTIONS.map(({ tab, kinds }) => (
        <Section key={tab} title={t(`common.tabs.${tab}`)}>
          <Card>
            {kinds.map((kind) => (
              <SwitchRow
                key={kind}
                icon={ICONS[kind]}
                title={t(`notifications.kinds.${kind}.title`)}
                subtitle={t(`notifications.kinds.${kind}.text`)}
                checked={switches[kind]}
                onChange={(checked) => useNotificationSwitches.setState({ [kind]: checked })}
              />
            ))}
          </Card>
        </Section>
      ))}
      <Column padX="xs">
        <Text variant="bodySmall" tone="muted">
          {t(Platform.OS === 'web' ? 'notifications.how.browser' : 'notifications.how.phone')}
        </Text>
      </Column>
    </Screen>
  );
}
