export { PrivacyScreen as default } from '@/presentation/account/privacy-screen';
