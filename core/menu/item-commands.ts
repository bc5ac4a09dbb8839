import type { AccountContext } from '@/core/database/account-context';
import { deleteRecord, getRecord, putRecord } from '@/core/database/records';
import type { LocalizedName } from '@/core/locale/language';
import { MEAL_TIMES, type MealTime } from '@/core/meal-times/meal-time-tables';
import { getOutlet } from '@/core/outlet/outlet';

import { restoreCategory } from './category-commands';
import { logPriceChanges } from './log-price-changes';
import { findMenuItem, getNextItemSortOrder } from './menu-queries';
import { type MenuItem, menuItems, type Variation } from './menu-tables';
import { getNameKey } from './name-key';

export interface VariationInput {
  /** When omitted, the variation takes the id of the item's existing variation of the same name. */
  id?: string;
  names: LocalizedName;
  pricePaise: number;
}

/** An omitted optional field keeps its stored value, or takes its default in a new item. */
export interface MenuItemInput {
  /** Omitted for a new item. */
  id?: string;
  categoryId: string;
  names: LocalizedName;
  /** Null exactly when there are variations. */
  pricePaise: number | null;
  variations?: VariationInput[];
  gstRate?: number;
  hsnCode?: string | null;
  mealTimes?: MealTime[];
  isInStock?: boolean;
}

/** Open orders and recipes refer to a variation by id, so an edit must keep it. */
function assignVariationIds(
  { services }: AccountContext,
  inputs: VariationInput[],
  previousVariations: Variation[],
): Variation[] {
  const unclaimedVariations = previousVariations.filter(({ id }) => !inputs.some((input) => input.id === id));
  return inputs.map(({ id, names, pricePaise }) => ({
    id:
      id ??
      unclaimedVariations.find((variation) => getNameKey(variation.names.en) === getNameKey(names.en))?.id ??
      services.cryptography.createUuid(),
    names,
    pricePaise,
  }));
}

function buildMenuItem(context: AccountContext, input: MenuItemInput, previous?: MenuItem): MenuItem {
  const { database, services } = context;
  const previousVariations = previous?.variations ?? [];
  const variations = assignVariationIds(context, input.variations ?? previousVariations, previousVariations);
  if ((input.pricePaise === null) === (variations.length === 0)) {
    throw new Error(
      `pricePaise must be null exactly when there are variations, got ${input.pricePaise} with ${variations.length}`,
    );
  }
  return {
    id: input.id ?? services.cryptography.createUuid(),
    categoryId: input.categoryId,
    names: input.names,
    pricePaise: input.pricePaise,
    variations,
    gstRate: input.gstRate ?? previous?.gstRate ?? getOutlet(database).defaultGstRate,
    hsnCode: input.hsnCode === undefined ? (previous?.hsnCode ?? null) : input.hsnCode,
    mealTimes: input.mealTimes ?? previous?.mealTimes ?? [...MEAL_TIMES],
    isInStock: input.isInStock ?? previous?.isInStock ?? true,
    isArchived: previous?.isArchived ?? false,
    sortOrder:
      previous?.categoryId === input.categoryId
        ? previous.sortOrder
        : getNextItemSortOrder(database, input.categoryId),
  };
}

/** Creates an item at the end of its category, or edits one. Returns its id. */
export function saveMenuItem(context: AccountContext, input: MenuItemInput): string {
  return context.database.runTransaction(() => {
    const previous = input.id === undefined ? undefined : findMenuItem(context.database, input.id);
    const item = buildMenuItem(context, input, previous);
    putRecord(context, menuItems, item);
    if (previous) logPriceChanges(context, previous, item);
    return item.id;
  });
}

function updateMenuItem(context: AccountContext, itemId: string, fields: Partial<MenuItem>): MenuItem {
  const item = { ...getRecord(context.database, menuItems, itemId), ...fields };
  putRecord(context, menuItems, item);
  return item;
}

export function setMenuItemInStock(context: AccountContext, itemId: string, isInStock: boolean): void {
  updateMenuItem(context, itemId, { isInStock });
}

export function archiveMenuItem(context: AccountContext, itemId: string): void {
  updateMenuItem(context, itemId, { isArchived: true });
}

/** Also restores the item's category, which would otherwise keep the item hidden. */
export function restoreMenuItem(context: AccountContext, itemId: string): void {
  context.database.runTransaction(() => {
    restoreCategory(context, updateMenuItem(context, itemId, { isArchived: false }).categoryId);
  });
}

export function deleteMenuItem(context: AccountContext, itemId: string): void {
  deleteRecord(context, menuItems, itemId);
}
