const SLOWEST = 0.75;
const FASTEST = 2;
const SPEEDS = [SLOWEST, 1, 1.25, 1.5, FASTEST];

export function clampSpeed(speed: number): number {
  return Math.min(Math.max(speed, SLOWEST), FASTEST);
}

export function nextSpeed(speed: number): number {
  return SPEEDS.find((faster) => faster > speed) ?? SLOWEST;
}
