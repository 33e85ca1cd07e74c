import { LANGUAGES } from '@fairpenny/core/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseLanguage } from '../../features/account/requests';
import { usePreferences, type Preferences } from '../../shared/device/preferences';
import { useSession } from '../../shared/session/session';
import { ChoiceRow, useAction } from '../../shared/ui';

const THEME_CHOICES = ['system', 'light', 'dark'] as const;
const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;

export function ThemeRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceRow
      icon="theme-light-dark"
      title={t('settings.theme')}
      choices={THEME_CHOICES.map((value) => ({ value, label: t(`settings.choices.${value}`) }))}
      value={usePreferences(({ theme }) => theme)}
      onChange={(theme) => usePreferences.setState({ theme })}
    />
  );
}

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const choose = useAction((language: Preferences['language']) => chooseLanguage(session, language));
  return (
    <ChoiceRow
      icon="translate"
      title={t('settings.language')}
      choices={LANGUAGE_CHOICES.map((value) => ({ value, label: t(`settings.choices.${value}`) }))}
      value={usePreferences(({ language }) => language)}
      onChange={choose.run}
    />
  );
}
