import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { NotificationPermission } from '@/core/notifications/notifier';
import { useServices } from '@/presentation/database/services-context';

/** Null until the first read. It is read again when the user returns from the system's settings. */
export function useNotificationPermission(): {
  permission: NotificationPermission | null;
  reloadPermission: () => void;
} {
  const { notifier } = useServices();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  const reloadPermission = useCallback(() => {
    notifier
      .getPermission()
      .then(setPermission, (error) => console.error('Reading the notification permission failed', error));
  }, [notifier]);

  useEffect(() => {
    reloadPermission();
    const subscription = AppState.addEventListener('change', reloadPermission);
    return () => subscription.remove();
  }, [reloadPermission]);

  return { permission, reloadPermission };
}
