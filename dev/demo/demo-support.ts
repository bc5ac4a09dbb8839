import type { AccountContext } from '@/core/database/account-context';

/** Returns a number from 0 up to 1. */
export type DemoRandom = () => number;

/** A Lehmer generator, so that the demo outlet is the same on each run. */
export function createDemoRandom(seed: number): DemoRandom {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

export function pickElement<Element>(random: DemoRandom, elements: readonly Element[]): Element {
  return elements[Math.floor(random() * elements.length)] as Element;
}

/** A copy of `context` whose clock stands at `timeMs`. */
export function createContextAt(context: AccountContext, timeMs: number): AccountContext {
  const { services } = context;
  const clock = { getTimeMs: () => timeMs, getMonotonicTimeMs: () => services.clock.getMonotonicTimeMs() };
  return { ...context, services: { ...services, clock } };
}
