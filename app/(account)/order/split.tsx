export { SplitScreen as default } from '@/presentation/ordering/split-screen';
