import { create as createQrCode } from 'qrcode';
import { type ReactElement, useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

interface QrCodeProps {
  content: string;
  size: number;
}

function createModulePath(content: string): { moduleCount: number; path: string } {
  const { modules } = createQrCode(content, { errorCorrectionLevel: 'M' });
  let path = '';
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (modules.get(row, column)) path += `M${column} ${row}h1v1h-1z`;
    }
  }
  return { moduleCount: modules.size, path };
}

/** Black on white in both themes, which scanners need. The parent supplies the quiet zone. */
export function QrCode({ content, size }: QrCodeProps): ReactElement {
  const { moduleCount, path } = useMemo(() => createModulePath(content), [content]);
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
      <Rect width={moduleCount} height={moduleCount} fill="white" />
      <Path d={path} fill="black" />
    </Svg>
  );
}
