import type { Clock } from '@/core/platform/clock';

/** A settable clock. It stands still unless `getElapsedMs` supplies the passage of time. */
export class FakeClock implements Clock {
  private readonly getElapsedMs: () => number;
  private advancedMs = 0;
  private originMs = 0;

  constructor(time: number | string, getElapsedMs: () => number = () => 0) {
    this.getElapsedMs = getElapsedMs;
    this.setTime(time);
  }

  getTimeMs(): number {
    return Math.round(this.originMs + this.getMonotonicTimeMs());
  }

  getMonotonicTimeMs(): number {
    return this.advancedMs + this.getElapsedMs();
  }

  /** Changes only the wall clock, as a user can. `time` is epoch milliseconds or an ISO 8601 string. */
  setTime(time: number | string): void {
    const timeMs = new Date(time).getTime();
    if (Number.isNaN(timeMs)) throw new RangeError(`time must be a valid instant, got ${time}`);
    this.originMs = timeMs - this.getMonotonicTimeMs();
  }

  /** Moves both the wall clock and the monotonic clock. */
  advanceTime(durationMs: number): void {
    this.advancedMs += durationMs;
  }
}
