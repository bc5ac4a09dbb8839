export { BillScreen as default } from '@/presentation/orders/bill-detail';
