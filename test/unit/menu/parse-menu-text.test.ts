import fc from 'fast-check';

import { parseMenuText } from '@/core/menu/parse-menu-text';
import { readMenuFixture } from '@/test/support/menu-factories';

const listPairs = (text) => parseMenuText(text).items.map((item) => [item.categoryName, item.name]);
const listErrors = (text) => parseMenuText(text).errors.map((error) => [error.lineNumber, error.code]);

test.each([
  ['Idli 40', 'Idli', 4000],
  ['2. Masala Dosa - Rs. 80/-', 'Masala Dosa', 8000],
  ['Chicken 65 ₹180', 'Chicken 65', 18000],
  ['Chicken 65 180', 'Chicken 65', 18000],
  ['Chicken 65 - 180', 'Chicken 65', 18000],
  ['Chicken 65 Biryani 220', 'Chicken 65 Biryani', 22000],
  ['Chicken - 65', 'Chicken', 6500],
  ['Dosa 65', 'Dosa', 6500],
  ['பொங்கல் 60', 'பொங்கல்', 6000],
  ['வடை - ரூ.15', 'வடை', 1500],
  ['समोसा २० रुपये', 'समोसा', 2000],
  ['Tea.......12.50', 'Tea', 1250],
  ['Tea\t10', 'Tea', 1000],
  ['Tea,10', 'Tea', 1000],
  ['Tea Rs10', 'Tea', 1000],
  ['Tea 10rs', 'Tea', 1000],
  ['Tea @ 10 only', 'Tea', 1000],
  ['Tea (₹10)', 'Tea', 1000],
  ['₹10 Tea', 'Tea', 1000],
  ['☕ *Tea* - _10_', 'Tea', 1000],
  ['𝐓𝐞𝐚 𝟏𝟎', 'Tea', 1000],
  ['1️⃣ Tea 10', 'Tea', 1000],
  ['- Tea: 10', 'Tea', 1000],
  ['12) Tea 10', 'Tea', 1000],
  ['[10/01, 3:04 pm] Owner: Tea 10', 'Tea', 1000],
  ['Party Pack ₹1,250.50', 'Party Pack', 125050],
  ['Idli (2) 40', 'Idli (2)', 4000],
  ['Idli 2 pcs 40', 'Idli 2 pcs', 4000],
  ['Idli 40 (2 pcs)', 'Idli (2 pcs)', 4000],
  ['Halwa 400/kg', 'Halwa (kg)', 40000],
  ['Cake 1/2 kg 300', 'Cake 1/2 kg', 30000],
  ['Coke 500ml 40', 'Coke 500ml', 4000],
  ['Water 1 L 20', 'Water 1 L', 2000],
  ['7 Up 40', '7 Up', 4000],
  ['Combo 2 - 150', 'Combo 2', 15000],
  ['Combo 1 150', 'Combo 1', 15000],
  ['Combo 12 - 150', 'Combo 12', 15000],
  ['Meal No. 2 180', 'Meal No. 2', 18000],
  ['Combo 99', 'Combo', 9900],
  ['Meals 90', 'Meals', 9000],
  ['Water Pack 10', 'Water Pack', 1000],
  ['Oatmeal 15', 'Oatmeal', 1500],
  ['Toffee 1', 'Toffee', 100],
  ['Toffee ₹1', 'Toffee', 100],
  ['Carry Bag - 2', 'Carry Bag', 200],
  ['Appalam Rs 3', 'Appalam', 300],
  ['Appalam 3/-', 'Appalam', 300],
  ['Appalam 2.50', 'Appalam', 250],
  ['Appalam 5', 'Appalam', 500],
  ['Burgers 90', 'Burgers', 9000],
  ['Egg Half Boil 20', 'Egg Half Boil', 2000],
])('reads %j as one item', (line, name, pricePaise) => {
  expect(parseMenuText(line)).toMatchObject({
    items: [{ categoryName: null, name, pricePaise, variations: [] }],
    errors: [],
  });
});

