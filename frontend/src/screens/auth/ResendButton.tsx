import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, notify, useAction } from '../../shared/ui';

export function ResendButton({ send }: { send(): Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const resend = useAction(async () => {
    await send();
    notify(t('auth.codeResent'));
  });
  return <Button kind="soft" label={t('auth.resendCode')} busy={resend.busy} onPress={resend.run} />;
}
