const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

/** A bubble crops a very tall or very wide photo; the viewer shows all of it. */
export function getBubbleAspectRatio({ width, height }: { width: number; height: number }): number {
  return Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}
