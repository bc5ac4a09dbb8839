export { AccountBanners } from './account-banners';
export { BackupPendingBadge } from './backup-pending-badge';
export { HistoryNotice, useIsHistoryIncomplete } from './history-notice';
export { useBackupSummary } from './use-backup-summary';
