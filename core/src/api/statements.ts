export interface StatementRow {
  /** YYYY-MM-DD: the first date printed on the row. */
  date: string;
  description: string;
  /** Money out is negative. */
  amountMinor: number;
  /** Set only where it is not the statement's own, in a file with accounts in several currencies. */
  currency?: string;
}

/** The printed balances, summed over the file's accounts. A debt is negative. */
export interface BalanceCheck {
  openingMinor: number;
  closingMinor: number;
  addsUp: boolean;
}

export interface Statement {
  rows: StatementRow[];
  /** The currency whose minor units the amounts are in. When it is unknown, they are hundredths. */
  currency: string | null;
  /** Null when the balances are not printed, or are in several currencies. */
  balanceCheck: BalanceCheck | null;
}

export interface ReadOptions {
  /** Assumed when the statement names no currency, or only a shared symbol such as $ or kr. */
  currency?: string;
}
