import { confirmEmailRequest } from '@fairpenny/core/api/account';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../features/account/profile';
import { confirmEmail, mailConfirmationCode } from '../../features/account/requests';
import { SubmitButton, useForm } from '../../shared/forms';
import { useSession } from '../../shared/session/session';
import { Notice, notify, Sheet, Text, useAction } from '../../shared/ui';
import { CodeField } from '../auth/fields';
import { ResendButton } from '../auth/ResendButton';

function CodeSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { email } = useProfile();
  const form = useForm({
    initialValues: { code: '' },
    schema: confirmEmailRequest,
    async onSubmit({ code }) {
      await confirmEmail(session, code);
      onClose();
      notify(t('account.email.confirmed'));
    },
  });
  return (
    <Sheet
      title={t('account.email.title')}
      onClose={onClose}
      footer={
        <>
          <SubmitButton form={form} label={t('account.email.confirm')} />
          <ResendButton send={() => mailConfirmationCode(session)} />
        </>
      }
    >
      <Text variant="bodyLarge">{t('account.email.sent', { email })}</Text>
      <CodeField autoFocus onSubmitEditing={form.submit} {...form.field('code')} />
    </Sheet>
  );
}

/** Shows until the address is confirmed. */
export function ConfirmEmailNotice(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { emailConfirmed } = useProfile();
  const [open, setOpen] = useState(false);
  const begin = useAction(async () => {
    await mailConfirmationCode(session, { unlessSent: true });
    setOpen(true);
  });
  if (emailConfirmed) return null;

  return (
    <>
      <Notice
        icon="email-check-outline"
        text={t('account.email.why')}
        actions={[{ label: t('account.email.begin'), onPress: begin.run }]}
      />
      {open && <CodeSheet onClose={() => setOpen(false)} />}
    </>
  );
}
