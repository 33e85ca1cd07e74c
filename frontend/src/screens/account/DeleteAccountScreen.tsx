import { DELETE_CONFIRMATION, deleteAccountRequest } from '@fairpenny/core/api/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteAccount, handOverUnsent } from '../../features/account/deletion';
import { PasswordField, SubmitButton, TextField, useForm } from '../../shared/forms';
import { Screen } from '../../shared/navigation/Screen';
import { useAdapters } from '../../shared/session/dependencies';
import { useSession } from '../../shared/session/session';
import { Card, confirm, ListRow, notify, Section } from '../../shared/ui';
import { useNextField } from '../auth/useNextField';
import { OpenBalances } from './OpenBalances';
import { DownloadRow } from './rows';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const session = useSession();
  const [fromWord, toPassword] = useNextField();
  const acceptsLoss = (): Promise<boolean> =>
    confirm({
      title: t('account.deletion.unsent'),
      text: t('account.deletion.unsentText'),
      confirmLabel: t('account.deletion.anyway'),
      danger: true,
    });
  const form = useForm({
    initialValues: { confirmation: '', password: '' },
    schema: deleteAccountRequest,
    async onSubmit(request) {
      if (!(await handOverUnsent(session)) && !(await acceptsLoss())) return;
      await deleteAccount(adapters, session, request);
      notify(t('account.deletion.done'));
    },
  });
  const complete = deleteAccountRequest.safeParse(form.values).success;

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={<SubmitButton danger form={form} disabled={!complete} label={t('account.deletion.submit')} />}
    >
      <Card>
        <ListRow
          icon="delete-forever-outline"
          title={t('account.deletion.erased')}
          subtitle={t('account.deletion.erasedText')}
        />
        <ListRow
          icon="account-group-outline"
          title={t('account.deletion.stays')}
          subtitle={t('account.deletion.staysText')}
        />
        <DownloadRow />
      </Card>
      <OpenBalances />
      <Section title={t('account.deletion.final')}>
        <TextField
          label={t('account.deletion.type', { word: DELETE_CONFIRMATION })}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          {...fromWord}
          {...form.field('confirmation')}
        />
        <PasswordField label={t('auth.password')} {...toPassword} {...form.field('password')} />
      </Section>
    </Screen>
  );
}
