import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { SharedFile } from '@/dev/fakes/fake-share-sheet';
import { decodeFiles, exportPhoneStorage, type PhoneStorage } from '@/dev/preview/phone-storage';
import type {} from '@/dev/preview/preview-controls';
import { PREVIEW_SETTINGS_KEY, type PreviewSettings } from '@/dev/preview/preview-settings';
import { loadSqlJs } from '@/test/support/sql-js';
import { type AccountOptions, createTestAccount, openTestAccount } from '@/test/support/test-account';
import type { TestContext } from '@/test/support/test-context';
import { createTestServices, TEST_TIME } from '@/test/support/test-services';

import { API_URL } from './environment';
import { createPhoneNumber, getSignInCode, registerDevice } from './server-account';

const NETWORK_ERROR_PATTERN = /^Failed to load resource: /;

/** One browser context, which stands for one phone. Its clock and its server's start at TEST_TIME and run. */
export class Phone {
  readonly page: Page;
  /** A number that no other test uses. Assign another phone's to share its account. */
  phoneNumber = createPhoneNumber();
  private readonly errorMessages: string[] = [];
  private areNetworkErrorsAllowed = false;
  private initialStorage: PhoneStorage | null = null;

  constructor(page: Page) {
    this.page = page;
  }

  async initialize(): Promise<void> {
    const { page } = this;
    page.on('console', (message) => message.type() === 'error' && this.errorMessages.push(message.text()));
    page.on('pageerror', (error) => this.errorMessages.push(error.stack ?? error.message));
    await loadSqlJs();
    await page.exposeFunction('takeInitialPhoneStorage', () => {
      const storage = this.initialStorage;
      this.initialStorage = null;
      return storage;
    });
    await page.addInitScript(
      ({ key, apiBaseUrl, timeMs }) => {
        if (location.protocol !== 'http:') return;
        window.raseedApiBaseUrl = apiBaseUrl;
        if (!localStorage.getItem(key)) {
          const clockOffsetMs = timeMs - Date.now();
          localStorage.setItem(key, JSON.stringify({ clockOffsetMs, serverClockOffsetMs: clockOffsetMs }));
        }
      },
      { key: PREVIEW_SETTINGS_KEY, apiBaseUrl: API_URL, timeMs: Date.parse(TEST_TIME) },
    );
  }

  /** Launches the app at `path` with whatever this phone has stored. */
  async open(path = '/'): Promise<void> {
    await this.page.goto(path);
    await this.page.waitForFunction(() => Boolean(window.raseedPreview), null, { timeout: 60_000 });
  }

  /** Launches the app signed in, and returns the result of `arrange`. `path` can be made from that result. */
  async openSignedIn<Result = undefined>(options: AccountOptions<Result> = {}): Promise<Result> {
    const services = createTestServices({ seed: randomUUID() });
    const registration = await registerDevice(this.phoneNumber);
    const { result, path } = await createTestAccount(services, this.phoneNumber, registration, options);
    this.initialStorage = exportPhoneStorage(services);
    await this.open(path);
    return result;
  }

  /** Runs `query` in Node on a copy of this phone's database. */
  async runQuery<Result>(query: (context: TestContext) => Result): Promise<Result> {
    return query(await this.copyAccount());
  }

  /** Runs `command` in Node on this phone's database, and then restarts the app at its current path. */
  async runCommand<Result>(command: (context: TestContext) => Result | Promise<Result>): Promise<Result> {
    const context = await this.copyAccount();
    const result = await command(context);
    this.initialStorage = exportPhoneStorage(context.services);
    await this.open(this.page.url());
    return result;
  }

  updateSettings(changes: Partial<PreviewSettings>): Promise<void> {
    return this.page.evaluate((changes) => window.raseedPreview.updateSettings(changes), changes);
  }

  setTime(time: number | string): Promise<void> {
    return this.page.evaluate((time) => window.raseedPreview.setTime(time), time);
  }

  advanceTime(durationMs: number): Promise<void> {
    return this.page.evaluate((durationMs) => window.raseedPreview.advanceTime(durationMs), durationMs);
  }

  getSignInCode(): Promise<string> {
    return getSignInCode(this.phoneNumber);
  }

  getOpenedUrls(): Promise<string[]> {
    return this.page.evaluate(() => window.raseedPreview.services.linkOpener.openedUrls);
  }

  getSharedTexts(): Promise<string[]> {
    return this.page.evaluate(() => window.raseedPreview.services.shareSheet.sharedTexts);
  }

  getSharedFiles(): Promise<SharedFile[]> {
    return this.page.evaluate(() => window.raseedPreview.services.shareSheet.sharedFiles);
  }

  /** Answers the file picker that `openPicker` opens. */
  async pickFile(
    openPicker: () => Promise<unknown>,
    file: { name: string; mimeType: string; buffer: Buffer },
  ): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles(file);
  }

  /** For a test that expects a failed request, such as a 400, which the browser logs by itself. */
  allowNetworkErrors(): void {
    this.areNetworkErrorsAllowed = true;
  }

  getUnexpectedErrors(): string[] {
    return this.errorMessages.filter(
      (text) => !(this.areNetworkErrorsAllowed && NETWORK_ERROR_PATTERN.test(text)),
    );
  }

  private async copyAccount(): Promise<TestContext> {
    const { storage, time } = await this.page.evaluate(() => ({
      storage: window.raseedPreview.exportPhoneStorage(),
      time: window.raseedPreview.services.clock.getTimeMs(),
    }));
    const services = createTestServices({ seed: randomUUID(), time });
    services.databaseFiles.importFiles(decodeFiles(storage));
    for (const [key, value] of Object.entries(storage.secureItems)) services.secureStore.setItem(key, value);
    return openTestAccount(services);
  }
}
