import { formatRupees } from '@/core/money/format-money';

interface PricedItem {
  pricePaise: number | null;
  variations: { pricePaise: number }[];
}

export function listItemPrices({ pricePaise, variations }: PricedItem): number[] {
  return pricePaise === null ? variations.map((variation) => variation.pricePaise) : [pricePaise];
}

/** "₹40", or "₹120–₹200" when the variations differ in price. */
export function formatItemPrice(item: PricedItem): string {
  const prices = listItemPrices(item);
  const [lowest, highest] = [Math.min(...prices), Math.max(...prices)];
  return lowest === highest ? formatRupees(lowest) : `${formatRupees(lowest)}–${formatRupees(highest)}`;
}
