import { registerRootComponent } from 'expo';
import type { Adapters } from '../shared/session/dependencies';
import { App } from './App';

export function launch(adapters: Adapters): void {
  registerRootComponent(() => <App adapters={adapters} />);
}
