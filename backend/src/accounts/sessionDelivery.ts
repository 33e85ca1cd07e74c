import {
  COOKIE_SESSION_HEADER,
  type ChallengeResponse,
  type SessionResponse,
  type SignInResponse,
} from '@fairpenny/core/api/auth';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../settings';
import { SESSION_SECONDS, type Session } from './sessions';

const COOKIE = 'fairpenny_session';
const COOKIE_PATH = '/auth';

const usesCookie = (request: FastifyRequest): boolean => COOKIE_SESSION_HEADER in request.headers;

/** A browser's refresh token travels only in a cookie that no script can read. */
export function deliverSession(reply: FastifyReply, settings: Settings, session: Session): SessionResponse {
  if (!usesCookie(reply.request)) return session;
  const { refreshToken, ...rest } = session;
  const secure = settings.publicUrl.startsWith('https:');
  reply.setCookie(COOKIE, refreshToken, {
    path: COOKIE_PATH,
    httpOnly: true,
    sameSite: 'strict',
    secure,
    maxAge: SESSION_SECONDS,
  });
  return rest;
}

export function deliverSignIn(
  reply: FastifyReply,
  settings: Settings,
  outcome: Session | ChallengeResponse,
): SignInResponse {
  return 'challenge' in outcome ? outcome : deliverSession(reply, settings, outcome);
}

export const presentedAccessToken = ({ headers }: FastifyRequest): string =>
  headers.authorization?.slice('Bearer '.length) ?? '';

export function presentedRefreshToken(request: FastifyRequest, fromBody: string | undefined): string {
  return (usesCookie(request) ? request.cookies[COOKIE] : fromBody) ?? '';
}

export function clearSessionCookie(reply: FastifyReply): void {
  reply.clearCookie(COOKIE, { path: COOKIE_PATH });
}
