import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../features/account/profile';
import { shareFile } from '../../shared/device/shareFile';
import { copyText } from '../../shared/device/shareText';
import { Screen } from '../../shared/navigation/Screen';
import { useLeaveGuard } from '../../shared/navigation/useLeaveGuard';
import { Button, Card, confirm, Line, Text, useAction } from '../../shared/ui';

export function RecoveryCodes({ codes, onDone }: { codes: string[]; onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const { email } = useProfile();
  const name = t('account.recovery.fileName');
  const [isTaken, setIsTaken] = useState(false);
  const copy = useAction(() => copyText(codes.join('\n')).then(() => setIsTaken(true)));
  const save = useAction(() =>
    shareFile({
      name: `${name}.txt`,
      mimeType: 'text/plain',
      content: [name, email, '', ...codes, ''].join('\n'),
    }).then(() => setIsTaken(true)),
  );
  const askIfKept = (): Promise<boolean> =>
    confirm({
      title: t('account.recovery.leaveTitle'),
      text: t('account.recovery.shownOnce'),
      confirmLabel: t('account.recovery.kept'),
    });
  useLeaveGuard({ dirty: true }, askIfKept);
  // The button lies where the one that asked for the codes lay, so an impatient second tap lands on it.
  async function finish(): Promise<void> {
    if (isTaken || (await askIfKept())) onDone();
  }

  return (
    <Screen
      title={t('account.recovery.title')}
      footer={<Button label={t('account.recovery.kept')} onPress={() => void finish()} />}
    >
      <Text variant="bodyLarge">{t('account.recovery.intro')}</Text>
      <Card padded>
        <Line wrap gap="md" role="list">
          {codes.map((code) => (
            <Text
              key={code}
              role="listitem"
              selectable
              figures
              variant="titleMedium"
              align="center"
              style={styles.code}
            >
              {code}
            </Text>
          ))}
        </Line>
      </Card>
      <Text tone="muted">{t('account.recovery.shownOnce')}</Text>
      <Line wrap gap="sm">
        <Button
          kind="soft"
          icon="content-copy"
          label={t('account.recovery.copy')}
          style={styles.action}
          onPress={copy.run}
        />
        <Button
          kind="soft"
          icon="download-outline"
          label={t('account.recovery.save')}
          style={styles.action}
          onPress={save.run}
        />
      </Line>
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { flexGrow: 1, flexBasis: 150 }, action: { flexGrow: 1 } });
