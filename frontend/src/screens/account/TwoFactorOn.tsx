import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { disableTwoFactor, renewRecoveryCodes, useRecoveryCodesLeft } from '../../features/account/twoFactor';
import { Screen } from '../../shared/navigation/Screen';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import { Card, ListRow, Notice, notify } from '../../shared/ui';
import { PasswordSheet } from './PasswordSheet';

export function TwoFactorOn({ onCodes }: { onCodes(codes: string[]): void }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const navigator = useNavigator();
  const count = useRecoveryCodesLeft();
  const [sheet, setSheet] = useState<'renew' | 'turnOff'>();
  const close = (): void => setSheet(undefined);

  async function turnOff(password: string): Promise<void> {
    await disableTwoFactor(session, password);
    close();
    notify(t('account.twoFactor.turnedOff'));
    if (navigator.isFocused()) navigator.goBack();
  }

  return (
    <Screen title={t('account.twoFactor.title')}>
      <Notice kind="good" icon="shield-check-outline" text={t('account.twoFactor.isOn')} />
      <Card>
        <ListRow
          icon="lifebuoy"
          title={t('account.recovery.renew')}
          subtitle={count !== undefined && t('account.recovery.left', { count })}
          onPress={() => setSheet('renew')}
        />
        <ListRow
          danger
          icon="shield-off-outline"
          title={t('account.twoFactor.turnOffTitle')}
          onPress={() => setSheet('turnOff')}
        />
      </Card>
      {sheet === 'renew' && (
        <PasswordSheet
          title={t('account.recovery.renew')}
          text={t('account.recovery.renewText')}
          confirmLabel={t('common.continue')}
          onConfirm={(password) => renewRecoveryCodes(session, password).then(onCodes)}
          onClose={close}
        />
      )}
      {sheet === 'turnOff' && (
        <PasswordSheet
          danger
          title={t('account.twoFactor.turnOffTitle')}
          text={t('account.twoFactor.turnOffText')}
          confirmLabel={t('account.twoFactor.turnOff')}
          onConfirm={turnOff}
          onClose={close}
        />
      )}
    </Screen>
  );
}
