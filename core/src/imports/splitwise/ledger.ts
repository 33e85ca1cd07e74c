import { Decimal, minorDigits, sumMinor, toMinor } from '../../money';
import { creditOf } from './splits';

const PRINTED_PLACES = 2;

/**
 * Everyone's balance in one currency, both as the file counts it and in minor units. The two differ for yen
 * and the like, which Splitwise divides into hundredths that nobody can pay.
 */
export class Ledger {
  /** The decimal places of the file's amounts. */
  readonly places: number;
  readonly balances: { printed: number; minor: number }[];
  private readonly perMinorUnit: number;

  constructor(
    readonly currency: string,
    people: number,
  ) {
    this.places = Math.max(PRINTED_PLACES, minorDigits(currency));
    this.perMinorUnit = 10 ** (this.places - minorDigits(currency));
    this.balances = Array.from({ length: people }, () => ({ printed: 0, minor: 0 }));
  }

  decimalText(printed: number): string {
    return Decimal(printed).times(`1e-${this.places}`).toFixed(this.places);
  }

  /** Books a row, given in the file's places, and returns it in minor units that still sum to zero. */
  book(cost: number, nets: readonly number[]): { costMinor: number; netsMinor: number[]; rounded: boolean } {
    const unit = this.perMinorUnit;
    const parts = this.balances.map((balance, index) => {
      const net = nets[index] ?? 0;
      const fraction = ((net % unit) + unit) % unit;
      const minor = (net - fraction) / unit;
      balance.printed = sumMinor([balance.printed, net]);
      balance.minor = sumMinor([balance.minor, minor]);
      return { balance, minor, fraction, shortfall: balance.printed - balance.minor * unit };
    });

    // Rounding up goes to those whom rounding has cost the most so far, so that it does not pile up.
    const uneven = parts.filter((part) => part.fraction > 0).sort((a, b) => b.shortfall - a.shortfall);
    for (const part of uneven.slice(0, sumMinor(uneven.map(({ fraction }) => fraction)) / unit)) {
      part.minor += 1;
      part.balance.minor += 1;
    }

    const netsMinor = parts.map((part) => part.minor);
    // Someone who paid only for others must not gain a share by rounding.
    const costMinor =
      Math.abs(cost) === creditOf(nets) ? Math.sign(cost) * creditOf(netsMinor) : this.nearestMinor(cost);
    return { costMinor, netsMinor, rounded: uneven.length > 0 || cost % unit !== 0 };
  }

  private nearestMinor(printed: number): number {
    return this.perMinorUnit === 1 ? printed : toMinor(this.decimalText(printed), this.currency);
  }
}
