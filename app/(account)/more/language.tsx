export { AppearanceScreen as default } from '@/presentation/settings/appearance-screen';
