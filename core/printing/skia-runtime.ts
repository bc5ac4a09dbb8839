import type { Skia, SkTypefaceFontProvider } from '@shopify/react-native-skia';

export type SkiaApi = typeof Skia;

/** In fallback order. */
export const RECEIPT_FONT_FAMILIES = ['ReceiptLatin', 'ReceiptTamil', 'ReceiptDevanagari'] as const;

/** A regular and a bold font file for each family. */
export type ReceiptFonts<Source> = Record<(typeof RECEIPT_FONT_FAMILIES)[number], [Source, Source]>;

export interface SkiaRuntime {
  skia: SkiaApi;
  fontProvider: SkTypefaceFontProvider;
}

export type SkiaLoader = () => Promise<SkiaRuntime>;

/** Loads nothing until the first call. Caches the runtime, but not a failure. */
export function createSkiaLoader<Source>(
  loadApi: () => Promise<SkiaApi>,
  fonts: ReceiptFonts<Source>,
  readFontBytes: (source: Source) => Promise<Uint8Array>,
): SkiaLoader {
  async function loadRuntime(): Promise<SkiaRuntime> {
    const skia = await loadApi();
    const fontProvider = skia.TypefaceFontProvider.Make();
    for (const family of RECEIPT_FONT_FAMILIES) {
      for (const bytes of await Promise.all(fonts[family].map(readFontBytes))) {
        const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(bytes));
        if (!typeface) throw new Error(`a font file of family ${family} is not a valid typeface`);
        fontProvider.registerFont(typeface, family);
      }
    }
    return { skia, fontProvider };
  }

  let runtime: Promise<SkiaRuntime> | undefined;
  return () => {
    runtime ??= loadRuntime().catch((error: unknown) => {
      runtime = undefined;
      throw error;
    });
    return runtime;
  };
}
