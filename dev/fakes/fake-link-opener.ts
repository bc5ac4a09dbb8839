import type { LinkOpener } from '@/core/platform/link-opener';

export class FakeLinkOpener implements LinkOpener {
  isWhatsAppInstalled = true;
  /** Oldest first. Settings pages appear as `app-settings:` or as their intent action. */
  readonly openedUrls: string[] = [];

  async canOpenUrl(url: string): Promise<boolean> {
    return this.isWhatsAppInstalled || !url.startsWith('whatsapp:');
  }

  async openUrl(url: string): Promise<void> {
    if (!(await this.canOpenUrl(url))) throw new Error(`No installed app can open ${url}`);
    this.openedUrls.push(url);
  }

  async openAppSettings(): Promise<void> {
    this.openedUrls.push('app-settings:');
  }

  async openSystemSettings(androidIntentAction: string): Promise<void> {
    this.openedUrls.push(androidIntentAction);
  }
}
