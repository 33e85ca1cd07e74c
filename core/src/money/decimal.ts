import Big from 'big.js';

/** Exact decimals that round half away from zero and never print an exponent. */
export const Decimal = Big();
Decimal.DP = 40;
Decimal.RM = Big.roundHalfUp;
Decimal.NE = -1e6;
Decimal.PE = 1e6;

export type DecimalValue = Big;
