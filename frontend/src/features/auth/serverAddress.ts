import { AppError } from '@fairpenny/core/errors';
import { z } from 'zod';
import { callServer } from '../../shared/api/http';

const CHECK_TIMEOUT_MS = 10_000;

/** Takes a bare host name or any link of the server, such as an invite, and gives its origin. */
export const serverAddress = z
  .string()
  .trim()
  .min(1, 'required')
  .transform((typed) => (typed.includes('://') ? typed : `https://${typed}`))
  .pipe(z.url({ protocol: /^https?$/, error: 'serverUrl' }))
  .transform((url) => new URL(url).origin);

/** Rejects unless Fairpenny answers there, so that a typing error sends no password to a stranger. */
export async function checkServer(serverUrl: string): Promise<void> {
  const health = await callServer<{ name?: string } | null>(serverUrl, {
    url: '/health',
    timeout: CHECK_TIMEOUT_MS,
  });
  if (health?.name !== 'Fairpenny') throw new AppError('unreachable');
}
