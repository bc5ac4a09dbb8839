export { TablesScreen as default } from '@/presentation/tables/tables-screen';
