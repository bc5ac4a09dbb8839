export { ActivityScreen as default } from '@/presentation/activity/activity-screen';
