import { type QueryClient, QueryObserver } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { isDeletionPending } from '@/core/account/pending-deletion';
import { ApiError, hasErrorCode, isUnauthorized } from '@/core/api/api-error';
import { CommandError } from '@/core/database/command-error';
import type { Session } from '@/core/session/session';
import { listUnsentVersions } from '@/core/sync/pending-records';
import { runSync } from '@/core/sync/run-sync';
import { MINUTE_MS } from '@/core/time/india-time';

export interface SyncStatus {
  isRunning: boolean;
  /** Why the last run failed. Null after a success. */
  error: Error | null;
}

interface SyncListener {
  onTokenRejected(): void;
  /** A deletion whose response was lost did reach the server. */
  onAccountDeleted(): void;
}

const QUERY_KEY = ['sync'];
const COMMIT_DELAY_MS = 2000;
const POLL_INTERVAL_MS = MINUTE_MS;
const FIRST_RETRY_DELAY_MS = 4000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Exponential backoff. The jitter keeps phones from retrying together after an outage. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2);
}

/** Decides when a session syncs. React Query keeps one run at a time, and does the retries and the polling. */
export class SyncScheduler {
  readonly statusStore = createStore<SyncStatus>(() => ({ isRunning: false, error: null }));
  readonly session: Session;
  private readonly queryClient: QueryClient;
  private readonly listener: SyncListener;
  private observer: QueryObserver<null> | null = null;
  private subscriptions: (() => void)[] = [];
  private commitTimer: ReturnType<typeof setTimeout> | undefined;
  private isPaused = false;

  constructor(session: Session, queryClient: QueryClient, listener: SyncListener) {
    this.session = session;
    this.queryClient = queryClient;
    this.listener = listener;
  }

  start(): void {
    const { database, services } = this.session.context;
    this.observer = new QueryObserver<null>(this.queryClient, {
      queryKey: QUERY_KEY,
      queryFn: ({ signal }) => this.runOnce(signal),
      networkMode: 'always',
      gcTime: Infinity,
      retry: (_failureCount, error) => !isUnauthorized(error),
      retryDelay: getRetryDelayMs,
      refetchInterval: ({ state }) => (isUnauthorized(state.error) ? false : POLL_INTERVAL_MS),
    });
    this.subscriptions = [
      // The first subscriber starts a run.
      this.observer.subscribe(() => {}),
      database.subscribe(() => this.schedulePush()),
      services.connectivity.subscribe((isOnline) => isOnline && this.syncNow()),
    ];
  }

  /** Aborts any run in progress. */
  stop(): void {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    clearTimeout(this.commitTimer);
    this.commitTimer = undefined;
    this.observer = null;
    this.isPaused = false;
    this.queryClient.removeQueries({ queryKey: QUERY_KEY });
    this.statusStore.setState({ isRunning: false });
  }

  /** Starts a run at once, in place of one that is waiting for a retry or on a dead connection. */
  syncNow(): void {
    if (!this.observer) return;
    this.stop();
    this.start();
  }

  /** Nothing syncs during `task`. Syncing resumes afterwards, unless `task` ended the session. */
  async pauseDuring(task: () => Promise<void>): Promise<void> {
    this.stop();
    this.isPaused = true;
    try {
      await task();
    } finally {
      if (this.isPaused) this.start();
      this.isPaused = false;
    }
  }

  private schedulePush(): void {
    this.commitTimer ??= setTimeout(() => {
      this.commitTimer = undefined;
      const { isRunning, error } = this.statusStore.getState();
      if (isRunning || error) return;
      const hasUnsentRecords = listUnsentVersions(this.session.context.database, 1).length > 0;
      if (hasUnsentRecords) void this.observer?.refetch({ cancelRefetch: false });
    }, COMMIT_DELAY_MS);
  }

  private async runOnce(signal: AbortSignal): Promise<null> {
    const { database } = this.session.context;
    this.statusStore.setState({ isRunning: true });
    try {
      await runSync({ ...this.session, signal });
      if (isDeletionPending.getValue(database)) isDeletionPending.setValue(database, false);
      this.statusStore.setState({ isRunning: false, error: null });
      this.schedulePush();
      return null;
    } catch (error) {
      if (!signal.aborted) this.reportFailure(error as Error);
      throw error;
    }
  }

  private reportFailure(error: Error): void {
    this.statusStore.setState({ isRunning: false, error });
    if (
      hasErrorCode(error, 'account_not_found') &&
      isDeletionPending.getValue(this.session.context.database)
    ) {
      this.listener.onAccountDeleted();
    } else if (isUnauthorized(error)) {
      this.listener.onTokenRejected();
    } else if (!(error instanceof ApiError || error instanceof CommandError)) {
      console.error('Sync failed', error);
    }
  }
}
