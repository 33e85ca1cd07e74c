import { randomBytes } from 'node:crypto';
import { openDevice } from '../../dev/headlessDevice';

export const newLogin = (displayName) => ({
  displayName,
  email: `${displayName.toLowerCase().replace(/\W/g, '')}.${randomBytes(4).toString('hex')}@example.com`,
  password: 'correct horse battery',
  country: 'DE',
});

/** Ways to get a headless device on a server. */
export const devicesOn = (url) => ({
  signUp: (displayName, hardware?) => openDevice(url, 'signup', newLogin(displayName), hardware),
  /** Another device of the same user. */
  signIn: (login, hardware?) => openDevice(url, 'login', login, hardware),
});

export const rowsOf = (device, table) => device.store.db.selectFrom(table).selectAll().execute();

/** Oldest first, without deleted ones. */
export const expensesOf = ({ store }) =>
  store.db.selectFrom('expenses').selectAll().where('deleted', '=', false).orderBy('date').execute();
