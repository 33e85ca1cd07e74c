import { sidesOf, sidesOfExpense } from './sides';
import type { Balance, SharedCost } from './types';

/**
 * Finds the expenses that are not yet repaid. Payments and offsetting expenses cover a debtor's shares oldest
 * first, so whatever a member still owes rests on their newest shares, and older ones need never be read.
 */
export class OpenExpenses {
  readonly ids: string[] = [];
  private readonly uncovered: Map<string, number>;

  constructor(balances: readonly Balance[]) {
    this.uncovered = new Map(
      sidesOf(balances).debtors.map((debtor) => [debtor.memberId, debtor.amountMinor]),
    );
  }

  /** Whether every debt has been traced to an expense. */
  get complete(): boolean {
    return this.uncovered.size === 0;
  }

  /** Takes the group's expenses one by one, newest first. */
  consider(expense: SharedCost & { id: string }): void {
    const debts = sidesOfExpense(expense).debtors.filter(({ memberId }) => this.uncovered.has(memberId));
    if (debts.length > 0) this.ids.push(expense.id);
    for (const { memberId, amountMinor } of debts) {
      const leftMinor = (this.uncovered.get(memberId) ?? 0) - amountMinor;
      if (leftMinor > 0) this.uncovered.set(memberId, leftMinor);
      else this.uncovered.delete(memberId);
    }
  }
}
