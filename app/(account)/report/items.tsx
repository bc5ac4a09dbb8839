export { ItemSalesScreen as default } from '@/presentation/reports/item-sales-screen';
