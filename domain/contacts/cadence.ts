const usualCadences = [7, 14, 30, 60, 90, 180] as const;

/** One or two exchanges show no rhythm, and should not soon lead to an alert. */
const FEWEST_DAYS = 3;
const WITHOUT_RHYTHM = 180;

/** The shortest usual cadence that covers three in four of the gaps between days in touch. */
export function learnCadence(dayNumbers: readonly number[]): number {
  const days = [...new Set(dayNumbers)].sort((a, b) => a - b);
  if (days.length < FEWEST_DAYS) return WITHOUT_RHYTHM;
  const gaps = days.slice(1).map((day, index) => day - (days[index] ?? day));
  const span = gaps.reduce((sum, gap) => sum + gap);
  // A single thread, however lively, is one exchange.
  if (span < 14) return WITHOUT_RHYTHM;
  const typical = gaps.sort((a, b) => a - b)[Math.floor(gaps.length * 0.75)] ?? span;
  const needed = Math.max(typical, span / gaps.length);
  return usualCadences.find((cadence) => cadence >= needed) ?? WITHOUT_RHYTHM;
}
