export { NotFoundScreen as default } from '@/presentation/theme';
