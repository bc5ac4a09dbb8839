// Writes assets/fonts/: subsets of the icon font and of the receipts' Noto Sans, with their licences.
import { copyFileSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import subsetFont from 'subset-font';

const OUTPUT_DIRECTORY = 'assets/fonts';
const ICON_SOURCE_DIRECTORIES = ['app', 'presentation'];

// A phone draws any other character with its system fonts.
const RECEIPT_CODE_POINT_RANGES = [
  [0x0020, 0x036f], // Latin and combining accents
  [0x0900, 0x097f], // Devanagari
  [0x1d00, 0x1dff], // Modifier letters, from which FreeType derives the hinting of superscripts
  [0x1e00, 0x1eff], // Latin Extended Additional
  [0x2000, 0x25ff], // Punctuation, currency signs and symbols
  [0x2c60, 0x2c7f], // Latin Extended-C
  [0xfb00, 0xfffd], // Ligatures and the replacement character
];

const { resolve: resolvePackageFile } = createRequire(import.meta.url);

async function writeSubset(packageFile, outputName, codePoints) {
  const font = readFileSync(resolvePackageFile(packageFile));
  const subset = await subsetFont(font, String.fromCodePoint(...codePoints), { notdefOutline: true });
  writeFileSync(join(OUTPUT_DIRECTORY, outputName), subset);
}

function readStringLiterals(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((path) => /\.tsx?$/.test(path))
    .flatMap(
      (path) => readFileSync(join(directory, path), 'utf8').match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? [],
    );
}

/** Includes each icon whose name is a string literal in the source, which also matches a few other words. */
async function generateIconFont() {
  const literals = new Set(ICON_SOURCE_DIRECTORIES.flatMap(readStringLiterals));
  const codePoints = JSON.parse(
    readFileSync(resolvePackageFile('lucide-static/font/codepoints.json'), 'utf8'),
  );
  const iconNames = Object.keys(codePoints).filter((name) => literals.has(name));
  const glyphMap = Object.fromEntries(iconNames.sort().map((name) => [name, codePoints[name]]));

  writeFileSync(join(OUTPUT_DIRECTORY, 'lucide-glyphs.json'), `${JSON.stringify(glyphMap, null, 2)}\n`);
  await writeSubset('lucide-static/font/lucide.ttf', 'lucide.ttf', Object.values(glyphMap));
  copyFileSync(resolvePackageFile('lucide-static/LICENSE'), join(OUTPUT_DIRECTORY, 'lucide-license.txt'));
}

async function generateReceiptFonts() {
  const packageName = '@expo-google-fonts/noto-sans';
  const codePoints = RECEIPT_CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
  );

  await writeSubset(`${packageName}/500Medium/NotoSans_500Medium.ttf`, 'noto-sans-500.ttf', codePoints);
  await writeSubset(`${packageName}/700Bold/NotoSans_700Bold.ttf`, 'noto-sans-700.ttf', codePoints);
  copyFileSync(
    resolvePackageFile(`${packageName}/LICENSE_FONT`),
    join(OUTPUT_DIRECTORY, 'noto-sans-license.txt'),
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
await generateIconFont();
await generateReceiptFonts();
