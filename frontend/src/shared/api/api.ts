import { COOKIE_SESSION_HEADER, type SessionResponse } from '@fairpenny/core/api/auth';
import { AppError, hasCode } from '@fairpenny/core/errors';
import type { AxiosRequestConfig } from 'axios';
import { callServer } from './http';
import type { TokenStorage } from './tokenStorage';

/** Posts to one of the routes that open, refresh or close a session. */
export function callAuth<T = SessionResponse>(
  serverUrl: string,
  tokens: TokenStorage,
  url: string,
  data: object,
): Promise<T> {
  return callServer(serverUrl, {
    method: 'POST',
    url,
    data,
    headers: tokens.usesCookie ? { [COOKIE_SESSION_HEADER]: '1' } : {},
  });
}

/** Calls the server as one user. */
export class Api {
  private accessToken: string | undefined;
  private refreshing: Promise<string> | undefined;

  constructor(
    readonly serverUrl: string,
    private readonly userId: string,
    private readonly tokens: TokenStorage,
  ) {}

  /** Rejects with an `AppError`. */
  call<T = void>(request: AxiosRequestConfig): Promise<T> {
    return this.authorized((headers) =>
      callServer<T>(this.serverUrl, { ...request, headers: { ...request.headers, ...headers } }),
    );
  }

  /** Runs a request with the session's header. If it throws `unauthorized`, refreshes once and runs it again. */
  async authorized<T>(send: (headers: { authorization: string }) => Promise<T>): Promise<T> {
    const sendWith = (token: string): Promise<T> => send({ authorization: `Bearer ${token}` });
    const token = await this.currentToken();
    try {
      return await sendWith(token);
    } catch (error) {
      if (!hasCode(error, 'unauthorized')) throw error;
      if (this.accessToken === token) this.accessToken = undefined;
      return sendWith(await this.currentToken());
    }
  }

  /** Takes on the tokens of a sign-in. Another user's are refused, so that no data crosses accounts. */
  async adopt(session: SessionResponse): Promise<void> {
    if (session.userId !== this.userId) throw new AppError('other_account');
    await this.tokens.write(session.refreshToken);
    this.accessToken = session.accessToken;
  }

  private async currentToken(): Promise<string> {
    return (
      this.accessToken ?? (this.refreshing ??= this.refresh().finally(() => (this.refreshing = undefined)))
    );
  }

  private async refresh(): Promise<string> {
    const session = await callAuth(this.serverUrl, this.tokens, '/auth/refresh', {
      refreshToken: await this.tokens.read(),
    });
    if (session.userId !== this.userId) throw new AppError('unauthorized');
    await this.adopt(session);
    return session.accessToken;
  }
}
