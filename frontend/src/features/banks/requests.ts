import type {
  BankAccount,
  BankLinkRequest,
  BankLinkResponse,
  BankReturn,
  BankRows,
  OfferedBank,
} from '@fairpenny/core/api/banks';
import { hasCode } from '@fairpenny/core/errors';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { Platform } from 'react-native';
import { useSession, type Session } from '../../shared/session/session';
import { contentOf, type LeftOut, type Source } from '../imports/source';
import { visitBank } from './visitBank';

const BANKS = ['banks'];
const BANK_LIST = [...BANKS, 'list'];

/** Longer than the server gives a bank for all the pages of a report. */
const READ_TIMEOUT_MS = 120_000;

/** Any read may find that the access has ended, which the list of banks then shows. */
async function readFromBank<T>({ api, queryClient }: Session, request: AxiosRequestConfig): Promise<T> {
  try {
    return await api.call<T>({ ...request, timeout: READ_TIMEOUT_MS });
  } catch (error) {
    if (hasCode(error, 'bank_consent_ended')) await queryClient.invalidateQueries({ queryKey: BANK_LIST });
    throw error;
  }
}

export function useBanks(enabled: boolean): UseQueryResult<OfferedBank[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: BANK_LIST,
    queryFn: async () => (await api.call<{ banks: OfferedBank[] }>({ url: '/bank/list' })).banks,
    enabled,
  });
}

export function useBankAccounts(bankId: string): UseQueryResult<BankAccount[]> {
  const session = useSession();
  const url = `/bank/link/${bankId}/accounts`;
  return useQuery({
    queryKey: [...BANKS, 'accounts', bankId],
    queryFn: async () => (await readFromBank<{ accounts: BankAccount[] }>(session, { url })).accounts,
    gcTime: 0,
  });
}

export async function linkBank(
  { api }: Session,
  bankId: string,
  budgetId: string,
): Promise<BankReturn | null> {
  const data: BankLinkRequest = { bankId, budgetId, app: Platform.OS === 'web' ? 'web' : 'phone' };
  const { approvalUrl } = await api.call<BankLinkResponse>({ method: 'POST', url: '/bank/link', data });
  return visitBank(approvalUrl, budgetId);
}

async function changeLink({ api, queryClient }: Session, request: AxiosRequestConfig): Promise<void> {
  await api.call(request);
  await queryClient.resetQueries({ queryKey: BANK_LIST });
}

export const confirmBank = (session: Session, code: string): Promise<void> =>
  changeLink(session, { method: 'POST', url: '/bank/confirm', data: { code } });

export const unlinkBank = (session: Session, bankId: string): Promise<void> =>
  changeLink(session, { method: 'DELETE', url: `/bank/link/${bankId}` });

export async function readBankAccount(
  session: Session,
  bankId: string,
  accountId: string,
  name: string,
): Promise<Source> {
  const url = `/bank/link/${bankId}/transactions`;
  const { rows, unreadable } = await readFromBank<BankRows>(session, { url, params: { accountId } });
  const skipped = Array<LeftOut>(unreadable).fill({ reason: 'unreadable', text: '' });
  return { name, origin: 'bank', ...contentOf(rows, skipped) };
}
