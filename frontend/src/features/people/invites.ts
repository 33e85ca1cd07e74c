import type {
  AcceptRequest,
  AcceptResponse,
  InvitePreview,
  InviteRequest,
  InviteResponse,
} from '@fairpenny/core/api/invites';
import { useQuery } from '@tanstack/react-query';
import { currentLanguage } from '../../shared/i18n/language';
import { useSession, type Session } from '../../shared/session/session';
import type { Loading } from '../../shared/store/hooks';

/** Sends the outbox first: the group, the placeholder or the user's leaving may still be waiting in it. */
async function post<T>({ api, sync }: Session, url: string, data: object): Promise<T> {
  await sync.syncNow();
  return api.call<T>({ method: 'POST', url, data });
}

/** An answer is not kept once its screen has closed, since an invite can be withdrawn at any time. */
function useAnswer<T>(url: string, data: object): Loading<T> {
  const session = useSession();
  return useQuery({
    queryKey: [url, data],
    queryFn: () => post<T>(session, url, data),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** A new link each time, because the server keeps only a hash of the earlier ones. They all stay valid. */
export const useInviteLink = (request: InviteRequest): Loading<InviteResponse> =>
  useAnswer('/invites', request);

export const useInvitePreview = (token: string): Loading<InvitePreview> =>
  useAnswer('/invites/preview', { token });

export const mailInvite = (session: Session, request: InviteRequest, email: string): Promise<void> =>
  post(session, '/invites/mail', { ...request, email, language: currentLanguage() });

export const revokeInvites = (session: Session, scopeId: string): Promise<void> =>
  post(session, '/invites/revoke', { scopeId });

/** Resolves once the device has fetched what it was let into. */
export async function acceptInvite(session: Session, request: AcceptRequest): Promise<AcceptResponse> {
  const answer = await post<AcceptResponse>(session, '/invites/accept', request);
  const { error } = await session.sync.syncNow();
  if (error) throw error;
  return answer;
}
