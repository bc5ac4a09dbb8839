import { randomInt } from 'node:crypto';

import type { Clock } from '@/core/platform/clock';

import { Refusal } from './server-state';

const RESEND_INTERVAL_MS = 30_000;
const CODE_LIFETIME_MS = 300_000;
const LOCK_DURATION_MS = 600_000;
const MAX_FAILED_ATTEMPTS = 5;

interface Challenge {
  code: string | null;
  sentAt: number;
  failedCount: number;
  lockedUntil: number;
}

export class CodeChallenges {
  private readonly challenges = new Map<string, Challenge>();
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  getCode(phone: string): string | null {
    return this.getChallenge(phone).code;
  }

  sendCode(phone: string): void {
    const challenge = this.getChallenge(phone);
    this.refuseUntil(challenge.lockedUntil, 'phone_locked');
    if (challenge.code) this.refuseUntil(challenge.sentAt + RESEND_INTERVAL_MS, 'resend_too_soon');
    challenge.code = String(randomInt(100_000, 1_000_000));
    challenge.sentAt = this.clock.getTimeMs();
  }

  consumeCode(phone: string, code: string): void {
    const challenge = this.getChallenge(phone);
    const now = this.clock.getTimeMs();
    this.refuseUntil(challenge.lockedUntil, 'phone_locked');
    if (!challenge.code || now >= challenge.sentAt + CODE_LIFETIME_MS) throw new Refusal(400, 'code_expired');
    if (code === challenge.code) return void this.challenges.delete(phone);

    challenge.failedCount += 1;
    if (challenge.failedCount >= MAX_FAILED_ATTEMPTS) {
      Object.assign(challenge, { code: null, failedCount: 0, lockedUntil: now + LOCK_DURATION_MS });
    }
    throw new Refusal(400, 'code_incorrect');
  }

  private getChallenge(phone: string): Challenge {
    const challenge = this.challenges.get(phone) ?? { code: null, sentAt: 0, failedCount: 0, lockedUntil: 0 };
    this.challenges.set(phone, challenge);
    return challenge;
  }

  private refuseUntil(deadlineMs: number, code: 'phone_locked' | 'resend_too_soon'): void {
    const remainingSeconds = Math.ceil((deadlineMs - this.clock.getTimeMs()) / 1000);
    if (remainingSeconds > 0) throw new Refusal(429, code, remainingSeconds);
  }
}
