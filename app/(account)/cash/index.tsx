export { DrawerScreen as default } from '@/presentation/cash/drawer/drawer-screen';
