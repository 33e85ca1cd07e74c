import type { SplitwiseFile } from '@fairpenny/core/imports';
import { field } from '@fairpenny/core/tables';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useProfile } from '../../features/account/profile';
import { groupNameFrom, likelySelf } from '../../features/splitwise/plan';
import { useEarlierImport } from '../../features/splitwise/queries';
import { importSplitwise } from '../../features/splitwise/writes';
import { FieldMessage, SubmitButton, TextField, useForm } from '../../shared/forms';
import { Screen } from '../../shared/navigation/Screen';
import { useLeaveGuard } from '../../shared/navigation/useLeaveGuard';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import { Bar, Button, Notice, notify } from '../../shared/ui';
import { FileContents } from './FileContents';
import { PersonChoice } from './PersonChoice';

const schema = z.object({ name: field.name, me: z.string().min(1, 'required') });

interface PreviewProps {
  file: SplitwiseFile;
  fileName: string;
  onChooseAnother(): void;
}

export function Preview({ file, fileName, onChooseAnother }: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const navigator = useNavigator();
  const { displayName } = useProfile();
  const earlier = useEarlierImport(file);
  const [stored, setStored] = useState(0);
  const [initialValues] = useState({
    name: groupNameFrom(fileName),
    me: likelySelf(file.people, displayName) ?? '',
  });
  const form = useForm({
    initialValues,
    schema,
    async onSubmit(choices) {
      setStored(0);
      const [groupId, ...others] = await importSplitwise(store, file, choices, setStored);
      notify(t('splitwise.imported', { count: others.length + 1 }));
      // Someone who went elsewhere during a long import stays there.
      if (!navigator.isFocused()) return;
      navigator.popTo('Home', { screen: 'Groups' });
      if (groupId && others.length === 0) navigator.navigate('Group', { groupId });
    },
  });
  useLeaveGuard(form);

  return (
    <Screen
      title={t('splitwise.title')}
      subtitle={fileName}
      footer={
        <>
          {form.submitting && (
            <Bar label={t('splitwise.importing')} fraction={stored / file.entries.length} />
          )}
          <FieldMessage error={form.errorOf('me') && t('splitwise.chooseYourself')} />
          <SubmitButton form={form} label={t('splitwise.import')} />
        </>
      }
    >
      {earlier && !form.submitting ? (
        <Notice icon="content-duplicate" text={t('splitwise.importedBefore', { name: earlier })} />
      ) : null}
      <TextField label={t('splitwise.groupName')} {...form.field('name')} />
      <PersonChoice file={file} value={form.values.me} onChange={(me) => form.set({ me })} />
      <FileContents file={file} />
      <Button
        kind="text"
        label={t('splitwise.chooseAnother')}
        disabled={form.submitting}
        onPress={onChooseAnother}
      />
    </Screen>
  );
}
