import { useSyncExternalStore } from 'react';

import { MINUTE_MS } from '@/core/time/india-time';

import { useServices } from './services-context';

const POLL_INTERVAL_MS = 5000;

function subscribeToTime(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The epoch time at the start of the current minute. Renders again when the minute changes. */
export function useCurrentMinute(): number {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTime, () => Math.floor(clock.getTimeMs() / MINUTE_MS) * MINUTE_MS);
}
