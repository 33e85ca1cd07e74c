import { profileFields } from '@fairpenny/core/tables';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { updateProfile, useProfile } from '../../features/account/profile';
import { confirmDiscard, SubmitButton, TextField, useForm } from '../../shared/forms';
import { useSession } from '../../shared/session/session';
import { ListRow, Sheet } from '../../shared/ui';

const schema = profileFields.pick({ displayName: true });

function NameSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const { displayName } = useProfile();
  const form = useForm({
    initialValues: { displayName },
    schema,
    onSubmit: (changes) => updateProfile(store, changes).then(onClose),
  });
  async function close(): Promise<void> {
    if (!form.dirty || (await confirmDiscard())) onClose();
  }
  return (
    <Sheet title={t('account.changeName')} onClose={close} footer={<SubmitButton form={form} />}>
      <TextField
        autoFocus
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        hint={t('account.nameHint')}
        onSubmitEditing={form.submit}
        {...form.field('displayName')}
      />
    </Sheet>
  );
}

export function NameRow(): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useProfile();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="account-outline"
        title={t('common.name')}
        value={displayName}
        onPress={() => setOpen(true)}
      />
      {open && <NameSheet onClose={() => setOpen(false)} />}
    </>
  );
}
