import { registerRootComponent } from 'expo';
import type { Adapters } from '../shared/session/dependencies';
import { App } from './App';
import { startUp } from './startUp';

export function launch(adapters: Adapters): void {
  const started = startUp(adapters);
  registerRootComponent(() => <App {...started} />);
}
