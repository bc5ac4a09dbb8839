export { NotificationsScreen as default } from '@/presentation/notifications/notifications-screen';
