import type { AccountContext } from '@/core/database/account-context';
import { MEAL_TIMES, type MealTime } from '@/core/meal-times/meal-time-tables';
import { saveCategory } from '@/core/menu/category-commands';
import { translateName } from '@/core/menu/dictionary/translate-name';
import { saveMenuItem } from '@/core/menu/item-commands';

interface DemoCategory {
  name: string;
  mealTimes: readonly MealTime[];
  /** Prices in rupees, most popular dish first. An object holds the price of each variation. */
  prices: Record<string, number | Record<string, number>>;
}

const DEMO_MENU: DemoCategory[] = [
  {
    name: 'Tiffin',
    mealTimes: MEAL_TIMES,
    prices: {
      Idli: 40,
      'Medu Vada': 20,
      Pongal: 60,
      'Poori Masala': 60,
      'Sambar Vada': 35,
      'Mini Idli': 65,
      Idiyappam: 55,
      Upma: 45,
      'Curd Vada': 40,
    },
  },
  {
    name: 'Dosa',
    mealTimes: ['tiffin', 'dinner'],
    prices: {
      'Masala Dosa': 80,
      'Plain Dosa': 55,
      'Ghee Roast': 95,
      'Rava Dosa': 75,
      'Onion Uttapam': 80,
      'Podi Dosa': 75,
      'Mysore Masala Dosa': 100,
      'Paper Roast': 110,
      'Set Dosa': 65,
    },
  },
  {
    name: 'Meals',
    mealTimes: ['lunch'],
    prices: {
      Meals: 140,
      'Mini Meals': 100,
      'Curd Rice': 55,
      'Sambar Rice': 65,
      'Lemon Rice': 55,
      'Tomato Rice': 55,
      'Tamarind Rice': 60,
    },
  },
  {
    name: 'Biryani',
    mealTimes: ['lunch', 'dinner'],
    prices: {
      'Veg Biryani': { Half: 90, Full: 150 },
      'Mushroom Biryani': { Half: 110, Full: 180 },
      'Paneer Biryani': { Half: 120, Full: 200 },
      'Veg Fried Rice': { Half: 80, Full: 130 },
      'Ghee Rice': 120,
      'Jeera Rice': 110,
    },
  },
  {
    name: 'Breads',
    mealTimes: ['lunch', 'dinner'],
    prices: {
      Parotta: 50,
      Chapati: 50,
      'Butter Naan': 55,
      'Chilli Parotta': 110,
      'Tandoori Roti': 35,
      'Chole Bhature': 110,
    },
  },
  {
    name: 'Curries',
    mealTimes: ['lunch', 'dinner'],
    prices: {
      'Paneer Butter Masala': { Half: 120, Full: 200 },
      'Gobi Manchurian': 140,
      'Dal Fry': 120,
      'Chana Masala': 130,
      'Mushroom Masala': 170,
      'Veg Kurma': 100,
    },
  },
  {
    name: 'Snacks',
    mealTimes: MEAL_TIMES,
    prices: { Samosa: 15, Bajji: 30, Bonda: 30, 'Masala Vada': 15, 'Onion Pakoda': 40 },
  },
  {
    name: 'Sweets',
    mealTimes: MEAL_TIMES,
    prices: { Kesari: 40, 'Gulab Jamun': 45, Payasam: 50, 'Mysore Pak': 35 },
  },
  {
    name: 'Drinks',
    mealTimes: MEAL_TIMES,
    prices: {
      'Filter Coffee': 30,
      Tea: 20,
      'Masala Tea': 25,
      'Badam Milk': 45,
      'Rose Milk': 50,
      Lassi: 60,
      'Lime Juice': 35,
      Buttermilk: 25,
    },
  },
];

export function seedDemoMenu(context: AccountContext): void {
  for (const { name: categoryName, mealTimes, prices } of DEMO_MENU) {
    const categoryId = saveCategory(context, { names: translateName(categoryName) });
    for (const [name, price] of Object.entries(prices)) {
      const variationPrices = typeof price === 'number' ? [] : Object.entries(price);
      saveMenuItem(context, {
        categoryId,
        names: translateName(name),
        mealTimes: [...mealTimes],
        pricePaise: typeof price === 'number' ? price * 100 : null,
        variations: variationPrices.map(([label, rupees]) => ({
          names: translateName(label),
          pricePaise: rupees * 100,
        })),
      });
    }
  }
}