test.each([
  ['Biryani Half 120 Full 200', 'Biryani', { Half: 12000, Full: 20000 }],
  ['Biryani - Half: Rs.120/-, Full: Rs.200/-', 'Biryani', { Half: 12000, Full: 20000 }],
  ['Biryani (Half 120 / Full 200)', 'Biryani', { Half: 12000, Full: 20000 }],
  ['Biryani (Half) 120 (Full) 200', 'Biryani', { Half: 12000, Full: 20000 }],
  ['Biryani Half/Full 120/200', 'Biryani', { Half: 12000, Full: 20000 }],
  ['Biryani\nHalf 120\nFull 200', 'Biryani', { Half: 12000, Full: 20000 }],
  ['Chicken 65 Half 120 Full 200', 'Chicken 65', { Half: 12000, Full: 20000 }],
  ['பிரியாணி அரை 120 முழு 200', 'பிரியாணி', { அரை: 12000, முழு: 20000 }],
  ['Combo 1\nHalf 120\nFull 200', 'Combo 1', { Half: 12000, Full: 20000 }],
  ['Pizza S 99 M 149 L 199', 'Pizza', { S: 9900, M: 14900, L: 19900 }],
  ['Cake 500g 300 1kg 550', 'Cake', { '500g': 30000, '1kg': 55000 }],
  ['Biscuit: Small Pack 10, Big Pack 20', 'Biscuit', { 'Small Pack': 1000, 'Big Pack': 2000 }],
  ['Dosa: Plain 40, Ghee 60', 'Dosa', { Plain: 4000, Ghee: 6000 }],
  ['Rice (Half/Full)\nBiryani 120/200', 'Biryani', { Half: 12000, Full: 20000 }],
])('reads %j as variations', (text, name, prices) => {
  const variations = Object.entries(prices).map(([label, pricePaise]) => ({ label, pricePaise }));

  expect(parseMenuText(text)).toMatchObject({ items: [{ name, pricePaise: null, variations }], errors: [] });
});

test.each([
  ['Biryani 120/200', 'severalPrices'],
  ['Biryani 120 - 200', 'severalPrices'],
  ['Tea 5 - 10', 'severalPrices'],
  ['Idli 40, Vada 30', 'severalPrices'],
  ['Water Pack 10, Soda 20', 'severalPrices'],
  ['Mini Meal 15, Soda 20', 'severalPrices'],
  ['Tea 12,50', 'invalidPrice'],
  ['Tea 10.555', 'invalidPrice'],
  ['Call 9876543210', 'invalidPrice'],
  ['Madurai 625001', 'invalidPrice'],
  ['Idli 40 with chutney', 'textAfterPrice'],
  ['₹40', 'missingName'],
  ['Half 120', 'missingName'],
  ['Half 120 Full 200', 'missingName'],
  ['Thank you', 'missingPrice'],
  ['Biryani Half 120 Half 200', 'duplicateVariation'],
  [`${'a'.repeat(81)} 40`, 'nameTooLong'],
])('reports %j instead of guessing', (line, code) => {
  expect(parseMenuText(line)).toMatchObject({ items: [], errors: [{ lineNumber: 1, code, text: line }] });
});

test.each([
  'Chicken 65',
  'Chicken 65.',
  'Cauliflower 65',
  'Combo 1',
  'Combo-1',
  'Combo 12',
  'Combo (7)',
  'Meal 2',
  'Family Pack 5',
  'Special #6',
  'காம்போ 5',
  'थाली २',
  'Maharaja Feast 3',
  'Idli (2)',
  'Sample Bhavan Menu 2026',
])('reports that the last number of %j may belong to the name', (line) => {
  expect(parseMenuText(line)).toMatchObject({ items: [], errors: [{ code: 'ambiguousPrice' }] });
});

test('reads a numbered name with a final colon as a heading', () => {
  expect(listPairs('Combo 1:\nIdli 40')).toEqual([['Combo 1', 'Idli']]);
});

