export interface Clock {
  /** The phone's wall clock in epoch milliseconds. The user can change it. */
  getTimeMs(): number;
  /** Milliseconds from an arbitrary origin. Unaffected by clock changes; not comparable across launches. */
  getMonotonicTimeMs(): number;
}
