export { DeleteAccountScreen as default } from '@/presentation/backup/delete-account-screen';
