import type { Category } from '@fairpenny/core/budgeting';
import { sumMinor } from '@fairpenny/core/money';
import type { CategoryLine, Spending } from '../../features/budget/month';

export interface Trend {
  id: string;
  category: Category | null;
  /** One for each month, oldest first. */
  amounts: number[];
}

const idOf = ({ category }: CategoryLine): string => category?.id ?? 'none';

/** The categories with any spending in these months, largest first. */
export function trendsOf(months: readonly Spending[]): Trend[] {
  const used = new Map(
    months.flatMap(({ lines }) =>
      lines.filter((line) => line.spentMinor !== 0).map((line) => [idOf(line), line.category]),
    ),
  );
  return [...used]
    .map(([id, category]) => ({
      id,
      category,
      amounts: months.map(({ lines }) => lines.find((line) => idOf(line) === id)?.spentMinor ?? 0),
    }))
    .sort((a, b) => sumMinor(b.amounts) - sumMinor(a.amounts));
}

export const averageOf = (amounts: readonly number[]): number =>
  Math.round(sumMinor(amounts) / amounts.length);
