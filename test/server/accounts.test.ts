import { COOKIE_SESSION_HEADER } from '@fairpenny/core/api/auth';
import { describe, expect, it, onTestFinished } from 'vitest';
import { callerOf, mailedCode, otherThan, takeMail } from '../support/accounts';
import { newLogin, rowsOf } from '../support/people';
import { serverForTests, startTestServer } from '../support/server';

const server = await serverForTests();
const call = callerOf(server.url);
const newPassword = 'another long password';

async function newUser(details = {}) {
  const login = { ...newLogin('Ana'), ...details };
  return { ...login, ...(await call('/auth/signup', login)) };
}

async function ownServer(options?) {
  const own = await startTestServer(options);
  onTestFinished(() => own.close());
  return callerOf(own.url);
}

const refresh = ({ refreshToken }) => call('/auth/refresh', { refreshToken });
const isSignedIn = async ({ accessToken }) =>
  (await call('/sync/pull', undefined, { method: 'GET', token: accessToken })).status === 200;
const times = (count, task) => Promise.all(Array.from({ length: count }, (_, index) => task(index)));
const countOf = (answers, code) => answers.filter((answer) => answer.code === code).length;
const expire = (table, column = 'expires_at') =>
  server.database.query(`update ${table} set ${column} = now() - interval '1 second'`);

describe('signing up', () => {
  it('names each field that is wrong, and takes an address once in any case', async () => {
    const { error } = await call('/auth/signup', { displayName: ' ', email: 'ana', password: 'short' });
    expect(error.fields).toEqual({ displayName: 'required', email: 'email', password: 'passwordShort' });
    const { email } = await newUser();
    expect((await newUser({ email: ` ${email.toUpperCase()}` })).code).toBe('email_taken');
  });

  it('stores neither the password nor a token nor a code', async () => {
    const ana = await newUser();
    const code = await mailedCode(server, ana, /Confirm/);
    const { rows } = await server.database.query(
      `select * from users join sessions on user_id = users.id join mailed_codes using (user_id) where user_id = '${ana.userId}'`,
    );
    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
    for (const secret of [ana.password, ana.accessToken, ana.refreshToken, code])
      expect(JSON.stringify(rows)).not.toContain(secret);
  });

  it('does not wait for a silent mail server', async () => {
    const ask = await ownServer({ adapters: { messenger: { send: () => new Promise(() => undefined) } } });
    expect((await ask('/auth/signup', newLogin('Ana'))).status).toBe(200);
  });

  it('works while mail is refused, which only a signed-in user is told', async () => {
    const ask = await ownServer({
      adapters: { messenger: { send: () => Promise.reject(new Error('Refused')) } },
    });
    const login = newLogin('Ana');
    const { accessToken } = await ask('/auth/signup', login);
    expect((await ask('/account/email/code', {}, { token: accessToken })).code).toBe('mail_failed');
    expect((await ask('/auth/reset/code', login)).status).toBe(204);
  });
});

describe('signing in', () => {
  it('answers a wrong password and an unknown address alike, up to the same limit', async () => {
    const ana = await newUser();
    for (const { email } of [ana, newLogin('Nobody')]) {
      const answers = await times(13, () => call('/auth/login', { email, password: 'not the password' }));
      expect([countOf(answers, 'wrong_credentials'), countOf(answers, 'too_many_attempts')]).toEqual([10, 3]);
    }
    expect((await call('/auth/login', ana)).status).toBe(429);
    await expire('attempts', 'resets_at');
    expect((await call('/auth/login', ana)).status).toBe(200);
  });

  it('does not count the tries that succeed', async () => {
    const ana = await newUser();
    for (let round = 0; round < 12; round += 1) expect((await call('/auth/login', ana)).status).toBe(200);
  });

  it('counts across processes', async () => {
    const [ana, second] = [
      await newUser(),
      await ownServer({ env: { DATABASE_URL: server.env.DATABASE_URL } }),
    ];
    await times(10, (index) => (index % 2 ? call : second)('/auth/login', { ...ana, password: 'not it' }));
    expect((await second('/auth/login', ana)).code).toBe('too_many_attempts');
  });

  it('limits one network address over many accounts, whatever its headers claim', async () => {
    const ask = await ownServer();
    const answers = await times(102, (index) =>
      ask('/auth/login', newLogin('Nobody'), { headers: { 'x-forwarded-for': `192.0.2.${index}` } }),
    );
    expect(countOf(answers, 'too_many_attempts')).toBe(2);
  });
});

