import type { LineFrame } from '../extraction';

const SLOPE_STEP = 0.01;
/** Slopes up to 0.12, about 7 degrees, in both directions. */
const CANDIDATE_SLOPES = Array.from({ length: 25 }, (_, index) => (index - 12) * SLOPE_STEP);
/** A steep slope can align each price with the neighbouring label, so it must score clearly higher. */
const SLOPE_PENALTY = 2;

export function getCenterY(frame: LineFrame): number {
  return frame.top + frame.height / 2;
}

export function computeMedianHeight(frames: readonly LineFrame[]): number {
  const heights = frames.map((frame) => frame.height).sort((first, second) => first - second);
  return heights[Math.floor(heights.length / 2)] ?? 0;
}

/** Rotates the frames of a page that was photographed sideways, so that its first line is on top. */
function rotateUpright(frames: readonly LineFrame[]): readonly LineFrame[] {
  const tallFrameCount = frames.filter((frame) => frame.height > 2 * frame.width).length;
  if (tallFrameCount <= frames.length / 2) {
    return frames;
  }
  const isFirstLineOnLeft = (frames[0]?.left ?? 0) < (frames.at(-1)?.left ?? 0);
  return frames.map(({ left, top, width, height }) => ({
    left: isFirstLineOnLeft ? -(top + height) : top,
    top: isFirstLineOnLeft ? left : -(left + width),
    width: height,
    height: width,
  }));
}

function computeSkewOffset(frame: LineFrame, slope: number): number {
  return slope * (frame.left + frame.width / 2);
}

/** Approximates the number of frames that are level with another once `slope` is removed. */
function scoreAlignment(frames: readonly LineFrame[], slope: number, tolerance: number): number {
  const centers = new Float64Array(
    frames.map((frame) => getCenterY(frame) - computeSkewOffset(frame, slope)),
  ).sort();
  let score = 0;
  let previousCenter = -Infinity;
  for (const center of centers) {
    score += Math.max(0, 1 - (center - previousCenter) / tolerance);
    previousCenter = center;
  }
  return score * (1 - SLOPE_PENALTY * Math.abs(slope));
}

function estimateSlope(frames: readonly LineFrame[]): number {
  const tolerance = computeMedianHeight(frames) / 2;
  let bestSlope = 0;
  // A single pair of boxes can align by chance.
  let bestScore = scoreAlignment(frames, 0, tolerance) + 1;
  for (const slope of CANDIDATE_SLOPES) {
    const score = scoreAlignment(frames, slope, tolerance);
    if (score > bestScore) {
      bestSlope = slope;
      bestScore = score;
    }
  }
  return bestSlope;
}

/** Removes the rotation and skew of a hand-held photo. The order of `frames` is kept. */
export function straightenFrames(frames: readonly LineFrame[]): LineFrame[] {
  const uprightFrames = rotateUpright(frames);
  const slope = estimateSlope(uprightFrames);
  return uprightFrames.map((frame) => ({
    ...frame,
    top: frame.top - computeSkewOffset(frame, slope),
  }));
}
