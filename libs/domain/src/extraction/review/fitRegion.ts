import type { ImageSize } from '../../attachments/recognizedText';
import type { LineFrame } from '../extraction';

/** The space around the frames, in line heights. */
const MARGIN_LINE_COUNT = 1.5;

/** Centres an image that fits, and otherwise centres `focus` without uncovering the viewport. */
function computeOffset(focus: number, imageLength: number, viewportLength: number): number {
  if (imageLength <= viewportLength) {
    return (viewportLength - imageLength) / 2;
  }
  return Math.min(0, Math.max(viewportLength - imageLength, viewportLength / 2 - focus));
}

/** Returns the position and size of an image, zoomed so that `frames` fill `viewport`. */
export function fitRegion(
  imageSize: ImageSize,
  frames: readonly LineFrame[],
  viewport: ImageSize,
): LineFrame {
  const regions = frames.length > 0 ? frames : [{ left: 0, top: 0, ...imageSize }];
  const margin =
    MARGIN_LINE_COUNT * Math.max(1, ...frames.map(({ width, height }) => Math.min(width, height)));
  const left = Math.min(...regions.map((region) => region.left)) - margin;
  const top = Math.min(...regions.map((region) => region.top)) - margin;
  const right = Math.max(...regions.map((region) => region.left + region.width)) + margin;
  const bottom = Math.max(...regions.map((region) => region.top + region.height)) + margin;
  const regionWidth = Math.min(right - left, imageSize.width);
  const scale = Math.min(viewport.width / regionWidth, viewport.height / (bottom - top));
  const width = imageSize.width * scale;
  const height = imageSize.height * scale;
  return {
    left: computeOffset(((left + right) / 2) * scale, width, viewport.width),
    top: computeOffset(((top + bottom) / 2) * scale, height, viewport.height),
    width,
    height,
  };
}
