import type { Login } from '../headlessDevice';

export const PASSWORD = 'fairpenny-dev';

const login = (displayName: string): Login => ({
  displayName,
  email: `${displayName.toLowerCase()}@example.com`,
  password: PASSWORD,
  country: 'DE',
});

export const LOGINS = [login('Mara'), login('Jonas'), login('Priya')] as const;
