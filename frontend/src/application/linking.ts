import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { waitingLink } from '../shared/device/waitingLink';
import type { RouteParams } from '../shared/navigation/useNavigator';
import { ROUTES, TABS } from './routes';

type State = ReturnType<typeof getStateFromPath>;

const pathsOf = (routes: Record<string, { path: string }>): Record<string, string> =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

const config = {
  screens: { Home: { screens: pathsOf(TABS) }, ...pathsOf(ROUTES) },
} as LinkingOptions<RouteParams>['config'];

/** The screen of a path, on top of the screens of its beginnings, so that Back leads up one level at a time. */
function stackFor(path: string): State {
  const segments = path.split('?')[0]?.split('/').filter(Boolean) ?? [];
  const beginnings = segments.map((_, length) => `/${segments.slice(0, length).join('/')}`);
  const routes = [...beginnings, path].flatMap((part) => getStateFromPath(part, config)?.routes ?? []);
  const tabs = routes.filter(({ name }) => name === 'Home').slice(-1);
  return { routes: [...tabs, ...routes.filter(({ name }) => name !== 'Home')] };
}

export function linkingFor(serverUrl: string): LinkingOptions<RouteParams> {
  return {
    prefixes: [createURL('/'), serverUrl],
    config,
    getStateFromPath: stackFor,
    getInitialURL: waitingLink,
  };
}
