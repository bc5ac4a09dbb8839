export { BackupScreen as default } from '@/presentation/backup/backup-screen';
