export { SetupNavigator as default } from '@/presentation/setup/setup-navigator';
