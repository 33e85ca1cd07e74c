import type { Wordings } from '../activity/wording';

export const repeatingExpenseWordings: Wordings = {};
