import { readFileSync } from 'node:fs';

import glyphMap from '@/assets/fonts/lucide-glyphs.json';
import { loadSkia } from '@/test/support/printing-services';

async function findMissingCharacters(fileName: string, text: string): Promise<string[]> {
  const { skia } = await loadSkia();
  const bytes = new Uint8Array(readFileSync(`${__dirname}/../../../assets/fonts/${fileName}`));
  const font = skia.Font(skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(bytes))!);
  return [...text].filter((character) => font.getGlyphIDs(character)[0] === 0);
}

test('the icon font has a glyph for each icon name', async () => {
  const icons = String.fromCodePoint(...Object.values(glyphMap));

  expect(await findMissingCharacters('lucide.ttf', icons)).toEqual([]);
});

test.each(['noto-sans-500.ttf', 'noto-sans-700.ttf'])(
  '%s has Latin accents, symbols and Devanagari, and no Cyrillic',
  async (fileName) => {
    const text = 'Crème Phở Łódź Pāṉi e\u0301 ₹€ ½ “–” चाय ज़्यादा Ж';

    expect(await findMissingCharacters(fileName, text)).toEqual(['Ж']);
  },
);
