import { mailInviteRequest, type InviteRequest } from '@fairpenny/core/api/invites';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { mailInvite } from '../../features/people/invites';
import { TextField, useForm } from '../../shared/forms';
import { FormSheet } from '../../shared/navigation/FormSheet';
import { useSession } from '../../shared/session/session';
import { notify } from '../../shared/ui';

export function MailInviteSheet({
  request,
  onClose,
}: {
  request: InviteRequest;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const form = useForm({
    initialValues: { email: '' },
    schema: mailInviteRequest.pick({ email: true }),
    async onSubmit({ email }) {
      await mailInvite(session, request, email);
      onClose();
      notify(t('people.invite.sent', { email }));
    },
  });
  return (
    <FormSheet
      title={t('people.invite.mail')}
      form={form}
      submitLabel={t('people.invite.send')}
      onClose={onClose}
    >
      <TextField
        label={t('people.invite.address')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={form.submit}
        {...form.field('email')}
      />
    </FormSheet>
  );
}
