import { randomUUID } from 'node:crypto';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openNodeSqlite } from '../../dev/nodeSqlite';
import { releaseAdapters } from '../../frontend/adapters';
import { App } from '../../frontend/src/application/App';
import { DERIVERS } from '../../frontend/src/application/derivers';
import { linkingFor } from '../../frontend/src/application/linking';
import { ROUTES, TABS } from '../../frontend/src/application/routes';
import { startUp } from '../../frontend/src/application/startUp';
import { navigationRef } from '../../frontend/src/shared/navigation/useNavigator';
import { useAccount } from '../../frontend/src/shared/session/account';
import { Store } from '../../frontend/src/shared/store/store';
import { syncOnce } from '../../frontend/src/shared/sync/engine';
import { createMemoryServer } from '../support/memoryServer';
import { furnish } from '../support/tour';

const mockAccount = () => useAccount.getState().account;

// Sync goes to the server in memory. The few screens that need more get these answers.
jest.mock('../../frontend/src/shared/api/http', () => {
  const { AppError } = jest.requireActual('@fairpenny/core/errors');
  return {
    callServer: async (_, { url }) => {
      if (url === '/auth/refresh') return { userId: mockAccount().userId, accessToken: 'token' };
      if (url === '/bank/list') return { banks: [] };
      if (url === '/auth/totp/setup')
        return { secret: 'GEZDGNBV', uri: 'otpauth://totp/Fairpenny?secret=GEZDGNBV' };
      throw new AppError(url === '/invites/preview' ? 'invite_invalid' : 'unreachable');
    },
  };
});

const PATIENT = { timeout: 60_000 };
const serverUrl = 'https://fairpenny.example';

function newUser() {
  const id = randomUUID();
  const meta = {
    id,
    scopeId: id,
    version: id,
    deleted: false,
    createdAt: 1,
    createdBy: id,
    updatedAt: 1,
    updatedBy: id,
  };
  const settings = { displayName: 'Ana', baseCurrency: 'EUR', monthStartDay: 1, country: 'IE', iban: null };
  return {
    userId: id,
    server: createMemoryServer({
      ...meta,
      ...settings,
      email: 'ana@example.com',
      emailConfirmed: true,
      totpEnabled: false,
    }),
  };
}

async function launch({ userId, server } = {}) {
  await useAccount.loaded;
  useAccount.setState({ account: userId ? { serverUrl, userId } : null });
  const databases = { open: async () => openNodeSqlite() };
  const started = startUp({
    ...releaseAdapters,
    defaultServerUrl: serverUrl,
    databases,
    createSyncTransport: () => server,
  });
  await waitFor(
    () =>
      expect(started.progress.getState()).toEqual({
        hasTexts: true,
        stage: expect.not.stringMatching('opening'),
      }),
    PATIENT,
  );
  render(<App {...started} />);
}

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }, PATIENT));
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENT), text);

it('asks a new user to sign in, and names the server', async () => {
  await launch();
  await press('Sign in');
  expect(await screen.findAllByText('Please fill this in.', {}, PATIENT)).toHaveLength(2);
  expect(screen.getByText(/fairpenny\.example/)).toBeOnTheScreen();
});

it('makes a group, splits an expense and settles up', async () => {
  await launch(newUser());
  await press('New group');
  await type('Group name', 'Lisbon');
  await type('Add people by name', 'Ben, Chi');
  await press('Create group');
  await press('Add expense');
  await type('Amount', '30');
  await type('Description', 'Dinner');
  await press('Save');
  await screen.findByText('Expense added', {}, PATIENT);
  await press('Back');
  await press('Settle up');
  await press(/Ben pays you/);
  await screen.findByText('Payment recorded', {}, PATIENT);
  await press('Back');
  expect(await screen.findByText('You get back €10.00', {}, PATIENT)).toBeOnTheScreen();
});

it('draws every screen', async () => {
  const user = newUser();
  const store = await Store.open(openNodeSqlite(), {
    userId: user.userId,
    derivers: DERIVERS,
    newId: randomUUID,
    clock: Date.now,
  });
  await syncOnce(store, user.server);
  const paths = await furnish(store);
  await syncOnce(store, user.server);
  await launch(user);
  await screen.findByText('New group', {}, PATIENT);

  const visited = new Set();
  for (const path of paths) {
    await act(async () => navigationRef.resetRoot(linkingFor(serverUrl).getStateFromPath(path)));
    visited.add(navigationRef.getCurrentRoute().name);
    await waitFor(() => expect(screen.getAllByRole('heading')).not.toHaveLength(0), PATIENT);
    expect([path, screen.queryAllByText(/That did not work|This is not here/).length]).toEqual([path, 0]);
  }
  expect([...visited].sort()).toEqual(Object.keys({ ...TABS, ...ROUTES }).sort());
});

it('reads an imported file with the text decoder that a phone has', async () => {
  const { readBudgetFile } = await import('@fairpenny/core/imports');
  const file = Buffer.from('\ufeffDate;Description;Amount\n2026-03-05;Café;-3,20', 'utf16le');
  const { rows } = await readBudgetFile(new Uint8Array(file), { currency: 'EUR', locale: 'de-DE' });
  expect(rows).toMatchObject([{ description: 'Café', amountMinor: -320 }]);
});
