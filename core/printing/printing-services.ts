import type { PrinterTransport } from './printer-transport';
import type { SkiaLoader } from './skia-runtime';

export interface PrintingServices {
  printerTransport: PrinterTransport;
  loadSkia: SkiaLoader;
}
