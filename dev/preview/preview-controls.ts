import { exportPhoneStorage, type PhoneStorage } from './phone-storage';
import type { PreviewServices } from './preview-services';
import { DEFAULT_PREVIEW_SETTINGS, PREVIEW_SETTINGS_KEY, type PreviewSettings } from './preview-settings';

/** What the tools panel and Playwright control. */
export interface PreviewControls {
  services: PreviewServices;
  getSettings(): PreviewSettings;
  updateSettings(changes: Partial<PreviewSettings>): void;
  /** Changes only the wall clock, as a user can. `time` is epoch milliseconds or an ISO 8601 string. */
  setTime(time: number | string): void;
  /** Moves both the wall clock and the monotonic clock. */
  advanceTime(durationMs: number): void;
  getLastSignInCode(): Promise<{ phone: string; code: string } | null>;
  exportPhoneStorage(): PhoneStorage;
}

declare global {
  interface Window {
    raseedPreview: PreviewControls;
    /** Set by Playwright, so that one export of the preview works with any server. */
    raseedApiBaseUrl?: string;
    /** Defined by Playwright. A result replaces the stored state before the app starts. */
    takeInitialPhoneStorage?: () => Promise<PhoneStorage | null>;
  }
}

/** Returns a function that gives the phone number of the last request for a sign-in code. */
function trackCodeRequests({ network }: PreviewServices): () => string | null {
  const { server } = network;
  let phone: string | null = null;
  network.server =
    server &&
    (async (config) => {
      const response = await server(config);
      if (config.url?.endsWith('/auth/otp/request')) phone = JSON.parse(config.data).phone;
      return response;
    });
  return () => phone;
}

export function createPreviewControls(services: PreviewServices): PreviewControls {
  const getLastPhone = trackCodeRequests(services);
  let settings = DEFAULT_PREVIEW_SETTINGS;

  function updateSettings(changes: Partial<PreviewSettings>): void {
    settings = { ...settings, ...changes };
    localStorage.setItem(PREVIEW_SETTINGS_KEY, JSON.stringify(settings));
    services.clock.setTime(Date.now() + settings.clockOffsetMs);
    services.linkOpener.isWhatsAppInstalled = settings.isWhatsAppInstalled;
    services.network.serverFault = settings.serverFault;
    services.connectivity.setOnline(!settings.isAirplaneMode);
  }

  updateSettings(JSON.parse(localStorage.getItem(PREVIEW_SETTINGS_KEY) ?? '{}'));

  return {
    services,
    getSettings: () => settings,
    updateSettings,
    setTime: (time) => updateSettings({ clockOffsetMs: new Date(time).getTime() - Date.now() }),
    advanceTime(durationMs) {
      services.clock.advanceTime(durationMs);
      updateSettings({ clockOffsetMs: settings.clockOffsetMs + durationMs });
    },
    async getLastSignInCode() {
      const phone = getLastPhone();
      if (!phone) return null;
      const response = await fetch(`${services.apiBaseUrl}/dev/otp/${phone}`);
      return { phone, code: (await response.json()).code };
    },
    exportPhoneStorage: () => exportPhoneStorage(services),
  };
}
