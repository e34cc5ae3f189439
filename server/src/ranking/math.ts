export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Maps the range from `low` to `high` onto 0 to 1, and clamps values outside it. */
export function scaleToUnit(value: number, low: number, high: number): number {
  return clamp((value - low) / (high - low), 0, 1);
}

/** Goes linearly from `start` at `progress` 0 to 1 at `progress` 1, and stays there. */
export function interpolateToOne(start: number, progress: number): number {
  return start + (1 - start) * Math.min(1, progress);
}

export function countBits(mask: number): number {
  let count = 0;
  for (let remainder = mask; remainder !== 0; remainder &= remainder - 1) {
    count++;
  }
  return count;
}
