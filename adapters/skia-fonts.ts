import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansTamil_500Medium } from '@expo-google-fonts/noto-sans-tamil/500Medium';
import { NotoSansTamil_700Bold } from '@expo-google-fonts/noto-sans-tamil/700Bold';

import type { ReceiptFonts } from '@/core/printing/skia-runtime';

// The regular weight is Medium: at 203 dpi, strokes of weight 400 break up when thresholded.
export const RECEIPT_FONT_ASSETS: ReceiptFonts<number> = {
  ReceiptLatin: [require('@/assets/fonts/noto-sans-500.ttf'), require('@/assets/fonts/noto-sans-700.ttf')],
  ReceiptTamil: [NotoSansTamil_500Medium, NotoSansTamil_700Bold],
  // Noto Sans draws Hindi. This family adds only rare signs, so it reuses the screens' files.
  ReceiptDevanagari: [NotoSansDevanagari_500Medium, NotoSansDevanagari_600SemiBold],
};
