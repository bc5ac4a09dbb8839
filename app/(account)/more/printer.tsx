export { PrinterScreen as default } from '@/presentation/printing/printer-screen';
