import { useBudgetUpkeep } from '../features/budget/useBudgetUpkeep';
import { useRepeatingExpenses } from '../features/expenses/useRepeatingExpenses';
import { useNotificationTaps } from '../features/notifications/useNotificationTaps';
import { useRateRefresh } from '../features/rates/useRateRefresh';
import { useReceiptUploads } from '../features/receipts/useReceiptUploads';
import { useTripReminders } from '../features/trips/useTripReminders';

/** What the app does by itself while it is open, whichever screen is showing. */
export function BackgroundWork(): null {
  useRateRefresh();
  useRepeatingExpenses();
  useBudgetUpkeep();
  useReceiptUploads();
  useTripReminders();
  useNotificationTaps();
  return null;
}
