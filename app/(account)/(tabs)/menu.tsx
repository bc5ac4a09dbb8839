export { MenuScreen as default } from '@/presentation/menu/menu-screen';
