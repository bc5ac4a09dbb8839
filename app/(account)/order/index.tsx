export { OrderingScreen as default } from '@/presentation/ordering/ordering-screen';
