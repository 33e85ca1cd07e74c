import { Secret } from 'otpauth';
import { expect, it } from 'vitest';
import { appCode, callerOf, mailedCode, otherThan, takeMail, turnOnTwoFactor } from '../support/accounts';
import { rowsOf } from '../support/people';
import { serverForTests } from '../support/server';

const server = await serverForTests();
const call = callerOf(server.url);

async function protectedUser() {
  const device = await server.signUp('Ana');
  return { ...device, ...(await turnOnTwoFactor(device)) };
}

const post = ({ api }, path, data = {}) => api.call({ method: 'POST', url: `/auth/totp/${path}`, data });
const login = ({ email, password }) => call('/auth/login', { email, password });
const verify = ({ challenge }, code) => call('/auth/totp/verify', { challenge, code });
const signInWith = async (user, code) => (await verify(await login(user), code)).code ?? 'signed in';

it('turns on only with the password and a code, and then ends the other sessions', async () => {
  const ana = await server.signUp('Ana');
  const { secret, uri } = await post(ana, 'setup');
  expect(await post(ana, 'setup')).toEqual({ secret, uri });
  const right = { password: ana.password, code: appCode(secret) };
  await expect(post(ana, 'enable', { ...right, password: 'not it' })).rejects.toMatchObject({
    code: 'wrong_password',
  });
  await expect(post(ana, 'enable', { ...right, code: otherThan(right.code) })).rejects.toMatchObject({
    code: 'wrong_code',
  });
  await expect(post(ana, 'recovery-codes', right)).rejects.toMatchObject({ code: 'not_found' });
  const other = await server.signIn(ana);

  expect(new Set((await post(ana, 'enable', right)).recoveryCodes).size).toBe(10);
  await ana.sync();
  expect(await rowsOf(ana, 'profiles')).toMatchObject([{ totpEnabled: true }]);
  await expect(other.sync()).rejects.toMatchObject({ code: 'unauthorized' });
  await expect(post(ana, 'setup')).rejects.toMatchObject({ code: 'two_factor_already_on' });
});

it('stores neither the key nor a recovery code readably', async () => {
  const { secret, recoveryCodes, userId } = await protectedUser();
  const { rows } = await server.database.query(
    `select a::text as stored from authenticators a where user_id = '${userId}'`,
  );
  const forms = [
    Buffer.from(secret).toString('hex'),
    Secret.fromBase32(secret).hex.toLowerCase(),
    recoveryCodes[0].replaceAll('-', ''),
  ];
  for (const form of forms) expect(rows[0].stored).not.toContain(form);
});

it('gives no session for the password alone, and takes a challenge once and for a while', async () => {
  const ana = await protectedUser();
  const [first, second] = [await login(ana), await login(ana)];
  expect([first.totpRequired, first.accessToken, first.cookie]).toEqual([true, undefined, null]);
  expect((await call('/sync/pull', undefined, { method: 'GET', token: first.challenge })).status).toBe(401);

  expect((await verify(first, appCode(ana.secret, 5))).code).toBe('wrong_code');
  expect((await verify(first, appCode(ana.secret, 1))).userId).toBe(ana.userId);
  expect((await verify(first, ana.recoveryCodes[0])).code).toBe('sign_in_expired');
  await server.database.query(`update challenges set expires_at = now() - interval '1 second'`);
  expect((await verify(second, ana.recoveryCodes[0])).code).toBe('sign_in_expired');
});

it('takes a code once, even from two sign-ins at the same moment', async () => {
  const ana = await protectedUser();
  expect(await signInWith(ana, ana.firstCode)).toBe('wrong_code');
  for (const code of [appCode(ana.secret, 1), ana.recoveryCodes[0].toUpperCase()]) {
    const outcomes = await Promise.all([signInWith(ana, code), signInWith(ana, code)]);
    expect(outcomes.sort()).toEqual(['signed in', 'wrong_code']);
  }
  expect(await ana.api.call({ url: '/auth/totp/recovery-codes' })).toEqual({ recoveryCodesLeft: 9 });
});

it("takes neither replaced recovery codes nor another user's", async () => {
  const [ana, ben] = [await protectedUser(), await protectedUser()];
  const { recoveryCodes } = await post(ana, 'recovery-codes', { password: ana.password });
  expect(await signInWith(ana, ana.recoveryCodes[0])).toBe('wrong_code');
  expect(await signInWith(ana, ben.recoveryCodes[0])).toBe('wrong_code');
  expect(await signInWith(ana, recoveryCodes[0])).toBe('signed in');
});

it('counts wrong codes across sign-ins', async () => {
  const ana = await protectedUser();
  for (let round = 0; round < 10; round += 1) await signInWith(ana, ana.firstCode);
  expect(await signInWith(ana, appCode(ana.secret, 1))).toBe('too_many_attempts');
});

it('is not skipped by a mailed code, which changes nothing by itself', async () => {
  const ana = await protectedUser();
  const renewed = { ...ana, password: 'another long password' };
  await call('/auth/reset/code', { email: ana.email });
  const code = await mailedCode(server, ana, /sign-in code/);
  const reset = await call('/auth/reset', { email: ana.email, code, newPassword: renewed.password });
  expect([reset.totpRequired, reset.accessToken]).toEqual([true, undefined]);
  expect((await login(renewed)).status).toBe(401);
  await ana.sync();
  const withOldPassword = await login(ana);

  expect((await verify(reset, ana.recoveryCodes[0])).status).toBe(200);
  expect((await verify(withOldPassword, ana.recoveryCodes[1])).code).toBe('sign_in_expired');
  await expect(ana.sync()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(await signInWith(renewed, ana.recoveryCodes[1])).toBe('signed in');
});

it('turns off with the password, and tells the owner', async () => {
  const ana = await protectedUser();
  await expect(post(ana, 'disable', { password: 'not it' })).rejects.toMatchObject({
    code: 'wrong_password',
  });
  await post(ana, 'disable', { password: ana.password });
  expect((await login(ana)).userId).toBe(ana.userId);
  expect((await takeMail(server, ana, /is off/)).text).toContain('password alone');
  expect((await post(ana, 'setup')).secret).not.toBe(ana.secret);
});
