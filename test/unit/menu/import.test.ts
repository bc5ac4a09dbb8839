import ExcelJS from 'exceljs';
import fc from 'fast-check';

import { GST_RATES } from '@/core/billing/gst-rates';
import { deleteRecord } from '@/core/database/records';
import { MEAL_TIMES } from '@/core/meal-times/meal-time-tables';
import { archiveCategory, saveCategory } from '@/core/menu/category-commands';
import { importMenu } from '@/core/menu/import/import-menu';
import { planMenuImport } from '@/core/menu/import/plan-import';
import { readMenuFile } from '@/core/menu/import/read-menu-file';
import { archiveMenuItem, saveMenuItem } from '@/core/menu/item-commands';
import { listActiveMenu, listMenuItems } from '@/core/menu/menu-queries';
import { categories } from '@/core/menu/menu-tables';
import { getNameKey } from '@/core/menu/name-key';
import { parseMenuText } from '@/core/menu/parse-menu-text';
import { exportMenuWorkbook } from '@/core/menu/spreadsheet/export-menu';
import {
  createMenuContext,
  createPickedFile,
  importMenuText,
  readMenuFixture,
} from '@/test/support/menu-factories';

const readExport = async ({ database }) =>
  readMenuFile(createPickedFile('menu.xlsx', await exportMenuWorkbook(database)));
const listPrices = ({ items }) => items.map(({ names, pricePaise }) => [names.en, pricePaise]);

test('fills in Tamil and Hindi names for every item and category of the sample list', () => {
  const { categories, items } = importMenuText(createMenuContext(), readMenuFixture('price-list.txt'));

  const records = [...categories, ...items, ...items.flatMap((item) => item.variations)];
  expect(records.filter(({ names }) => !names.ta || !names.hi)).toEqual([]);
});

test('puts items that have no heading in a category named Other', () => {
  expect(importMenuText(createMenuContext(), 'Idli 40').categories).toMatchObject([
    { names: { en: 'Other' } },
  ]);
});

test('updates an item by name and keeps its id, category and edited names', () => {
  const context = createMenuContext();
  const [idli] = importMenuText(context, 'Tiffin\nIdli 40').items;
  const names = { en: 'Idli', ta: 'மல்லி இட்லி', hi: null };
  saveMenuItem(context, { ...idli, names });

  const menu = importMenuText(context, 'IDLI 45');

  expect(menu.items).toEqual([{ ...idli, names, pricePaise: 4500 }]);
  expect(menu.categories).toHaveLength(1);
});

test('updates a known dish under another spelling, but not a different dish that sounds alike', () => {
  const context = createMenuContext();
  importMenuText(context, 'Idli 40\nOnion Bajji 15');

  expect(listPrices(importMenuText(context, 'Idly 45\nOnion Bhaji 60'))).toEqual([
    ['Idli', 4500],
    ['Onion Bajji', 1500],
    ['Onion Bhaji', 6000],
  ]);
});

test('keeps items of one name in two categories apart', () => {
  const context = createMenuContext();
  importMenuText(context, 'Tiffin\nDosa 50\n\nDinner\nDosa 60');

  expect(listPrices(importMenuText(context, 'Dinner\nDosa 70'))).toEqual([
    ['Dosa', 5000],
    ['Dosa', 7000],
  ]);
});

test('updates variations by label and keeps the ones that are not listed', () => {
  const context = createMenuContext();
  const [half, full] = importMenuText(context, 'Biryani Half 120 Full 200').items[0].variations;

  const { variations } = importMenuText(context, 'Biryani full 220 Family 600').items[0];

  expect(variations).toMatchObject([half, { ...full, pricePaise: 22000 }, { names: { en: 'Family' } }]);
});

test('restores an archived item instead of duplicating it', () => {
  const context = createMenuContext();
  const [idli] = importMenuText(context, 'Tiffin\nIdli 40').items;
  archiveMenuItem(context, idli.id);

  importMenuText(context, 'Tiffin\nIdli 40');

  expect(listMenuItems(context.database)).toEqual([idli]);
});

