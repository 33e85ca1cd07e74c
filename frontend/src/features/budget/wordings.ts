import type { Db } from '../../shared/database/open';
import type { Wordings } from '../activity/wording';

export const budgetWordings: Wordings = {};

/** What the feed's `nameOf` must know about budgets. */
export async function readBudgetNames(_db: Db): Promise<{ scopeId: string; id: string; name: string }[]> {
  return [];
}
