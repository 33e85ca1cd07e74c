import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isEuCountry } from '@fairpenny/core/banking';
import Fastify from 'fastify';
import { serveApproval } from './approval';
import { serveProtocol } from './protocol';
import { Refusal, type BankState } from './state';

export interface SandboxBank {
  /** The value for BANKS_FILE. */
  banksFile: string;
  state: BankState;
  close(): Promise<void>;
}

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const EU_COUNTRIES = LETTERS.flatMap((first) => LETTERS.map((second) => first + second)).filter(isEuCountry);

/** A bank on loopback with made-up accounts. It forgets its consents when it stops. */
export async function startSandboxBank(directory: string): Promise<SandboxBank> {
  const state: BankState = { consents: new Map(), explicitAuthorisation: false, outage: null };
  const app = Fastify({ forceCloseConnections: true });
  app.setErrorHandler((error, _request, reply) => {
    const { status, code } = error instanceof Refusal ? error : new Refusal(400, 'FORMAT_ERROR');
    return reply.code(status).send({ tppMessages: [{ category: 'ERROR', code }] });
  });
  serveApproval(app, state);
  await app.register(async (api) => serveProtocol(api, state), { prefix: '/psd2/v1' });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  const banksFile = join(directory, 'banks.json');
  const bank = { id: 'sandbox', name: 'Sandbox Bank', baseUrl: `${url}/psd2`, countries: EU_COUNTRIES };
  await writeFile(banksFile, JSON.stringify([bank]));
  return { banksFile, state, close: () => app.close() };
}
