import { isCurrency } from '@fairpenny/core/money';
import countryToCurrency from 'country-to-currency';
import { getLocales } from 'expo-localization';

/** What a new account starts with. A browser names no currency, so it follows from the region. */
export function deviceRegion(): { country: string | null; baseCurrency: string } {
  const [{ regionCode, currencyCode }] = getLocales();
  const country =
    regionCode && regionCode in countryToCurrency ? (regionCode as keyof typeof countryToCurrency) : null;
  const currency = currencyCode ?? (country && countryToCurrency[country]);
  return { country, baseCurrency: currency && isCurrency(currency) ? currency : 'EUR' };
}