describe('a session', () => {
  it('rotates its tokens, and an old one dies once its successor is used', async () => {
    const first = await newUser();
    const second = await refresh(first);
    const third = await refresh(second);
    expect((await refresh(first)).status).toBe(401);
    expect(await Promise.all([first, second, third].map(isSignedIn))).toEqual([false, false, true]);
  });

  it('survives replies that get lost', async () => {
    const ana = await newUser();
    const lost = [await refresh(ana), await refresh(ana)];
    const arrived = await refresh(ana);
    for (const reply of lost) expect((await refresh(reply)).status).toBe(401);
    expect(await isSignedIn(await refresh(arrived))).toBe(true);
  });

  it('outlives its access token, but not its own end or a sign-out', async () => {
    const [ana, ben] = [await newUser(), await newUser()];
    await expire('sessions', 'access_expires_at');
    expect(await isSignedIn(ana)).toBe(false);
    const renewed = await refresh(ana);
    expect(await isSignedIn(renewed)).toBe(true);

    await call('/auth/logout', renewed);
    expect([await isSignedIn(renewed), (await refresh(renewed)).status]).toEqual([false, 401]);
    await expire('sessions');
    expect((await refresh(ben)).status).toBe(401);
  });

  it("keeps a browser's refresh token in a cookie that only the app's own requests can use", async () => {
    const ask = await ownServer({ env: { PUBLIC_URL: 'https://fairpenny.example' } });
    const browser = { [COOKIE_SESSION_HEADER]: '1' };
    const session = await ask('/auth/signup', newLogin('Ana'), { headers: browser });
    const [cookie, ...attributes] = session.cookie.split('; ');
    expect(attributes).toEqual(
      expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict', 'Path=/auth']),
    );

    expect((await ask('/auth/refresh', {}, { headers: { cookie } })).status).toBe(401);
    const headers = { ...browser, cookie };
    const renewed = await ask('/auth/refresh', {}, { headers });
    expect([renewed.status, session.refreshToken, renewed.refreshToken]).toEqual([200, undefined, undefined]);
    expect(renewed.cookie).not.toContain(cookie);

    expect((await ask('/auth/logout', {}, { headers })).cookie).toContain('Max-Age=0');
    expect((await ask('/auth/refresh', {}, { headers })).status).toBe(401);
  });

  it('is the only one left after changing the password', async () => {
    const ana = await newUser();
    const other = await call('/auth/login', ana);
    const change = (password) =>
      call('/account/password', { password, newPassword }, { token: ana.accessToken });
    expect(await change('not it')).toMatchObject({ status: 403, code: 'wrong_password' });
    expect(await isSignedIn(other)).toBe(true);

    await change(ana.password);
    expect([await isSignedIn(ana), await isSignedIn(other), (await refresh(other)).status]).toEqual([
      true,
      false,
      401,
    ]);
    expect((await call('/auth/login', ana)).status).toBe(401);
    expect((await call('/auth/login', { ...ana, password: newPassword })).status).toBe(200);
    expect((await takeMail(server, ana, /password was changed/)).text).toContain('If that was not you');
    expect(countOf(await times(10, () => change('not it')), 'too_many_attempts')).toBe(1);
  });
});

