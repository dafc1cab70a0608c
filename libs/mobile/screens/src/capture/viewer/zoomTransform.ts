import type { ImageSize } from '@holdall/domain';

const MAX_SCALE = 5;

type Point = { x: number; y: number };

/** `x` and `y` offset the content's centre from the viewport's centre, in points. */
type Zoom = Point & { scale: number };

export const IDENTITY_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

function clampOffset(offset: number, viewportLength: number, scale: number): number {
  'worklet';
  const maxOffset = (viewportLength * (scale - 1)) / 2;
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Moves the content by `change`, as far as its edges allow. */
export function panZoom({ x, y, scale }: Zoom, change: Point, viewport: ImageSize): Zoom {
  'worklet';
  return {
    x: clampOffset(x + change.x, viewport.width, scale),
    y: clampOffset(y + change.y, viewport.height, scale),
    scale,
  };
}

/** Multiplies the scale by `factor`, keeping the content under `focalPoint` where it is. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focalPoint: Point,
  viewport: ImageSize,
): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const shiftRatio = 1 - scale / zoom.scale;
  const change = {
    x: (focalPoint.x - viewport.width / 2 - zoom.x) * shiftRatio,
    y: (focalPoint.y - viewport.height / 2 - zoom.y) * shiftRatio,
  };
  return panZoom({ ...zoom, scale }, change, viewport);
}
