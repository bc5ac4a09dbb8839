import { NotoSans_500Medium } from '@expo-google-fonts/noto-sans/500Medium';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { NotoSansTamil_500Medium } from '@expo-google-fonts/noto-sans-tamil/500Medium';
import { NotoSansTamil_700Bold } from '@expo-google-fonts/noto-sans-tamil/700Bold';

import type { ReceiptFonts } from '@/core/printing/skia-runtime';

// The regular weight is Medium: at 203 dpi, strokes of weight 400 break up when thresholded.
export const RECEIPT_FONT_ASSETS: ReceiptFonts<number> = {
  ReceiptLatin: [NotoSans_500Medium, NotoSans_700Bold],
  ReceiptTamil: [NotoSansTamil_500Medium, NotoSansTamil_700Bold],
  ReceiptDevanagari: [NotoSansDevanagari_500Medium, NotoSansDevanagari_700Bold],
};
