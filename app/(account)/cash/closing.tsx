export { ClosingScreen as default } from '@/presentation/cash/closing-screen';
