import { readFile } from 'node:fs/promises';
import { Agent } from 'node:https';
import { dirname, resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { bankRef } from '@fairpenny/core/api/banks';
import { isEuCountry } from '@fairpenny/core/banking';
import { unique } from '@fairpenny/core/collections';
import { z } from 'zod';
import type { Bank, Banks } from '../../src/banks/client';
import { createBankClient } from './client';
import { Connection } from './connection';

const LOOPBACK_HTTP = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$)/;

const bankEntry = z
  .strictObject({
    id: bankRef.shape.bankId,
    name: z.string().trim().min(1, 'must not be empty'),
    /** Everything before `/v1`. */
    baseUrl: z
      .url({ error: 'must be an address such as https://api.bank.example/psd2', abort: true })
      .refine((url) => url.startsWith('https://') || LOOPBACK_HTTP.test(url), 'must begin with https://'),
    countries: z
      .array(z.string().toUpperCase().refine(isEuCountry, 'must be the two-letter code of an EU country'))
      .min(1, 'must name a country'),
    /** Paths of PEM files, relative to the banks file. */
    certificateFile: z.string().optional(),
    keyFile: z.string().optional(),
    caFile: z.string().optional(),
  })
  .refine(
    (bank) => !bank.baseUrl.startsWith('https://') || (bank.certificateFile && bank.keyFile),
    'needs a certificateFile and a keyFile',
  );

const bankEntries = z
  .array(bankEntry, 'must hold a list of banks')
  .refine((banks) => unique(banks.map(({ id }) => id)).length === banks.length, 'uses an id twice');

/** Puts the place in front of whatever went wrong there. */
async function explained<T>(place: string, task: () => Promise<T>): Promise<T> {
  try {
    return await task();
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? `\n${z.prettifyError(cause)}` : (cause as Error).message;
    throw new Error(`${place}: ${reason}`, { cause });
  }
}

async function openBank(entry: z.infer<typeof bankEntry>, directory: string): Promise<Bank> {
  const { id, name, countries, baseUrl, certificateFile, keyFile, caFile } = entry;
  const [cert, key, ca] = await Promise.all(
    [certificateFile, keyFile, caFile].map((file) => (file ? readFile(resolve(directory, file)) : undefined)),
  );
  // Made here, so that a key that does not fit its certificate stops the start and not a user's request.
  const agent = new Agent({ secureContext: createSecureContext({ cert, key, ca }), keepAlive: true });
  return { id, name, countries, client: createBankClient(new Connection(baseUrl, agent)) };
}

/** Throws a message that names the file and what is wrong in it. */
export async function loadBanks(banksFile: string | undefined): Promise<Banks> {
  const banks = new Map<string, Bank>();
  if (!banksFile) return banks;
  return explained(`BANKS_FILE ${banksFile}`, async () => {
    for (const entry of bankEntries.parse(JSON.parse(await readFile(banksFile, 'utf8')))) {
      const place = `the certificate, key or CA of "${entry.id}" cannot be used`;
      banks.set(entry.id, await explained(place, () => openBank(entry, dirname(banksFile))));
    }
    return banks;
  });
}
