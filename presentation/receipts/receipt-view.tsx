import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ReceiptDocument } from '@/core/receipts/receipt-document';

import { ReceiptPaper } from './receipt-paper';
import { ReceiptRowView } from './receipt-row-view';
import { ReceiptLanguageContext } from './receipt-text';

interface ReceiptViewProps {
  document: ReceiptDocument;
  style?: StyleProp<ViewStyle>;
}

export function ReceiptView({ document, style }: ReceiptViewProps): ReactElement {
  return (
    <ReceiptLanguageContext value={document.language}>
      <ReceiptPaper style={style}>
        {document.rows.map((row, index) => (
          <ReceiptRowView key={index} row={row} />
        ))}
      </ReceiptPaper>
    </ReceiptLanguageContext>
  );
}
