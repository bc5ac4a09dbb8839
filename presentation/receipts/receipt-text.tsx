import { createContext, type ReactElement, useContext } from 'react';

import type { Language } from '@/core/locale/language';
import type { ReceiptEmphasis } from '@/core/receipts/receipt-document';
import { getTextStyle, LIGHT_COLORS, Text, type TextProps, type TextVariant } from '@/presentation/theme';

/** The document's language, which can differ from the interface's. */
export const ReceiptLanguageContext = createContext<Language>('en');

const VARIANTS: Record<ReceiptEmphasis, TextVariant> = {
  regular: 'secondary',
  bold: 'secondary',
  large: 'subtitle',
  huge: 'title',
};

interface ReceiptTextProps extends Pick<TextProps, 'children' | 'align' | 'style'> {
  emphasis?: ReceiptEmphasis;
  isMuted?: boolean;
}

/** Dark on white in both themes. */
export function ReceiptText({
  emphasis = 'regular',
  isMuted = false,
  style,
  ...textProps
}: ReceiptTextProps): ReactElement {
  const language = useContext(ReceiptLanguageContext);
  const font = getTextStyle(language, VARIANTS[emphasis], emphasis === 'regular' ? 'regular' : 'semibold');
  const color = isMuted ? LIGHT_COLORS.muted : LIGHT_COLORS.text;
  return <Text {...textProps} isNumeric style={[font, { color }, style]} />;
}
