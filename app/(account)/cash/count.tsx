export { CountScreen as default } from '@/presentation/cash/count/count-screen';
