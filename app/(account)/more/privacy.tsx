export { PrivacyScreen as default } from '@/presentation/backup/privacy-screen';
