import ExcelJS from 'exceljs';
import JSZip from 'jszip';

import { readMenuFile } from '@/core/menu/import/read-menu-file';
import { createPickedFile } from '@/test/support/menu-factories';

const HEADER = ['Item', 'Price'];
const readXlsx = (bytes) => readMenuFile(createPickedFile('menu.xlsx', bytes));

async function createWorkbook(rowsBySheetName, editWorkbook = (_workbook) => {}) {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(rowsBySheetName)) workbook.addWorksheet(name).addRows(rows);
  editWorkbook(workbook);
  return new Uint8Array(await workbook.xlsx.writeBuffer());
}

async function createWorkbookWithSheetXml(xml) {
  const zip = await JSZip.loadAsync(await createWorkbook({ Menu: [] }));
  zip.file('xl/worksheets/sheet1.xml', xml);
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE', compressionOptions: { level: 1 } });
}

test('reads a table that starts below a title and right of column A', async () => {
  const bytes = await createWorkbook({
    Menu: [['Price list'], [], [null, ...HEADER], [null, 'Idli', 40, 'a note'], [null, 'Vada']],
  });

  expect(await readXlsx(bytes)).toMatchObject({
    items: [{ name: 'Idli', pricePaise: 4000 }],
    errors: [{ lineNumber: 5, code: 'missingPrice' }],
  });
});

test('reads rich text, formula results, percentages and booleans', async () => {
  const name = { richText: [{ text: 'Tea ', font: { bold: true } }, { text: '& Bun' }] };
  const row = [name, { formula: '40*1.1', result: 44.00000000000001 }, 0.05, false];

  const { items } = await readXlsx(await createWorkbook({ Menu: [[...HEADER, 'GST', 'In stock'], row] }));

  expect(items).toMatchObject([{ name: 'Tea & Bun', pricePaise: 4400, gstRate: 5, isInStock: false }]);
});

test('reads prefixed tags, inline strings, character references and cells without references', async () => {
  const cell = (text) => `<x:c t="inlineStr"><x:is><x:t>${text}</x:t></x:is></x:c>`;
  const rows = `<x:row>${HEADER.map(cell).join('')}</x:row><x:row>${cell('&#2975;&#xBC0;')}<x:c><x:v>10</x:v></x:c></x:row>`;

  const bytes = await createWorkbookWithSheetXml(
    `<x:worksheet xmlns:x="urn:x"><x:sheetData>${rows}</x:sheetData></x:worksheet>`,
  );

  expect((await readXlsx(bytes)).items).toMatchObject([{ name: 'டீ', pricePaise: 1000 }]);
});

test('takes the names of several sheets as categories', async () => {
  const bytes = await createWorkbook({ Tiffin: [HEADER, ['Idli', 40]], Drinks: [HEADER, ['Tea', 10]] });

  expect((await readXlsx(bytes)).items.map(({ categoryName }) => categoryName)).toEqual(['Tiffin', 'Drinks']);
});

test('reports a sheet that has no header', async () => {
  const bytes = await createWorkbook({ Notes: [['Call the supplier']], Menu: [HEADER, ['Idli', 40]] });

  expect(await readXlsx(bytes)).toMatchObject({
    items: [{ categoryName: null, name: 'Idli' }],
    errors: [{ sheetName: 'Notes', code: 'missingHeader' }],
  });
});

test('ignores a hidden sheet', async () => {
  const bytes = await createWorkbook(
    { Menu: [HEADER, ['Idli', 40]], Old: [HEADER, ['Idli', 30]] },
    (workbook) => {
      workbook.getWorksheet('Old').state = 'hidden';
    },
  );

  expect(await readXlsx(bytes)).toMatchObject({ items: [{ pricePaise: 4000 }], errors: [] });
});

test.each([
  ['is cut short', async () => (await createWorkbook({ Menu: [HEADER] })).slice(0, 500)],
  ['is not a zip archive', async () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0)],
  [
    'is another kind of archive',
    () => new JSZip().file('photo.jpg', 'x').generateAsync({ type: 'uint8array' }),
  ],
])('refuses a file that %s', async (_description, createBytes) => {
  await expect(readXlsx(await createBytes())).rejects.toMatchObject({ code: 'unreadableFile' });
});

describe('a workbook over 50 MB unzipped', () => {
  let bytes;
  beforeAll(async () => {
    bytes = await createWorkbookWithSheetXml(Buffer.alloc(51 * 1024 * 1024, ' '));
  }, 60_000);

  test('is refused', async () => {
    await expect(readXlsx(bytes)).rejects.toMatchObject({ code: 'unzippedTooLarge' });
  });

  test('is refused when its directory understates the size', async () => {
    const understatedBytes = Buffer.from(bytes);
    const directoryRecordOffset = understatedBytes.lastIndexOf('xl/worksheets/sheet1.xml') - 46;
    understatedBytes.writeUInt32LE(1000, directoryRecordOffset + 24);

    await expect(readXlsx(understatedBytes)).rejects.toMatchObject({ code: 'unzippedTooLarge' });
  }, 60_000);
});
