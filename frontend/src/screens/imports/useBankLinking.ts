import type { BankReturn } from '@fairpenny/core/api/banks';
import { hasCode } from '@fairpenny/core/errors';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmBank, linkBank } from '../../features/banks/requests';
import { errorText } from '../../shared/i18n/errorText';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';

const NOT_RETURNED: BankReturn = { code: undefined, failure: undefined, bankId: undefined };

interface BankLinking {
  start(bankId: string): void;
  /** The bank whose approval page is being opened. */
  openingId: string | undefined;
  confirming: boolean;
  problem: { text: string; retry?(): void } | null;
}

/** The way to the bank and back. On every platform the outcome arrives in the screen's params. */
export function useBankLinking(budgetId: string, { code, failure, bankId }: BankReturn): BankLinking {
  const { t } = useTranslation();
  const session = useSession();
  const navigator = useNavigator();

  const link = useMutation({
    async mutationFn(id: string) {
      navigator.setParams(NOT_RETURNED);
      const returned = await linkBank(session, id, budgetId);
      if (returned) navigator.setParams(returned);
    },
  });
  const { mutate: confirm, error: refusal } = useMutation({
    mutationFn: (given: string) => confirmBank(session, given),
    onSuccess: () => navigator.setParams(NOT_RETURNED),
  });
  useEffect(() => {
    if (code) confirm(code);
  }, [code, confirm]);

  function start(id: string): void {
    if (!link.isPending) link.mutate(id);
  }

  function problem(): BankLinking['problem'] {
    if (link.isError) return { text: errorText(link.error), retry: () => start(link.variables) };
    const startOver = bankId ? () => start(bankId) : undefined;
    if (failure) {
      const text = t(failure === 'declined' ? 'imports.bank.declined' : 'errors.bank_failed');
      return { text, retry: startOver };
    }
    if (!code || !refusal) return null;
    const retry = hasCode(refusal, 'bank_consent_ended') ? startOver : () => confirm(code);
    return { text: errorText(refusal), retry };
  }

  return {
    start,
    openingId: link.isPending ? link.variables : undefined,
    confirming: Boolean(code) && !refusal,
    problem: problem(),
  };
}
