import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { loadBanks } from '.';

function der(tag, ...parts) {
  const body = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([
    Buffer.from(body.length < 128 ? [tag, body.length] : [tag, 0x81, body.length]),
    body,
  ]);
}

/** The smallest self-signed Ed25519 certificate. Node reads certificates, but cannot make one. */
function identity(commonName) {
  const { publicKey, privateKey } = generateKeyPairSync('ed25519');
  const sequence = (...parts) => der(0x30, ...parts);
  const algorithm = sequence(der(0x06, [43, 101, 112]));
  const name = sequence(der(0x31, sequence(der(0x06, [85, 4, 3]), der(0x0c, commonName))));
  const validity = sequence(der(0x17, '200101000000Z'), der(0x18, '99991231235959Z'));
  const subjectKey = publicKey.export({ type: 'spki', format: 'der' });
  const signed = sequence(der(0x02, [1]), algorithm, name, validity, name, subjectKey);
  const certificate = sequence(signed, algorithm, der(0x03, [0], sign(null, signed, privateKey)));
  return {
    cert: new X509Certificate(certificate).toString(),
    key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
}

const [operator, bank, stranger] = ['Operator', 'localhost', 'Stranger'].map(identity);
const directory = await mkdtemp(join(tmpdir(), 'fairpenny-banks-'));
afterAll(() => rm(directory, { recursive: true }));
for (const [name, { cert, key }] of Object.entries({ operator, bank, stranger })) {
  await writeFile(join(directory, `${name}.crt`), cert);
  await writeFile(join(directory, `${name}.key`), key);
}

const ENTRY = {
  id: 'test',
  name: 'Test Bank',
  baseUrl: 'https://bank.example/psd2',
  countries: ['de'],
  certificateFile: 'operator.crt',
  keyFile: 'operator.key',
  caFile: 'bank.crt',
};

async function load(content) {
  const file = join(directory, 'banks.json');
  await writeFile(file, typeof content === 'string' ? content : JSON.stringify(content));
  return loadBanks(file);
}

test("presents the operator's certificate, and checks the bank's", async () => {
  const server = createServer({ ...bank, ca: operator.cert, requestCert: true }, ({ socket }, response) =>
    response.end(JSON.stringify({ accounts: [{ resourceId: socket.getPeerCertificate().subject.CN }] })),
  ).listen(0, 'localhost');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  async function accountsWith(changes) {
    const banks = await load([
      { ...ENTRY, baseUrl: `https://localhost:${server.address().port}`, ...changes },
    ]);
    return banks.get('test').client.listAccounts({ consentId: 'c1', userAddress: '127.0.0.1' });
  }

  expect(await accountsWith({})).toMatchObject([{ id: 'Operator' }]);
  for (const changes of [{ certificateFile: 'stranger.crt', keyFile: 'stranger.key' }, { caFile: undefined }])
    await expect(accountsWith(changes)).rejects.toMatchObject({ code: 'bank_failed' });
});

test('offers no bank without a file', async () => {
  expect((await loadBanks(undefined)).size).toBe(0);
});

test.each([
  ['JSON', '[{'],
  ['must hold a list', ENTRY],
  ['uses an id twice', [ENTRY, ENTRY]],
  ['must begin with https', [{ ...ENTRY, baseUrl: 'http://bank.example' }]],
  ['code of an EU country', [{ ...ENTRY, countries: ['CH'] }]],
  ['needs a certificateFile and a keyFile', [{ ...ENTRY, keyFile: undefined }]],
  ['"test" cannot be used.*missing.key', [{ ...ENTRY, keyFile: 'missing.key' }]],
  ['"test" cannot be used.*mismatch', [{ ...ENTRY, keyFile: 'stranger.key' }]],
])('a bad file is refused: %s', async (reason, content) => {
  await expect(load(content)).rejects.toThrow(new RegExp(`^BANKS_FILE .*banks.json: .*${reason}`, 's'));
});
