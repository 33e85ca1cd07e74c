export { invertRate, rateFromCharge } from './arithmetic';
export * from './lookup';
export { indexRates, type Publication } from './publications';
export * from './needs';
