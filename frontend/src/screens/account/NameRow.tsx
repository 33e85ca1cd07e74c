import { profileFields } from '@fairpenny/core/tables';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { updateProfile, useProfile } from '../../features/account/profile';
import { TextField, useForm } from '../../shared/forms';
import { FormSheet } from '../../shared/navigation/FormSheet';
import { useSession } from '../../shared/session/session';
import { ListRow } from '../../shared/ui';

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
  return (
    <FormSheet title={t('account.changeName')} form={form} onClose={onClose}>
      <TextField
        autoFocus
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        hint={t('account.nameHint')}
        onSubmitEditing={form.submit}
        {...form.field('displayName')}
      />
    </FormSheet>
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
