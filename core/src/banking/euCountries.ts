const MEMBER_STATES = 'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK';

/** Åland and France's outermost regions are inside the EU, but have codes of their own. */
const REGIONS = 'AX GF GP MF MQ RE YT';

/** Devices report GR. */
const GREECE_IN_EU_DOCUMENTS = 'EL';

const EU_CODES = new Set([...MEMBER_STATES.split(' '), ...REGIONS.split(' '), GREECE_IN_EU_DOCUMENTS]);

/** Takes a two-letter country code. An unknown country is not in the EU. */
export const isEuCountry = (code: string | null | undefined): boolean =>
  EU_CODES.has(code?.toUpperCase() ?? '');
