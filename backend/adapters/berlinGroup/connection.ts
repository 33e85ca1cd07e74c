import { randomUUID } from 'node:crypto';
import type { Agent } from 'node:https';
import { AppError, type ErrorCode } from '@fairpenny/core/errors';
import { LIMITS } from '@fairpenny/core/limits';
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';

const TIMEOUT_MS = 15_000;

const ENDED = /^CONSENT_(INVALID|EXPIRED|UNKNOWN)$/;

const coded = z.object({ code: z.string().optional() });
/** A list of messages, or a problem object. */
const refusal = coded.extend({ tppMessages: z.array(coded).optional() }).catch({});

/** Requests to one bank's interface, and to nowhere else. */
export class Connection {
  private readonly base: URL;

  constructor(
    baseUrl: string,
    private readonly httpsAgent: Agent,
  ) {
    this.base = new URL(baseUrl.replace(/\/*$/, '/'));
  }

  /** `link` is a path from `v1` on, or a link that the bank gave. */
  async call<T>(link: string, reply: z.ZodType<T>, request: AxiosRequestConfig = {}): Promise<T> {
    const { data } = await axios
      .request<unknown>({
        signal: AbortSignal.timeout(TIMEOUT_MS),
        timeout: TIMEOUT_MS,
        ...request,
        url: this.resolve(link),
        headers: { Accept: 'application/json', 'X-Request-ID': randomUUID(), ...request.headers },
        httpsAgent: this.httpsAgent,
        proxy: false,
        maxRedirects: 0,
        maxContentLength: LIMITS.importBytes,
      })
      .catch((error: AxiosError) => {
        throw this.refused(error);
      });
    const parsed = reply.safeParse(data);
    if (!parsed.success) throw this.failure(`unexpected reply: ${z.prettifyError(parsed.error)}`);
    return parsed.data;
  }

  /** A bank's links are absolute, or relative with its base path or without it. */
  resolve(link: string, foundAt = this.base.href): string {
    const [path, from] = /^\/?v1\//.test(link) ? [link.replace(/^\//, ''), this.base.href] : [link, foundAt];
    const url = URL.parse(path, from);
    if (url?.origin !== this.base.origin) throw this.failure('a link leads to another origin');
    return url.href;
  }

  /** A page that the user is sent to. It may be on another host, but is no less secure than the interface. */
  pageUrl(link: string): string {
    const url = URL.parse(link, this.base.href);
    if (!url || !['https:', this.base.protocol].includes(url.protocol))
      throw this.failure('the approval page is not an https address');
    return url.href;
  }

  /** The reason is for the operator's log, so it must hold no data of the user. */
  failure(reason: string, code: ErrorCode = 'bank_failed'): AppError {
    return Object.assign(new AppError(code), { cause: `${this.base.host}: ${reason}` });
  }

  private refused({ response, message }: AxiosError): AppError {
    const { tppMessages = [], ...problem } = refusal.parse(response?.data);
    const codes = [problem, ...tppMessages].flatMap(({ code }) => code ?? []);
    if (codes.some((code) => ENDED.test(code))) return new AppError('bank_consent_ended');
    const code = response?.status === 429 ? 'bank_limit_reached' : 'bank_failed';
    return this.failure([message, ...codes].join(' '), code);
  }
}
