import type { Point } from './geometry';

export const MIN_ZOOM = 0.3;
export const MAX_ZOOM = 2;

/** Below this zoom, a tree is cropped rather than shrunk to fit. */
const MIN_READABLE_ZOOM = 0.76;
const MARGIN = 10;

export interface Size {
  width: number;
  height: number;
}

/** A point `p` of the tree appears at `p * zoom + (x, y)` in the viewport. */
export interface Camera extends Point {
  zoom: number;
}

/** Centres content that fits; otherwise centres `focus`, without showing space beyond an edge. */
function getHomeOffset(viewportLength: number, contentLength: number, focus: number): number {
  if (contentLength <= viewportLength - 2 * MARGIN) return (viewportLength - contentLength) / 2;
  const minOffset = viewportLength - contentLength - MARGIN;
  return Math.min(MARGIN, Math.max(minOffset, viewportLength / 2 - focus));
}

/** Shows the whole tree where it stays readable, or else the part around `focus`. */
export function getHomeCamera(
  viewport: Size,
  content: Size,
  focus: Point,
  textScale: number,
): Camera {
  const fittingZoom = Math.min(
    (viewport.width - 2 * MARGIN) / content.width,
    (viewport.height - 2 * MARGIN) / content.height,
  );
  const zoom = Math.min(
    Math.max(Math.min(fittingZoom, 1), MIN_READABLE_ZOOM) * textScale,
    MAX_ZOOM,
  );
  return {
    x: getHomeOffset(viewport.width, content.width * zoom, focus.x * zoom),
    y: getHomeOffset(viewport.height, content.height * zoom, focus.y * zoom),
    zoom,
  };
}

/** Returns the offsets between which the tree still covers the viewport's centre. */
export function getOffsetBounds(viewportLength: number, contentLength: number): [number, number] {
  'worklet';
  return [viewportLength / 2 - contentLength, viewportLength / 2];
}
