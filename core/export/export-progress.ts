import type { Clock } from '@/core/platform/clock';
import { yieldToEventLoop } from '@/core/time/yield-to-event-loop';

import type { ProgressCallback } from './zip-stream';

// The longest that a job keeps the JavaScript thread between two of its steps.
const TIME_SLICE_MS = 50;

/** Reports progress, lets the interface run after each time slice, and rejects once `signal` is aborted. */
export function createProgressCallback(
  clock: Clock,
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): ProgressCallback {
  let sliceStartMs = -Infinity;
  return async (progress) => {
    if (clock.getMonotonicTimeMs() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress(progress);
      await yieldToEventLoop();
      sliceStartMs = clock.getMonotonicTimeMs();
    }
    if (signal.aborted) throw new Error(`signal was aborted at progress ${progress}`);
  };
}

/** Maps a step's progress from 0 to 1 onto the part of the job from `start` to `end`. */
export function scaleProgress(onProgress: ProgressCallback, start: number, end: number): ProgressCallback {
  return (progress) => onProgress(start + progress * (end - start));
}
