import type { TwoFactorSetup } from '@fairpenny/core/api/account';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { copyText } from '../../shared/device/shareText';
import { Button, Card, IconButton, layoutStyles, Line, notify, QrCode, Text } from '../../shared/ui';

/** A phone cannot scan its own screen, so the key can also be copied or handed to the authenticator. */
export function AuthenticatorKey({ secret, uri }: TwoFactorSetup): ReactElement {
  const { t } = useTranslation();
  const handOver = (): void => void openURL(uri).catch(() => notify(t('account.twoFactor.noApp')));
  return (
    <Card padded>
      <QrCode value={uri} label={t('account.twoFactor.qr')} />
      <Line gap="sm" justify="center">
        <Text selectable figures variant="titleSmall" align="center" style={layoutStyles.shrink}>
          {secret.replace(/.{4}(?=.)/g, '$& ')}
        </Text>
        <IconButton
          icon="content-copy"
          label={t('account.twoFactor.copyKey')}
          onPress={() => void copyText(secret)}
        />
      </Line>
      {Platform.OS !== 'web' && (
        <Button kind="soft" icon="open-in-new" label={t('account.twoFactor.openApp')} onPress={handOver} />
      )}
    </Card>
  );
}
