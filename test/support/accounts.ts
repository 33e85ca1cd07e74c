import { setTimeout as sleep } from 'node:timers/promises';
import { TOTP } from 'otpauth';

/** Calls the API without the app's refreshing. `code` is the error's, if the call was refused. */
export const callerOf = (url) =>
  async function call(path, body?, { method = 'POST', token = undefined, headers = {} } = {}) {
    const response = await fetch(url + path, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const answer = response.status === 204 ? {} : await response.json();
    return {
      ...answer,
      status: response.status,
      code: answer.error?.code,
      cookie: response.headers.get('set-cookie'),
    };
  };

/** Waits for a mail, and takes it out of the inbox. */
export async function takeMail(server, { email }, subject) {
  for (;;) {
    const index = server.mail.findIndex((mail) => mail.to === email && subject.test(mail.subject));
    if (index >= 0) return server.mail.splice(index, 1)[0];
    await sleep(10);
  }
}

export const mailedCode = async (server, user, subject) =>
  (await takeMail(server, user, subject)).text.match(/\d{6}/)[0];

/** What an authenticator app shows now, or `ahead` steps from now. */
export const appCode = (secret, ahead = 0) =>
  new TOTP({ secret }).generate({ timestamp: Date.now() + ahead * 30_000 });

export const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

export async function turnOnTwoFactor({ api, password }) {
  const { secret } = await api.call({ method: 'POST', url: '/auth/totp/setup', data: {} });
  const firstCode = appCode(secret);
  const { recoveryCodes } = await api.call({
    method: 'POST',
    url: '/auth/totp/enable',
    data: { password, code: firstCode },
  });
  return { secret, firstCode, recoveryCodes };
}
