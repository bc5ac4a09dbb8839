export { FigureBillsScreen as default } from '@/presentation/reports/figure-bills-screen';
