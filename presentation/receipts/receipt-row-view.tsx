import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { findLogoBase64 } from '@/core/outlet/outlet';
import type { ItemTableRow, ReceiptRow } from '@/core/receipts/receipt-document';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { Divider, LIGHT_COLORS, useTheme } from '@/presentation/theme';

import { QrCode } from './qr-code';
import { ReceiptText } from './receipt-text';

const QR_CODE_SIZE = 136;

function ReceiptLogo({ logoId }: { logoId: string }): ReactElement | null {
  const { tw } = useTheme();
  const pngBase64 = useLiveQuery(findLogoBase64, logoId);
  if (pngBase64 === null) return null;
  const source = { uri: `data:image/png;base64,${pngBase64}` };
  return <Image source={source} alt="" contentFit="contain" style={tw`mb-2 h-18 w-40 self-center`} />;
}

function ItemTable({ header, items }: ItemTableRow): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1.5`}>
      <View style={tw`flex-row justify-between gap-3`}>
        <ReceiptText isMuted>{header.name}</ReceiptText>
        <ReceiptText isMuted>{header.amount}</ReceiptText>
      </View>
      {items.map(({ name, quantity, rate, amount, detail }, index) => (
        <View key={index} style={tw`flex-row gap-3`}>
          <View style={tw`flex-1`}>
            <ReceiptText emphasis="bold">{name}</ReceiptText>
            <ReceiptText isMuted>{`${quantity} × ${rate}${detail ? ` · ${detail}` : ''}`}</ReceiptText>
          </View>
          <ReceiptText>{amount}</ReceiptText>
        </View>
      ))}
    </View>
  );
}

export function ReceiptRowView({ row }: { row: ReceiptRow }): ReactElement | null {
  const { tw } = useTheme();
  switch (row.type) {
    case 'text':
      return (
        <ReceiptText emphasis={row.emphasis} align={row.align}>
          {row.text}
        </ReceiptText>
      );
    case 'pair':
      return (
        <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
          <ReceiptText emphasis={row.emphasis} style={tw`shrink`}>
            {row.label}
          </ReceiptText>
          <ReceiptText emphasis={row.emphasis} align="right" style={tw`shrink grow`}>
            {row.value}
          </ReceiptText>
        </View>
      );
    case 'itemTable':
      return <ItemTable {...row} />;
    case 'ticketItem':
      return (
        <View style={tw`flex-row gap-3`}>
          <ReceiptText emphasis="large" style={tw`min-w-8`}>
            {row.quantity}
          </ReceiptText>
          <View style={tw`flex-1`}>
            <ReceiptText emphasis="large">{row.name}</ReceiptText>
            {row.details.map((detail, index) => (
              <ReceiptText key={index}>{detail}</ReceiptText>
            ))}
          </View>
        </View>
      );
    case 'divider':
      if (!row.isStrong) return <Divider isDashed style={tw`my-2`} />;
      return <View style={[tw`my-2 h-px`, { backgroundColor: LIGHT_COLORS.text }]} />;
    case 'logo':
      return <ReceiptLogo logoId={row.logoId} />;
    case 'qrCode':
      return (
        <View style={tw`items-center gap-2 py-3`}>
          <QrCode content={row.content} size={QR_CODE_SIZE} />
          <ReceiptText align="center">{row.caption}</ReceiptText>
        </View>
      );
    case 'signature':
      return (
        <ReceiptText isMuted align="right" style={tw`mt-5`}>
          {row.label}
        </ReceiptText>
      );
    // A ruler measures the printer's paper and has no meaning on a screen.
    case 'ruler':
      return null;
  }
}
