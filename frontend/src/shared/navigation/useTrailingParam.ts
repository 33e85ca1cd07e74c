import { useEffect } from 'react';
import { useNavigator } from './useNavigator';

const PAUSE_MS = 300;

/**
 * Copies a screen's own state into its route, for a reload to find. It waits for a pause, because each change
 * renders every navigator, and browsers limit how often a page may rewrite its address.
 */
export function useTrailingParam(name: 'tab' | 'query', value: string, inRoute: string): void {
  const navigator = useNavigator();
  useEffect(() => {
    if (value === inRoute) return undefined;
    const timer = setTimeout(() => navigator.setParams({ [name]: value || undefined }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [navigator, name, value, inRoute]);
}
