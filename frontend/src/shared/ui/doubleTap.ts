import { useEffect, useState } from 'react';

export const DOUBLE_TAP_MS = 300;

/** True while a tap may still be the second half of the one that brought the component up. */
export function useJustOpened(): boolean {
  const [justOpened, setJustOpened] = useState(true);
  useEffect(() => {
    const timer = setTimeout(setJustOpened, DOUBLE_TAP_MS, false);
    return () => clearTimeout(timer);
  }, []);
  return justOpened;
}
