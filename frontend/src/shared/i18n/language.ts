import { LANGUAGES, type Language } from '@fairpenny/core/languages';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Preferences } from '../device/preferences';
import type english from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const TEXTS: Record<Language, () => Promise<{ default: typeof english }>> = {
  en: () => import('./locales/en'),
  de: () => import('./locales/de'),
};

// React escapes text by itself.
void i18next
  .use(initReactI18next)
  .init({ resources: {}, fallbackLng: false, interpolation: { escapeValue: false } });

const isLanguage = (code: string | null): code is Language => LANGUAGES.some((language) => language === code);

export const currentLanguage = (): Language => i18next.language as Language;

export async function switchLanguage(choice: Preferences['language']): Promise<void> {
  const spoken = getLocales().map((locale) => locale.languageCode);
  const language = choice === 'system' ? (spoken.find(isLanguage) ?? 'en') : choice;
  i18next.addResourceBundle(language, 'translation', (await TEXTS[language]()).default);
  await i18next.changeLanguage(language);
}

/** Money and dates follow the device, unless the user has chosen another language for the app. */
export function localeFor(choice: Preferences['language']): string {
  const [device] = getLocales();
  if (choice === 'system' || choice === device.languageCode) return device.languageTag;
  return device.regionCode ? `${choice}-${device.regionCode}` : choice;
}
