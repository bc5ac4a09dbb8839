import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns to the previous screen, or to Home when a link opened this screen directly. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}
