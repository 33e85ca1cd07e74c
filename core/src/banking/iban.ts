import { electronicFormatIBAN, friendlyFormatIBAN, isValidIBAN } from 'ibantools';

/** Checks the country's length and pattern and the mod-97 sum of an IBAN in electronic form. */
export const isValidIban = (iban: string): boolean => isValidIBAN(iban);

export const toElectronicIban = (typed: string): string => electronicFormatIBAN(typed) ?? '';

export const toPrintedIban = (iban: string): string => friendlyFormatIBAN(iban) ?? '';
