import { toElectronicIban } from '@fairpenny/core/banking';
import { profileFields } from '@fairpenny/core/tables';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWithMask } from 'react-native-mask-input';
import { z } from 'zod';
import { updateProfile, useProfile } from '../../features/account/profile';
import { SubmitButton, TextField, useForm } from '../../shared/forms';
import { Screen } from '../../shared/navigation/Screen';
import { useLeaveGuard } from '../../shared/navigation/useLeaveGuard';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import { Notice, notify, Text } from '../../shared/ui';

const CHARACTER = /[A-Z\d]/;
const IN_FOURS = Array.from({ length: 9 }, () => [' ', CHARACTER, CHARACTER, CHARACTER, CHARACTER])
  .flat()
  .slice(1);

const grouped = (text: string): string => formatWithMask({ text: text.toUpperCase(), mask: IN_FOURS }).masked;

const schema = z.object({
  iban: z
    .string()
    .transform((typed) => toElectronicIban(typed) || null)
    .pipe(profileFields.shape.iban),
});

export function IbanScreen(): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const navigator = useNavigator();
  const profile = useProfile();
  const [initialValues] = useState({ iban: grouped(profile.iban ?? '') });
  const form = useForm({
    initialValues,
    schema,
    async onSubmit(changes) {
      await updateProfile(store, changes);
      notify(t(changes.iban ? 'settling.iban.saved' : 'settling.iban.removed'));
      navigator.goBack();
    },
  });
  useLeaveGuard(form);
  const iban = form.field('iban');
  // Regrouping after an edit in the middle would throw the caret to the end.
  const type = (text: string): void => iban.onChangeText(text.startsWith(iban.value) ? grouped(text) : text);

  return (
    <Screen title={t('settling.iban.title')} footer={<SubmitButton form={form} />}>
      <Text variant="bodyLarge">{t('settling.iban.intro')}</Text>
      <TextField
        label={t('settling.iban.label')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        hint={t('settling.iban.hint')}
        onSubmitEditing={form.submit}
        {...iban}
        onChangeText={type}
      />
      <Notice text={t('settling.iban.holder', { name: profile.displayName })} />
    </Screen>
  );
}
