export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** `value × numerator / denominator`, rounded half up. All three are non-negative integers. */
export function multiplyByRatio(value: number, numerator: number, denominator: number): number {
  // The product can exceed Number.MAX_SAFE_INTEGER.
  return Number((2n * BigInt(value) * BigInt(numerator) + BigInt(denominator)) / (2n * BigInt(denominator)));
}

/** Splits `total` in proportion to `weights` by largest remainder. Ties go to the lower index. */
export function allocateProportionally(total: number, weights: readonly number[]): number[] {
  if (total === 0) return weights.map(() => 0);

  const weightSum = BigInt(sumBy(weights, (weight) => weight));
  const shares = weights.map((weight, index) => {
    const product = BigInt(total) * BigInt(weight);
    return { index, value: Number(product / weightSum), remainder: Number(product % weightSum) };
  });
  const unallocated = total - sumBy(shares, (share) => share.value);
  const sharesByRemainder = [...shares].sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const share of sharesByRemainder.slice(0, unallocated)) share.value += 1;
  return shares.map((share) => share.value);
}
