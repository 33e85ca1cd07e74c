import type { Size } from '@fairpenny/core/receipts';

export interface Point {
  x: number;
  y: number;
}

interface Transform {
  scale: number;
  translateX: number;
  translateY: number;
}

/** What buttons, keys and the wheel can do to the viewer. */
export interface Controls {
  turn(pages: number): void;
  /** `around` is measured from the middle of the screen. */
  zoom(factor: number, around?: Point): void;
  pan(by: Point): void;
  isZoomed(): boolean;
}

export const ZOOM_STEP = 1.75;

const USUAL_ZOOM = 3;
const DECISIVE_DISTANCE = 110;
/** A flick counts as if it went on for this long. */
const MOMENTUM_SECONDS = 0.15;

/** A double tap goes straight to this. A till roll then fills the screen's width, and small print has every pixel. */
export const maxZoom = (image: Size, fitted: Size, frame: Size, hasSmallPrint: boolean): number =>
  Math.max(USUAL_ZOOM, (hasSmallPrint ? image.width : Math.min(frame.width, image.width)) / fitted.width);

/** Keeps the point `around` where it is. */
export function zoomed(
  from: Transform & { maxScale: number },
  factor: number,
  around: Point = { x: 0, y: 0 },
): Transform {
  const scale = Math.max(1, Math.min(from.scale * factor, from.maxScale));
  const moved = (translation: number, fixed: number): number =>
    fixed + ((translation - fixed) * scale) / from.scale;
  return {
    scale,
    translateX: moved(from.translateX, around.x),
    translateY: moved(from.translateY, around.y),
  };
}

/** Whether a drag past the picture's edge was meant. One that is flicked back was not. */
export const isDecisive = (distance: number, velocity: number): boolean =>
  Math.sign(distance) * (distance + velocity * MOMENTUM_SECONDS) > DECISIVE_DISTANCE;
