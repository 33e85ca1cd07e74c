import { isNameTaken, type Member } from '@fairpenny/core/members';
import { field } from '@fairpenny/core/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Roster } from '../../features/people/roster';
import { changeMember } from '../../features/people/writes';
import { SubmitButton, TextField, useForm } from '../../shared/forms';
import { useSession } from '../../shared/session/session';

interface RenameFormProps {
  roster: Roster;
  person: Member;
  onDone(): void;
}

export function RenameForm({ roster, person, onDone }: RenameFormProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const taken = roster.people.filter(({ id }) => id !== person.id).map(({ name }) => name);
  const form = useForm({
    initialValues: { name: person.name },
    schema: z.object({ name: field.name.refine((name) => !isNameTaken(name, taken), 'nameTaken') }),
    onSubmit: (changes) => changeMember(store, person, changes).then(onDone),
  });
  return (
    <>
      <TextField
        label={t('common.name')}
        hint={t('people.renameHint', { scope: roster.root.name })}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
      <SubmitButton form={form} />
    </>
  );
}
