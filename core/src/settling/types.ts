/** Positive when the member is owed money. Like every amount in settling, it is in the group's currency. */
export interface Balance {
  memberId: string;
  amountMinor: number;
}

/** A line of a plan, a debt, or a payment that was made. */
export interface Transfer {
  fromMemberId: string;
  toMemberId: string;
  amountMinor: number;
}

/** The parts of an expense that move balances. */
export interface SharedCost {
  payers: readonly { memberId: string; groupAmountMinor: number }[];
  shares: readonly { memberId: string; amountMinor: number }[];
}

export interface Recorded {
  id: string;
  createdAt: number;
}
