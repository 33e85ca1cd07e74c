import { useEffect } from 'react';
import { ZOOM_STEP, type Controls } from './movement';

const PAN_STEP = 120;
/** Wheel distance that doubles the size. A pinch on a trackpad arrives as far smaller steps, with Ctrl. */
const DOUBLING = { wheel: 300, pinch: 70 };

/** Arrows turn the page, or move a zoomed picture. Plus, minus and the wheel zoom. */
export function useDesktopControls({ turn, zoom, pan, isZoomed }: Controls): void {
  useEffect(() => {
    const sideways = (step: number): void => (isZoomed() ? pan({ x: -step * PAN_STEP, y: 0 }) : turn(step));
    const keys: Record<string, () => void> = {
      ArrowLeft: () => sideways(-1),
      ArrowRight: () => sideways(1),
      ArrowUp: () => pan({ x: 0, y: PAN_STEP }),
      ArrowDown: () => pan({ x: 0, y: -PAN_STEP }),
      '+': () => zoom(ZOOM_STEP),
      '=': () => zoom(ZOOM_STEP),
      '-': () => zoom(1 / ZOOM_STEP),
      '0': () => zoom(0),
    };
    function onKey({ key, ctrlKey, metaKey, altKey }: KeyboardEvent): void {
      if (!ctrlKey && !metaKey && !altKey) keys[key]?.();
    }
    function onWheel(event: WheelEvent): void {
      event.preventDefault();
      const factor = 2 ** (-event.deltaY / (event.ctrlKey ? DOUBLING.pinch : DOUBLING.wheel));
      zoom(factor, { x: event.clientX - innerWidth / 2, y: event.clientY - innerHeight / 2 });
    }

    const listening = new AbortController();
    const options = { signal: listening.signal, capture: true, passive: false };
    document.addEventListener('keydown', onKey, options);
    document.addEventListener('wheel', onWheel, options);
    return () => listening.abort();
  }, [turn, zoom, pan, isZoomed]);
}
