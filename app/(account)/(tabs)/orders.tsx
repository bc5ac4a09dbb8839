export { OrdersScreen as default } from '@/presentation/orders/orders-screen';
