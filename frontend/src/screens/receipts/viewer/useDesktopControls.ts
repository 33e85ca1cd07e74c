import type { Controls } from './movement';

/** A phone has gestures and buttons only. */
export function useDesktopControls(_controls: Controls): void {}
