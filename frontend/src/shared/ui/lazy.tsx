import { useEffect, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { ErrorState, Spinner } from './states';

export type LazyComponent<Props> = ((props: Props) => ReactNode) & { preload(): Promise<unknown> };

/**
 * Loads a component's code when it is first needed. Unlike `React.lazy`, one that has been preloaded draws
 * in the same frame, and one that has not is never held back by Suspense's 300 ms.
 */
export function lazy<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): LazyComponent<Props> {
  let loaded: { default: ComponentType<Props> } | undefined;
  const preload = async (): Promise<typeof loaded> => (loaded ??= await load());

  function Lazy(props: Props): ReactElement {
    const [module, setModule] = useState(loaded);
    const [error, setError] = useState<unknown>();
    useEffect(() => {
      if (!module && !error) preload().then(setModule, setError);
    }, [module, error]);

    if (module) return <module.default {...props} />;
    return error ? <ErrorState error={error} onRetry={() => setError(undefined)} /> : <Spinner />;
  }
  return Object.assign(Lazy, { preload });
}