describe('a mailed code', () => {
  const reset = ({ email }, code) => call('/auth/reset', { email, code, newPassword });
  async function askForCode({ email }) {
    await call('/auth/reset/code', { email });
    return mailedCode(server, { email }, /sign-in code/);
  }

  it('confirms the address on every device, and does nothing else', async () => {
    const ana = await server.signUp('Ana');
    const code = await mailedCode(server, ana, /Confirm/);
    expect((await reset(ana, code)).code).toBe('wrong_code');
    await ana.api.call({ method: 'POST', url: '/account/email/confirm', data: { code } });
    await ana.sync();
    expect(await rowsOf(ana, 'profiles')).toMatchObject([{ emailConfirmed: true }]);
  });

  it('sets a new password once, and ends the other sessions', async () => {
    const ana = await newUser();
    const code = await askForCode(ana);
    const answers = await times(3, () => reset(ana, `${code.slice(0, 3)} ${code.slice(3)}`));
    expect(countOf(answers, 'wrong_code')).toBe(2);
    expect(await isSignedIn(answers.find(({ status }) => status === 200))).toBe(true);
    expect(await isSignedIn(ana)).toBe(false);
    expect((await call('/auth/login', { ...ana, password: newPassword })).status).toBe(200);
  });

  it.each([
    ['five wrong tries', (user, code) => times(5, () => reset(user, otherThan(code)))],
    ['its time', () => expire('mailed_codes')],
    ['a newer code', askForCode],
  ])('stops working after %s', async (_, spoil) => {
    const ana = await newUser();
    const code = await askForCode(ana);
    await spoil(ana, code);
    expect((await reset(ana, code)).code).toBe('wrong_code');
    expect((await call('/auth/login', ana)).status).toBe(200);
  });

  it('is limited alike whether or not the account exists', async () => {
    const nobody = newLogin('Nobody');
    for (const { email } of [nobody, await newUser()]) {
      expect(countOf(await times(21, () => reset({ email }, '000000')), 'wrong_code')).toBe(20);
      const answers = await times(6, () => call('/auth/reset/code', { email }));
      expect(answers.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429]);
    }
    expect(server.mail.filter(({ to }) => to === nobody.email)).toEqual([]);
  });

  it('is not replaced behind the back of someone who is reading it', async () => {
    const ana = await newUser();
    const code = await mailedCode(server, ana, /Confirm/);
    await call('/account/email/code', { unlessSent: true }, { token: ana.accessToken });
    expect((await call('/account/email/confirm', { code }, { token: ana.accessToken })).status).toBe(204);
  });

  it('opens nothing once the account has moved to another address', async () => {
    const [ana, ben] = [await newUser(), await newUser()];
    const moved = { ...ana, email: `new.${ana.email}` };
    const change = (request) => call('/account/email', request, { token: ana.accessToken });
    const code = await askForCode(ana);
    expect((await change({ ...moved, password: 'not it' })).code).toBe('wrong_password');
    expect((await change(ben)).code).toBe('email_taken');

    await change(moved);
    expect(countOf([await reset(ana, code), await reset(moved, code)], 'wrong_code')).toBe(2);
    expect([(await call('/auth/login', ana)).status, (await call('/auth/login', moved)).status]).toEqual([
      401, 200,
    ]);
    expect((await takeMail(server, ana, /new address/)).text).not.toContain(moved.email);
  });

  it("comes in the user's language", async () => {
    const ana = await newUser({ language: 'de' });
    expect((await takeMail(server, ana, /Bestätige/)).html).toContain('lang="de"');
    await call('/account', { language: 'en' }, { method: 'PATCH', token: ana.accessToken });
    await call('/account/email/code', {}, { token: ana.accessToken });
    expect((await takeMail(server, ana, /Confirm/)).html).toContain('lang="en"');
  });
});

it('carries a new name into groups, except where the user goes by another', async () => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  await server.groupOf([ana, ben]);
  const family = await server.groupOf([ana, ben]);
  const place = (await rowsOf(ana, 'members')).find(({ id }) => id === family.memberIds[0]);
  const [profile] = await rowsOf(ana, 'profiles');
  await ana.store.edit((edit) => edit.save('members', { ...place, name: 'Mum' }));
  await ana.store.edit((edit) =>
    edit.save('profiles', { ...profile, displayName: 'Ana Silva', totpEnabled: true }),
  );
  await ana.sync();
  await ben.sync();
  expect((await rowsOf(ben, 'members')).map(({ name }) => name).sort()).toEqual([
    'Ana Silva',
    'Ben',
    'Ben',
    'Mum',
  ]);
  expect(await rowsOf(ana, 'profiles')).toMatchObject([{ totpEnabled: false }]);
});
