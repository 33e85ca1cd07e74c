import type { ComponentType } from 'react';
import { lazy, type LazyComponent } from '../ui/lazy';

export interface Route<Params> {
  /** The screen's web address and deep link. Params that it does not name go into the query, as text. */
  path: string;
  /** Gets the route's params as its props. */
  Screen: LazyComponent<Params>;
}

/** After a reload or a link, Back leads through the screens whose paths this one begins with. */
export function route<Params extends object>(
  path: string,
  load: () => Promise<{ default: ComponentType<Params> }>,
): Route<Params> {
  return { path, Screen: lazy(load) };
}
