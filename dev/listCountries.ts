// Writes the country names that the app offers, from the Unicode CLDR data in Node, which Hermes does not have.
import { LANGUAGES } from '@fairpenny/core/languages';
import countryToCurrency from 'country-to-currency';
import { writeAppData } from './writeAppData';

/** A code that has been withdrawn stands for its successor, which would then be listed twice. */
const CODES = Object.keys(countryToCurrency).filter(
  (region) => new Intl.Locale('und', { region }).region === region,
);

function namesIn(language: string): Record<string, string> {
  const names = new Intl.DisplayNames(language, { type: 'region' });
  const entries = CODES.map((code) => [code, names.of(code) ?? code] as const);
  return Object.fromEntries(entries.sort(([, a], [, b]) => a.localeCompare(b, language)));
}

await writeAppData(
  'features/account/countries.json',
  Object.fromEntries(LANGUAGES.map((language) => [language, namesIn(language)])),
);
