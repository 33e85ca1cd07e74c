/** Rates as a date,base,quote,rate file. */
export function madeUpRatesFile(): string {
  return 'date,base,quote,rate\n';
}
