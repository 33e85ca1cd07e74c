import { negate, sumMinor } from '../money';
import type { Category, CategoryKind } from './categories';

/** Money that came in or went out, in the budget's currency. A transfer is none. */
export interface Flow {
  valueMinor: number;
  category: Category | null;
}

export interface Totals {
  incomeMinor: number;
  /** Positive, unless refunds outweigh the spending. */
  spentMinor: number;
}

/** The category decides, so that a refund reduces spending and is no income. Without one, the sign does. */
export const kindOf = ({ category, valueMinor }: Flow): CategoryKind =>
  category?.kind ?? (valueMinor > 0 ? 'income' : 'spend');

export function totalOf(flows: readonly Flow[]): Totals {
  const sum = (kind: CategoryKind): number =>
    sumMinor(flows.filter((flow) => kindOf(flow) === kind).map((flow) => flow.valueMinor));
  return { incomeMinor: sum('income'), spentMinor: negate(sum('spend')) };
}

/** What will be left at the end of the month, once the repeating items that are still due have come and gone. */
export const forecastOf = (soFar: Totals, due: Totals): number =>
  sumMinor([soFar.incomeMinor, -soFar.spentMinor, due.incomeMinor, -due.spentMinor]);
