export * from './epc';
export * from './euCountries';
export * from './iban';
