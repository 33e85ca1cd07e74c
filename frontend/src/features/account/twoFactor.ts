import type {
  EnableTwoFactorRequest,
  RecoveryCodesResponse,
  TwoFactorSetup,
  TwoFactorStatus,
} from '@fairpenny/core/api/account';
import { hasCode } from '@fairpenny/core/errors';
import { useQuery } from '@tanstack/react-query';
import { useSession, type Session } from '../../shared/session/session';
import type { Loading } from '../../shared/store/hooks';

const RECOVERY_CODES = '/auth/totp/recovery-codes';

/** The key stays in memory only while a screen shows it. */
export function useTwoFactorSetup(): Loading<TwoFactorSetup> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['twoFactorSetup'],
    queryFn: () => api.call<TwoFactorSetup>({ method: 'POST', url: '/auth/totp/setup', data: {} }),
    gcTime: 0,
  });
}

/** Undefined while the server has not said. */
export function useRecoveryCodesLeft(): number | undefined {
  const { api } = useSession();
  return useQuery({
    queryKey: ['recoveryCodesLeft'],
    queryFn: () => api.call<TwoFactorStatus>({ url: RECOVERY_CODES }),
    gcTime: 0,
  }).data?.recoveryCodesLeft;
}

/** Gives the recovery codes: new ones, if an earlier try went through and its reply was lost. */
export function enableTwoFactor(session: Session, data: EnableTwoFactorRequest): Promise<string[]> {
  return session.api.call<RecoveryCodesResponse>({ method: 'POST', url: '/auth/totp/enable', data }).then(
    ({ recoveryCodes }) => recoveryCodes,
    (error: unknown) => {
      if (!hasCode(error, 'two_factor_already_on')) throw error;
      return renewRecoveryCodes(session, data.password);
    },
  );
}

export async function renewRecoveryCodes({ api }: Session, password: string): Promise<string[]> {
  return (await api.call<RecoveryCodesResponse>({ method: 'POST', url: RECOVERY_CODES, data: { password } }))
    .recoveryCodes;
}

export async function disableTwoFactor({ api }: Session, password: string): Promise<void> {
  await api.call({ method: 'POST', url: '/auth/totp/disable', data: { password } });
}
