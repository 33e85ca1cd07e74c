import { negate, sumMinor, toDecimalText } from '../../money';
import { allocate } from '../../splitting';

/** What a person paid less what they owe, which is all that an export says about a split. */
export interface Net {
  name: string;
  amountMinor: number;
}

export interface ImportedPayment {
  from: string;
  to: string;
  amountMinor: number;
}

/** An expense's own fields, with names in place of member ids. People are in the order of the file's columns. */
export interface ImportedSplit {
  /** Negative for a refund, as are its payers' and shares' amounts. */
  amountMinor: number;
  splitMode: 'equal' | 'exact';
  payers: { name: string; amountMinor: number }[];
  shares: { name: string; value: string; amountMinor: number }[];
  /** The original split cannot be recovered. This one gives everyone the same net. */
  reconstructed: boolean;
}

const equalParts = (totalMinor: number, count: number): number[] =>
  allocate(totalMinor, Array<bigint>(count).fill(1n));

/** What the people who are owed money are owed in all. */
export const creditOf = (nets: readonly number[]): number => sumMinor(nets.filter((net) => net > 0));

/** Whoever is owed money paid, and the rest of the cost is their own share. The nets must sum to zero. */
export function splitFromNets(costMinor: number, nets: readonly Net[], currency: string): ImportedSplit {
  const signed = (amountMinor: number): number => (costMinor < 0 ? negate(amountMinor) : amountMinor);
  const creditors = nets.filter((net) => signed(net.amountMinor) > 0);
  const payers = creditors.length > 0 ? creditors : nets;
  const credit = creditOf(nets.map((net) => net.amountMinor));
  const total = Math.max(Math.abs(costMinor), credit);
  const ownShares = equalParts(total - credit, payers.length);

  const parts = nets.map((net) => {
    const own = ownShares[payers.indexOf(net)] ?? 0;
    const amount = signed(net.amountMinor);
    return { name: net.name, paid: own + Math.max(amount, 0), owed: own - Math.min(amount, 0) };
  });
  const owing = parts.filter((part) => part.owed > 0);
  const equal = equalParts(total, owing.length).every((part, index) => part === owing[index]?.owed);

  return {
    amountMinor: signed(total),
    splitMode: equal ? 'equal' : 'exact',
    payers: parts
      .filter((part) => part.paid > 0)
      .map(({ name, paid }) => ({ name, amountMinor: signed(paid) })),
    shares: owing.map(({ name, owed }) => ({
      name,
      value: equal ? '1' : toDecimalText(owed, currency),
      amountMinor: signed(owed),
    })),
    reconstructed: payers.length > 1 || credit > Math.abs(costMinor),
  };
}

/** Whoever is positive sent the money. One row can hold payments to or from several people. */
export function paymentsFromNets(nets: readonly Net[]): ImportedPayment[] {
  const left = nets.map((net) => ({ ...net }));
  const payments: ImportedPayment[] = [];
  for (const sender of left.filter((net) => net.amountMinor > 0)) {
    for (const receiver of left) {
      const amountMinor = Math.min(sender.amountMinor, negate(receiver.amountMinor));
      if (amountMinor <= 0) continue;
      sender.amountMinor -= amountMinor;
      receiver.amountMinor += amountMinor;
      payments.push({ from: sender.name, to: receiver.name, amountMinor });
    }
  }
  return payments;
}
