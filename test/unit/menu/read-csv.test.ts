import { readMenuFile } from '@/core/menu/import/read-menu-file';
import { createPickedFile, readMenuFixture } from '@/test/support/menu-factories';

const readCsv = (content) => readMenuFile(createPickedFile('menu.csv', content));
const IDLI_AND_TEA = [
  { categoryName: null, name: 'Idli', pricePaise: 4000, variations: [] },
  { categoryName: null, name: 'Tea', pricePaise: 125050, variations: [] },
];

test('reads every column', async () => {
  const { items } = await readCsv(readMenuFixture('menu.csv'));

  expect(items).toMatchObject([
    {
      categoryName: 'Tiffin',
      name: 'Idli',
      tamilName: 'இட்லி',
      hindiName: 'इडली',
      mealTimes: ['tiffin', 'dinner'],
    },
    { pricePaise: 8050, isInStock: false },
    {
      pricePaise: null,
      variations: [
        { label: 'Half', pricePaise: 12000 },
        { label: 'Full', pricePaise: 20000 },
      ],
    },
    { name: 'Party Pack' },
    { gstRate: 18, hsnCode: '2201' },
  ]);
});

test.each([
  ['semicolons', 'Item;Price\nIdli;40\nTea;1,250.50'],
  ['tabs', 'Item\tPrice\nIdli\t40\nTea\t1250.5'],
  ['a byte-order mark', '\ufeffItem,Price\nIdli,40\nTea,1250.50'],
  ['mixed line endings', 'Item,Price\r\nIdli,40\nTea,1250.50\r'],
  ['a title', 'Sample Bhavan, Madurai\n\nItem;Price\nIdli;40\nTea;1250.50'],
  ['blank rows', 'Item,Price\n,\nIdli,40\n\n\nTea,1250.50\n,\n'],
  ['other headings', 'S.No, ITEM NAME ,Rate (Rs.)\n1,Idli,40\n2,Tea,1250.50'],
  ['currency signs', 'item,price\nIdli,₹ 40\nTea,"Rs. 1,250.50/-"'],
  ['control characters and full-width text', 'Item,Price\nIdli\u0000,４０\nＴｅａ,1250.50'],
  ['a repeated header', 'Item,Price\nIdli,40\nItem,Price\nTea,1250.50'],
])('reads a file with %s like a clean one', async (_description, text) => {
  expect(await readCsv(text)).toEqual({ items: IDLI_AND_TEA, errors: [] });
});

test('fills blank category and item cells from the rows above', async () => {
  const { items } = await readCsv('Category,Item,Size,Price\nRice,,,\n,Biryani,Half,120\n,,Full,200');

  expect(items).toMatchObject([
    { categoryName: 'Rice', name: 'Biryani', variations: [{ label: 'Half' }, { label: 'Full' }] },
  ]);
});

test.each(['2201.0', '"2,201"'])('reads the HSN cell %s', async (cell) => {
  expect((await readCsv(`Item,Price,HSN\nWater,20,${cell}`)).items).toMatchObject([{ hsnCode: '2201' }]);
});

test('reads a category with a final full stop as the same category', async () => {
  const { items } = await readCsv('Category,Item,Size,Price\nRice,Biryani,Half,120\nrice.,Biryani,Full,200');

  expect(items).toMatchObject([{ categoryName: 'Rice', variations: [{ label: 'Half' }, { label: 'Full' }] }]);
});

test('reads Half and Full columns as variations', async () => {
  const { items } = await readCsv('Item,Half,Full\nBiryani,120,200\nKuska,-,90');

  expect(items.map(({ variations }) => variations)).toEqual([
    [
      { label: 'Half', pricePaise: 12000 },
      { label: 'Full', pricePaise: 20000 },
    ],
    [{ label: 'Full', pricePaise: 9000 }],
  ]);
});

test.each([
  ['Item,Price\nIdli,', 'missingPrice'],
  ['Item,Price\nTotal,40', 'totalRow'],
  ['Item,Price\n,40', 'missingName'],
  ['Item,Price\nIdli,-40', 'invalidPrice'],
  ['Item;Price\nIdli;12,50', 'invalidPrice'],
  ['Item,Price\nCake,1,250', 'extraCells'],
  ['Item,Price,GST\nIdli,40,7', 'invalidGstRate'],
  ['Item,Price,HSN\nTea,40,902', 'invalidHsnCode'],
  ['Item,Price,Meal times\nIdli,40,brunch', 'invalidMealTimes'],
  ['Item,Price,In stock\nIdli,40,maybe', 'invalidStock'],
])('reports the row of %j as %s', async (text, code) => {
  expect(await readCsv(text)).toMatchObject({ items: [], errors: [{ lineNumber: 2, code }] });
});

test.each([
  ['Idli,,40,5\n\nidli,,45,5', 'duplicateItem'],
  ['Tea,Small,10,5\n\nTea,small,15,5', 'duplicateVariation'],
  ['Tea,Small,10,5\n\nTea,Large,15,18', 'conflictingDetails'],
])('reports the later row of %j as %s', async (rows, code) => {
  expect((await readCsv(`Item,Variation,Price,GST\n${rows}`)).errors).toMatchObject([
    { lineNumber: 4, code },
  ]);
});

test.each([
  ['missingHeader', 'Idli,40\nTea,10'],
  ['missingHeader', ''],
  ['notUtf8', Buffer.from('Item,Price\nCafé,40', 'latin1')],
  ['tooManyLines', `Item,Price\n${'Idli,40\n'.repeat(10_000)}`],
])('refuses a file as %s (%#)', async (code, content) => {
  await expect(readCsv(content)).rejects.toMatchObject({ code });
});

test('refuses a stray quote with its row number', async () => {
  await expect(readCsv('Item,Price\nIdli,40\n"Tea,10\nVada,20')).rejects.toMatchObject({
    code: 'unbalancedQuotes',
    lineNumber: 3,
  });
});

test('refuses a file over 5 MB without reading it', async () => {
  const file = { name: 'menu.csv', sizeBytes: 5 * 1024 * 1024 + 1, readBytes: jest.fn() };

  await expect(readMenuFile(file)).rejects.toMatchObject({ code: 'fileTooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});
