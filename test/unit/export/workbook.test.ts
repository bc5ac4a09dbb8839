import { XMLValidator } from 'fast-xml-parser';
import JSZip from 'jszip';

import { Workbook } from '@/core/export/workbook';
import type { CellType } from '@/core/export/workbook-styles';
import type { CellValue } from '@/core/export/worksheet';
import { loadWorkbook, readWorkbookCells } from '@/test/support/read-workbook';

function createWorkbook(type: CellType, values: CellValue[]) {
  const workbook = new Workbook();
  const sheet = workbook.addSheet({ name: 'Data', columns: [{ heading: 'Value', type, width: 24 }] });
  for (const value of values) sheet.addRow([value]);
  return workbook;
}

async function readBack(type: CellType, value: CellValue) {
  const { Data } = await readWorkbookCells(await createWorkbook(type, [value]).generateBytes());
  return Data?.[1]?.[0];
}

const TEXTS = [
  '=1+1',
  '+91',
  '@SUM(A1)',
  'வடை & <2>',
  '"Tea"',
  'a\u0007b\u0000',
  'a\r\nb',
  '_x0041_',
  ' 007 ',
  '🍵',
];

test.each(TEXTS)('keeps %j as text', async (text) => {
  expect(await readBack('text', text)).toBe(text);
});

test('writes well-formed XML without forbidden characters for any text', async () => {
  const zip = await JSZip.loadAsync(await createWorkbook('text', [...TEXTS, '\uFFFF']).generateBytes());

  for (const file of Object.values(zip.files)) {
    const xml = await file.async('string');
    expect(XMLValidator.validate(xml)).toBe(true);
    expect(xml).not.toMatch(/[\u0000-\u0008\u000B-\u001F\uFFFE\uFFFF]/);
  }
});

test.each([
  ['amount', 123_456_50, 123456.5],
  ['amount', -26, -0.26],
  ['number', 18, 18],
  ['date', '2027-04-01', new Date('2027-04-01T00:00:00Z')],
  ['time', 13 * 60 + 5, new Date('1899-12-30T13:05:00Z')],
] as const)('stores the %s %j as %j', async (type, value, expected) => {
  expect(await readBack(type, value)).toEqual(expected);
});

test('gives a negative amount a format that keeps its sign', async () => {
  const [sheet] = (await loadWorkbook(await createWorkbook('amount', [-26]).generateBytes())).worksheets;

  expect(sheet?.getCell('A2').numFmt).toBe('0.00');
});

test('freezes the headings and sets column widths', async () => {
  const [sheet] = (await loadWorkbook(await createWorkbook('text', ['Idli']).generateBytes())).worksheets;

  expect(sheet?.views[0]).toMatchObject({ state: 'frozen', ySplit: 1 });
  expect(sheet?.getColumn(1).width).toBe(24);
});

test('addresses columns after Z', async () => {
  const workbook = new Workbook();
  const columns = Array.from({ length: 28 }, (_, index) => ({
    heading: `C${index}`,
    type: 'text' as const,
    width: 8,
  }));
  workbook.addSheet({ name: 'Data', columns });

  const [sheet] = (await loadWorkbook(await workbook.generateBytes())).worksheets;

  expect(sheet?.getCell('AB1').value).toBe('C27');
});

test('rejects text in an amount column', () => {
  expect(() => createWorkbook('amount', ['40'])).toThrow('must hold a finite number, got 40');
});

test('stops compressing when the progress callback rejects', async () => {
  const generation = createWorkbook('text', ['Idli']).generateBytes(() => Promise.reject(new Error('stop')));

  await expect(generation).rejects.toThrow('stop');
});