test('brings back only the listed items of an archived category', () => {
  const context = createMenuContext();
  archiveCategory(context, importMenuText(context, 'Tiffin\nIdli 40\nVada 20').categories[0].id);

  expect(listPrices(importMenuText(context, 'Tiffin\nIdli 40'))).toEqual([['Idli', 4000]]);
});

test('plans without writing', () => {
  const context = createMenuContext();
  const menu = importMenuText(context, 'Tiffin\nIdli 40\nVada 20\nTea 10');

  const plan = planMenuImport(
    context.database,
    parseMenuText('Tiffin\nIdli 45\nVada 20\nDrinks\nTea 10').items,
  );

  expect(plan.map(({ changes }) => changes)).toEqual([['price'], [], ['category']]);
  expect(listActiveMenu(context.database)).toEqual(menu);
});

test('imports nothing when a write fails midway', () => {
  const context = createMenuContext();
  context.services.databaseFiles.failWrite(100);

  expect(() => importMenuText(context, readMenuFixture('price-list.txt'))).toThrow();

  expect(listActiveMenu(context.database)).toEqual({ categories: [], items: [] });
});

test('exports a name that starts with = as text', async () => {
  const context = createMenuContext();
  importMenu(context, [{ categoryName: '@Specials', name: '=SUM(1,2)', pricePaise: 4050, variations: [] }]);

  const workbook = await new ExcelJS.Workbook().xlsx.load(await exportMenuWorkbook(context.database));

  const row = workbook.worksheets[0].getRow(2);
  expect([row.getCell(2).type, row.getCell(2).value, row.getCell(4).value]).toEqual([
    ExcelJS.ValueType.String,
    '=SUM(1,2)',
    40.5,
  ]);
});

test('recreates the menu in another account from its export', async () => {
  const [source, target] = [createMenuContext(), createMenuContext()];
  importMenu(source, (await readMenuFile(createPickedFile('menu.csv', readMenuFixture('menu.csv')))).items);

  importMenu(target, (await readExport(source)).items);

  expect(listActiveMenu(target.database)).toEqual(listActiveMenu(source.database));
});

test('changes nothing when any menu is exported and imported', async () => {
  const name = fc
    .oneof(
      fc.string({ unit: 'grapheme', maxLength: 8 }),
      fc.constantFrom('Idli', 'Item', 'Category', '=1+1', 'a  b', '_x0041_', '&amp;', '007', '-'),
    )
    .map((text) => text.trim())
    .filter(Boolean);
  const names = fc.record({ en: name, ta: fc.option(name), hi: fc.option(name) }, { noNullPrototype: true });
  const pricePaise = fc.integer({ min: 0, max: 9_999_999_99 });
  const uniqueNames = { selector: (record) => getNameKey(record.names.en), maxLength: 3 };
  const item = fc.record({
    names,
    pricePaise,
    variations: fc.uniqueArray(fc.record({ names, pricePaise }), uniqueNames),
    gstRate: fc.constantFrom(...GST_RATES),
    hsnCode: fc.constantFrom(null, '0902', '21069099'),
    mealTimes: fc.subarray([...MEAL_TIMES], { minLength: 1 }),
    isInStock: fc.boolean(),
  });
  const menu = fc.uniqueArray(fc.record({ names, items: fc.uniqueArray(item, uniqueNames) }), uniqueNames);

  await fc.assert(
    fc.asyncProperty(menu, fc.boolean(), async (sections, hasMissingCategory) => {
      const context = createMenuContext();
      sections.forEach((section, index) => {
        const categoryId = saveCategory(context, section);
        for (const fields of section.items) {
          saveMenuItem(context, {
            ...fields,
            categoryId,
            pricePaise: fields.variations.length > 0 ? null : fields.pricePaise,
          });
        }
        if (hasMissingCategory && index === 1) deleteRecord(context, categories, categoryId);
      });
      const commitCount = context.database.getCommitCount();

      const { items, errors } = await readExport(context);
      importMenu(context, items);

      expect(errors).toEqual([]);
      expect(items).toHaveLength(listMenuItems(context.database).length);
      expect(context.database.getCommitCount()).toBe(commitCount);
    }),
    { seed: 11, numRuns: 60 },
  );
});
