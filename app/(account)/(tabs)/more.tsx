export { MoreScreen as default } from '@/presentation/settings/more-screen';
