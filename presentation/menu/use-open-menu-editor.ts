import { type Href, useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useAreaUnlock } from '@/presentation/pin';

/** Returns a function that opens a menu editing screen, after the PIN if the owner has locked the menu. */
export function useOpenMenuEditor(): (href: Href) => Promise<void> {
  const router = useRouter();
  const requestUnlock = useAreaUnlock('menu');
  return useCallback(
    async (href) => {
      if (await requestUnlock()) router.push(href);
    },
    [requestUnlock, router],
  );
}
