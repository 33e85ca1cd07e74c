export { invertRate, rateFromCharge } from './arithmetic';
export * from './lookup';
export { indexRates, type Publication, type RateIndex } from './publications';
export * from './needs';
