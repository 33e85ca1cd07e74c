import type { ComponentType } from 'react';

export interface Route<Params> {
  /** The screen's web address and deep link. Params that it does not name go into the query, as text. */
  path: string;
  /** The screen gets the route's params as its props. Its module is evaluated when it is first shown. */
  screen(): ComponentType<Params>;
}

/** After a reload or a link, Back leads through the screens whose paths this one begins with. */
export function route<Params extends object>(
  path: string,
  screen: () => ComponentType<Params>,
): Route<Params> {
  return { path, screen };
}
