import { logActivity } from '@/core/activity/log-activity';
import type { AccountContext } from '@/core/database/account-context';
import { getLineNames } from '@/core/orders/line-name';

import { listItemPrices } from './item-price';
import type { MenuItem } from './menu-tables';

/** A price with no predecessor, such as a new variation's, is compared with the item's lowest previous price. */
export function logPriceChanges(context: AccountContext, previous: MenuItem, item: MenuItem): void {
  const previousPrices = listItemPrices(previous);
  const prices =
    item.pricePaise === null ? item.variations : [{ id: null, names: null, pricePaise: item.pricePaise }];

  for (const { id, names: variationNames, pricePaise } of prices) {
    const predecessor = previous.variations.find((variation) => variation.id === id);
    if (!predecessor && previousPrices.includes(pricePaise)) continue;
    const previousPricePaise = predecessor?.pricePaise ?? Math.min(...previousPrices);
    if (previousPricePaise === pricePaise) continue;

    const names = getLineNames({ names: item.names, variationNames });
    logActivity(context, { kind: 'priceChange', names, previousPricePaise, pricePaise });
  }
}
