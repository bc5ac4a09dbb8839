import { translateName } from '@/core/menu/dictionary/translate-name';
import { createMenuSearchIndex, searchMenu } from '@/core/menu/search-menu';

const NAMES =
  'Masala Dosa,Dosa,Mini Idli,Idli,Parotta,Aloo Paratha,Chicken 65,Chicken Biryani,Panipuri,Soda,Tea,Paneer Butter Masala,Café Latte';
const items = NAMES.split(',').map((name) => ({ names: translateName(name) }));
const index = createMenuSearchIndex(items);
const searchNames = (text) => searchMenu(index, text).map(({ names }) => names.en);

test.each([
  ['idly', 'Idli'],
  ['dosai', 'Dosa'],
  ['thosai', 'Dosa'],
  ['barotta', 'Parotta'],
  ['briyani', 'Chicken Biryani'],
  ['chikcen bir', 'Chicken Biryani'],
  ['DOSA  masala', 'Masala Dosa'],
  ['mas do', 'Masala Dosa'],
  ['masaladosa', 'Masala Dosa'],
  ['pani poori', 'Panipuri'],
  ['masal adosa', 'Masala Dosa'],
  ['tae', 'Tea'],
  ['pbm', 'Paneer Butter Masala'],
  ['65', 'Chicken 65'],
  ['cafe', 'Café Latte'],
  ['இட்லி', 'Idli'],
  ['தோச', 'Dosa'],
  ['பிரியானி', 'Chicken Biryani'],
  ['इडलि', 'Idli'],
  ['मसाला डो', 'Masala Dosa'],
])('finds %j as %s first', (text, expectedName) => {
  expect(searchNames(text)[0]).toBe(expectedName);
});

test.each(['Masala Dosa', 'Chicken Biryani', 'மசாலா தோசை', 'चिकन बिरयानी'])(
  'keeps %s in the results while it is typed',
  (name) => {
    const expectedItem = items.find(({ names }) => Object.values(names).includes(name));

    for (let length = 1; length <= name.length; length += 1) {
      expect(searchMenu(index, name.slice(0, length))).toContain(expectedItem);
    }
  },
);

test('leaves out distant matches when there are close ones', () => {
  expect(searchNames('dosa')).toEqual(['Dosa', 'Masala Dosa']);
});

test('returns every item for blank text', () => {
  expect(searchMenu(index, '  ')).toEqual(items);
});

test.each(['xylophone', 'zzz', 'ssss', 'ttttttt', '.*', '(['])('finds nothing for %j', (text) => {
  expect(searchNames(text)).toEqual([]);
});
