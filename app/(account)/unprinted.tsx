export { UnprintedScreen as default } from '@/presentation/printing/unprinted-screen';
