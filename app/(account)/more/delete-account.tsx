export { DeleteAccountScreen as default } from '@/presentation/account/delete-account-screen';
