const MAX_INTERVAL_COUNT = 3;
const MIN_STEP_PAISE = 10_00;
const STEP_MULTIPLIERS = [1, 2, 2.5, 5, 10];

const COMPACT_UNITS = [
  { rupees: 1_00_00_000, suffix: 'Cr' },
  { rupees: 1_00_000, suffix: 'L' },
  { rupees: 1000, suffix: 'K' },
];

/** Evenly spaced round amounts from 0 to the first that is at least `maxPaise`. */
export function listAxisTicks(maxPaise: number): number[] {
  const minStepPaise = Math.max(maxPaise / MAX_INTERVAL_COUNT, MIN_STEP_PAISE);
  const magnitude = 10 ** Math.floor(Math.log10(minStepPaise));
  const stepPaise = Math.min(
    ...STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude).filter((step) => step >= minStepPaise),
  );
  const intervalCount = Math.max(1, Math.ceil(maxPaise / stepPaise));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * stepPaise);
}

/** "₹500", "₹2.5K", "₹3L" or "₹1Cr" */
export function formatCompactRupees(paise: number): string {
  const rupees = paise / 100;
  const unit = COMPACT_UNITS.find((candidate) => rupees >= candidate.rupees);
  return unit ? `₹${Number((rupees / unit.rupees).toFixed(2))}${unit.suffix}` : `₹${rupees}`;
}
