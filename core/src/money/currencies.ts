// Minor units follow ISO 4217 and not Intl, whose figures differ between engines and versions.
const CURRENT_BY_DIGITS: Record<number, string> = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF',
  2: `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BMD BND BOB BOV BRL BSD BTN BWP BYN BZD CAD CDF CHE CHF
      CHW CNY COP COU CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL
      HTG HUF IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD MMK MNT MOP MRU
      MUR MVR MWK MXN MXV MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR
      SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TOP TRY TTD TWD TZS UAH USD USN UYU UZS VED
      VES WST XAD XCD XCG YER ZAR ZMW ZWG`,
  3: 'BHD IQD JOD KWD LYD OMR TND',
  4: 'CLF UYW',
};

/** No longer issued, but found in histories that people import. All have two decimals. */
const WITHDRAWN = 'ANG BGN CUC EEK HRK LTL LVL MRO SLL STD VEF ZWL';

const codesIn = (list: string): string[] => list.split(/\s+/);

const DIGITS = new Map<string, number>([
  ...Object.entries(CURRENT_BY_DIGITS).flatMap(([digits, list]) =>
    codesIn(list).map((code) => [code, Number(digits)] as const),
  ),
  ...codesIn(WITHDRAWN).map((code) => [code, 2] as const),
]);

/** Every current ISO 4217 code, in alphabetical order. */
export const CURRENCIES: readonly string[] = Object.values(CURRENT_BY_DIGITS).flatMap(codesIn).sort();

export const isCurrency = (code: string): boolean => DIGITS.has(code);

export function minorDigits(currency: string): number {
  const digits = DIGITS.get(currency);
  if (digits === undefined) throw new RangeError(`Unknown currency: ${currency}`);
  return digits;
}
