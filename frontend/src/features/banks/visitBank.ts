import { bankScreenPath, PHONE_APP_URL, type BankReturn } from '@fairpenny/core/api/banks';
import { parse } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

/** Shows the bank's approval page in the system's browser. Null if the user closes it. */
export async function visitBank(approvalUrl: string, budgetId: string): Promise<BankReturn | null> {
  const result = await openAuthSessionAsync(approvalUrl, PHONE_APP_URL + bankScreenPath(budgetId));
  return result.type === 'success' ? parse(result.url).queryParams : null;
}