test.each([
  'Tiffin\nIdli 40\nDrinks\nTea 10',
  '*Tiffin*\r\nIdli 40\r\n\r\n*Drinks*\r\nTea 10',
  '--- Tiffin ---\nIdli 40\n=====\nDrinks:\n\nTea 10',
  '1. Tiffin\nIdli 40\n2. Drinks\nTea 10',
])('reads the headings of %j as categories', (text) => {
  expect(listPairs(text)).toEqual([
    ['Tiffin', 'Idli'],
    ['Drinks', 'Tea'],
  ]);
});

test('reads a dish name as the heading of its varieties', () => {
  expect(listPairs('Idli 40\nDosa\nPlain Dosa 50')[1]).toEqual(['Dosa', 'Plain Dosa']);
});

test.each([
  'Tiffin\nIdli 40\nVada\nPongal 60',
  'Tiffin\nIdli 40\nHouse Dosa\nPongal 60',
  'Tiffin\nIdli 40\nLobster - market price\nPongal 60',
  'Tiffin\n1. Idli 40\n2. House Plate\n3. Pongal 60',
  'Tiffin\nIdli 40\nHouse Plate -\nPongal 60',
  'Tiffin\nIdli 40\nHouse Plate\nPongal 60\n\nDrinks\nTea 10',
])('does not take the item without a price in %j for a heading', (text) => {
  expect(listErrors(text)).toEqual([[3, 'missingPrice']]);
  expect(listPairs(text)[1]).toEqual(['Tiffin', 'Pongal']);
});

test('reports a title above the first heading', () => {
  expect(listErrors('*Sample Bhavan*\n\nTiffin\nIdli 40')).toEqual([[1, 'missingPrice']]);
});

test('removes consecutive numbering that has no punctuation', () => {
  expect(listPairs('1 Idli 40\n2 Vada 20').map(([, name]) => name)).toEqual(['Idli', 'Vada']);
});

test('reports an item that its category already lists', () => {
  expect(listErrors('Tiffin\nIdli 40\nidli 45\n\nDinner\nIdli 50')).toEqual([[3, 'duplicateItem']]);
});

test('reads a 150-line price list without errors', () => {
  const { items, errors, headingLineNumbers } = parseMenuText(readMenuFixture('price-list.txt'));

  expect([items.length, headingLineNumbers.length, errors]).toEqual([129, 11, []]);
});

describe('for any text', () => {
  const fragment = fc.constantFrom(
    ...'Idli|Chicken|65|40|1,250.50|Half|Full|₹|Rs.|/-|-|:|*|(|)|/|2.|kg|Tiffin|பொங்கல்|🍛|\n|\n|\n|\r\n'.split(
      '|',
    ),
  );
  const menuText = fc
    .array(
      fc.tuple(
        fc.oneof({ arbitrary: fragment, weight: 9 }, fc.string({ unit: 'binary' })),
        fc.constantFrom('', ' '),
      ),
      { maxLength: 60, size: 'max' },
    )
    .map((parts) => parts.flat().join(''));
  const options = { seed: 7, numRuns: 1000 };

  test('accounts for each non-blank line exactly once', () => {
    fc.assert(
      fc.property(menuText, (text) => {
        const { errors, itemLineNumbers, headingLineNumbers, ruleLineNumbers } = parseMenuText(text);

        const actual = [
          ...errors.map((error) => error.lineNumber),
          ...itemLineNumbers,
          ...headingLineNumbers,
          ...ruleLineNumbers,
        ];
        const expected = text
          .split(/\r\n|[\n\r\u2028\u2029]/)
          .flatMap((line, index) => (line.trim() ? [index + 1] : []));
        expect(actual.sort((first, second) => first - second)).toEqual(expected);
      }),
      options,
    );
  });

  test('gives each item a name, and either a price or labelled variations', () => {
    fc.assert(
      fc.property(menuText, (text) => {
        for (const { categoryName, name, pricePaise, variations } of parseMenuText(text).items) {
          const prices =
            variations.length > 0 ? variations.map((variation) => variation.pricePaise) : [pricePaise];
          expect([categoryName, name, ...variations.map(({ label }) => label)]).not.toContain('');
          expect(pricePaise === null).toBe(variations.length > 0);
          expect(prices.every(Number.isSafeInteger)).toBe(true);
        }
      }),
      options,
    );
  });
});
