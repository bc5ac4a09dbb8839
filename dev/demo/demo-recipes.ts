import type { StockUnit } from '@/core/inventory/inventory-tables';

/** `cost` is in rupees per unit. `purchaseQuantity` is bought whenever stock falls to half of it. */
export const DEMO_STOCK = {
  Rice: { unit: 'kg', cost: 52, purchaseQuantity: 25, lowLevel: 5 },
  'Basmati rice': { unit: 'kg', cost: 110, purchaseQuantity: 10, lowLevel: 2 },
  'Urad dal': { unit: 'kg', cost: 135, purchaseQuantity: 10, lowLevel: 2 },
  'Toor dal': { unit: 'kg', cost: 150, purchaseQuantity: 10, lowLevel: 2 },
  'Wheat flour': { unit: 'kg', cost: 46, purchaseQuantity: 10, lowLevel: 2 },
  Rava: { unit: 'kg', cost: 48, purchaseQuantity: 5, lowLevel: 1 },
  Potato: { unit: 'kg', cost: 34, purchaseQuantity: 10, lowLevel: 2 },
  Onion: { unit: 'kg', cost: 42, purchaseQuantity: 10, lowLevel: 2 },
  Vegetables: { unit: 'kg', cost: 60, purchaseQuantity: 10, lowLevel: null },
  Coconut: { unit: 'pc', cost: 28, purchaseQuantity: 40, lowLevel: 6 },
  Paneer: { unit: 'kg', cost: 380, purchaseQuantity: 4, lowLevel: null },
  Milk: { unit: 'l', cost: 56, purchaseQuantity: 12, lowLevel: 2 },
  Ghee: { unit: 'l', cost: 620, purchaseQuantity: 5, lowLevel: 1 },
  Oil: { unit: 'l', cost: 145, purchaseQuantity: 15, lowLevel: 3 },
  Sugar: { unit: 'kg', cost: 44, purchaseQuantity: 10, lowLevel: 2 },
  'Coffee powder': { unit: 'kg', cost: 680, purchaseQuantity: 2, lowLevel: 0.5 },
  'Tea powder': { unit: 'kg', cost: 440, purchaseQuantity: 1, lowLevel: null },
} satisfies Record<
  string,
  { unit: StockUnit; cost: number; purchaseQuantity: number; lowLevel: number | null }
>;

export type DemoStockName = keyof typeof DEMO_STOCK;

/** Thousandths of each unit in one serving, by "Item" or "Item/Variation". */
export const DEMO_RECIPES: Record<string, Partial<Record<DemoStockName, number>>> = {
  Idli: { Rice: 60, 'Urad dal': 20, 'Toor dal': 15, Coconut: 100 },
  'Medu Vada': { 'Urad dal': 30, Oil: 15, Coconut: 50 },
  Pongal: { Rice: 80, 'Toor dal': 25, Ghee: 15, Coconut: 100 },
  'Poori Masala': { 'Wheat flour': 90, Potato: 120, Onion: 40, Oil: 45 },
  'Sambar Vada': { 'Urad dal': 30, 'Toor dal': 30, Oil: 15 },
  'Masala Dosa': { Rice: 80, 'Urad dal': 25, Potato: 120, Onion: 50, Oil: 20, Coconut: 150 },
  'Plain Dosa': { Rice: 80, 'Urad dal': 25, Oil: 15, Coconut: 150 },
  'Ghee Roast': { Rice: 90, 'Urad dal': 25, Ghee: 30, Coconut: 150 },
  'Rava Dosa': { Rava: 90, Onion: 40, Oil: 25, Coconut: 150 },
  Meals: { Rice: 220, 'Toor dal': 60, Vegetables: 300, Oil: 30, Milk: 120, Coconut: 200 },
  'Mini Meals': { Rice: 160, 'Toor dal': 40, Vegetables: 180, Oil: 20, Milk: 80 },
  'Curd Rice': { Rice: 110, Milk: 180 },
  'Veg Biryani': { 'Basmati rice': 200, Vegetables: 180, Onion: 80, Ghee: 20 },
  'Veg Biryani/Half': { 'Basmati rice': 110, Vegetables: 100, Onion: 45, Ghee: 12 },
  Parotta: { 'Wheat flour': 130, Oil: 35, Vegetables: 80 },
  Chapati: { 'Wheat flour': 100, Oil: 10, Vegetables: 100 },
  'Paneer Butter Masala/Half': { Paneer: 110, Onion: 60, Milk: 50, Ghee: 15 },
  'Paneer Butter Masala/Full': { Paneer: 200, Onion: 110, Milk: 90, Ghee: 25 },
  Samosa: { 'Wheat flour': 25, Potato: 50, Oil: 18 },
  Bajji: { Vegetables: 80, Oil: 35 },
  Kesari: { Rava: 40, Sugar: 50, Ghee: 15 },
  'Filter Coffee': { Milk: 110, 'Coffee powder': 8, Sugar: 12 },
  Tea: { Milk: 90, 'Tea powder': 4, Sugar: 12 },
  'Masala Tea': { Milk: 100, 'Tea powder': 5, Sugar: 12 },
};
