import { NotoSansMono_500Medium } from '@expo-google-fonts/noto-sans-mono/500Medium';
import { type ReactElement, useEffect, useState } from 'react';

import { COLUMN_WIDTH_DOTS, PAPER_WIDTH_DOTS } from '@/core/printing/paper';
import type { PreviewControls } from '@/dev/preview/preview-controls';
import type { PreviewServices } from '@/dev/preview/preview-services';
import { ToolSection } from '@/dev/tools/tool-section';
import { ToolSwitch } from '@/dev/tools/tool-switch';

import type { PaperElement } from './decode-escpos';
import { convertToRgba, createPaperRenderer, drawSlip } from './draw-slip';
import { fetchAssetBytes } from './preview-printing';

const VISIBLE_SLIP_COUNT = 5;
const DISCONNECT_AFTER_BYTES = 400;
const SLIP_STYLE = {
  boxSizing: 'border-box',
  marginTop: 10,
  padding: 14,
  background: 'white',
  boxShadow: '0 1px 4px #0006',
} as const;

/** The fake printer takes the narrowest paper that fits the slip. */
function getSlipWidth(slip: PaperElement[]): number {
  const isWide = slip.some(
    (element) =>
      (element.type === 'band' ? element.bitmap.width : element.text.length * COLUMN_WIDTH_DOTS) >
      PAPER_WIDTH_DOTS[58],
  );
  return PAPER_WIDTH_DOTS[isWide ? 80 : 58];
}

/** Data URLs of the latest slips, newest first. */
async function drawSlipImages({ bluetooth, loadSkia }: PreviewServices): Promise<string[]> {
  const renderer = createPaperRenderer(
    (await loadSkia()).skia,
    await fetchAssetBytes(NotoSansMono_500Medium),
  );
  const slips = bluetooth.printer.getSlips().slice(-VISIBLE_SLIP_COUNT).reverse();
  return slips.map((slip) => {
    const bitmap = drawSlip(renderer, slip, getSlipWidth(slip));
    const canvas = Object.assign(document.createElement('canvas'), {
      width: bitmap.width,
      height: bitmap.height,
    });
    canvas.getContext('2d')?.putImageData(new ImageData(convertToRgba(bitmap), bitmap.width), 0, 0);
    return canvas.toDataURL();
  });
}

function PrintedSlips({ services }: { services: PreviewServices }): ReactElement {
  const [imageUrls, setImageUrls] = useState<string[]>([]);
  const byteCount = services.bluetooth.printer.receivedBytes.length;

  useEffect(() => {
    if (byteCount > 0) void drawSlipImages(services).then(setImageUrls);
  }, [services, byteCount]);

  if (byteCount === 0) return <p>Nothing printed yet. Pair it in More, Printer.</p>;
  return (
    <>
      <p>{byteCount} bytes received</p>
      {imageUrls.map((url, index) => (
        <img key={index} src={url} alt="Printed slip" style={SLIP_STYLE} />
      ))}
    </>
  );
}

export function PrinterTool({ controls }: { controls: PreviewControls }): ReactElement {
  const { bluetooth } = controls.services;
  const { printer } = bluetooth;

  function renderSwitch<Fake extends object>(label: string, fake: Fake, key: keyof Fake): ReactElement {
    return (
      <ToolSwitch
        label={label}
        getValue={() => Boolean(fake[key])}
        onChange={(value) => Object.assign(fake, { [key]: value })}
      />
    );
  }

  return (
    <ToolSection title="Printer">
      {renderSwitch('Printer is on', printer, 'isOn')}
      {renderSwitch('Printer has paper', printer, 'hasPaper')}
      <ToolSwitch
        label="Bluetooth is on"
        getValue={() => bluetooth.state === 'PoweredOn'}
        onChange={(isOn) => Object.assign(bluetooth, { state: isOn ? 'PoweredOn' : 'PoweredOff' })}
      />
      {renderSwitch('Bluetooth permission is granted', bluetooth, 'isPermissionGranted')}
      {renderSwitch('Location is on', bluetooth, 'isLocationOn')}
      <ToolSwitch
        label="Disconnect during the next job"
        getValue={() => printer.bytesUntilDisconnect !== Infinity}
        onChange={(isEnabled) =>
          Object.assign(printer, { bytesUntilDisconnect: isEnabled ? DISCONNECT_AFTER_BYTES : Infinity })
        }
      />
      <PrintedSlips services={controls.services} />
    </ToolSection>
  );
}
