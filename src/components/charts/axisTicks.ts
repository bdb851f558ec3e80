const MAX_INTERVAL_COUNT = 5;
const STEP_MULTIPLIERS = [1, 2, 5];

/** Returns round values from 0 to at least `maxValue`. `minStep` is a power of ten. */
export function calculateAxisTicks(maxValue: number, minStep: number): number[] {
  const exactStep = Math.max(maxValue / MAX_INTERVAL_COUNT, minStep);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const step = magnitude * (STEP_MULTIPLIERS.find((value) => value * magnitude >= exactStep) ?? 10);
  const intervalCount = Math.max(Math.ceil(maxValue / step), 1);
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}
