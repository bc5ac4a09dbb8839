export { ReportsScreen as default } from '@/presentation/reports/reports-screen';
