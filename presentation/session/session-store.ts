import { createStore, type StoreApi } from 'zustand';

import { eraseAccount } from '@/core/account/erase-account';
import type { AccountContext } from '@/core/database/account-context';
import { cancelDailySummary } from '@/core/notifications/summary-scheduler';
import type { Services } from '@/core/platform/services';
import { deleteStoredSession, resumeSession, type Session } from '@/core/session/session';
import { signIn } from '@/core/session/sign-in';
import { yieldToEventLoop } from '@/core/time/yield-to-event-loop';

export interface SessionState {
  loadStatus: 'loading' | 'failed' | 'loaded';
  session: Session | null;
  /** The server answered 401. Billing continues, and the sign-in screens are available. */
  isTokenRejected: boolean;
  /** The number to which the sign-in screen last sent a code. */
  codePhoneNumber: string | null;
  loadSession(): Promise<void>;
  /** `confirmErase` asks whether to erase the records of this number's deleted account. */
  signIn(phoneNumber: string, code: string, confirmErase: () => Promise<boolean>): Promise<Session>;
  /** Keeps the database file, with any pending records. */
  endSession(): Promise<void>;
  /** Call it only after the server has confirmed that the account is deleted. */
  eraseAccount(context: AccountContext): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(services: Services): SessionStore {
  return createStore<SessionState>((set, get) => {
    /** Resolves once the previous session's screens have unmounted, so that its database can be closed. */
    async function replaceSession(session: Session | null): Promise<void> {
      set({ session, isTokenRejected: false });
      await yieldToEventLoop();
    }

    return {
      loadStatus: 'loading',
      session: null,
      isTokenRejected: false,
      codePhoneNumber: null,

      async loadSession() {
        try {
          set({ session: await resumeSession(services), loadStatus: 'loaded' });
        } catch (error) {
          console.error('Opening the stored session failed', error);
          set({ loadStatus: 'failed' });
        }
      },

      async signIn(phoneNumber, code, confirmErase) {
        const currentContext = get().session?.context;
        const isSameNumber = currentContext?.identity.phoneNumber === phoneNumber;
        const session = await signIn(services, phoneNumber, code, {
          openDatabase: isSameNumber ? currentContext.database : undefined,
          async eraseDeletedAccount(context) {
            const isConfirmed = await confirmErase();
            if (isConfirmed) await get().eraseAccount(context);
            return isConfirmed;
          },
        });
        await replaceSession(session);
        if (!isSameNumber) currentContext?.database.close();
        return session;
      },

      async endSession() {
        const database = get().session?.context.database;
        await deleteStoredSession(services);
        await replaceSession(null);
        await cancelDailySummary(services);
        database?.close();
      },

      async eraseAccount(context) {
        const isCurrentAccount = get().session?.context.database === context.database;
        if (isCurrentAccount) await replaceSession(null);
        await eraseAccount(context);
        if (isCurrentAccount) await deleteStoredSession(services);
      },
    };
  });
}
