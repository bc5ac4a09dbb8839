import type { AxiosResponse } from 'axios';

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
  /** Lets time pass: moves the wall clock, the monotonic clock and the server's clock. */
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

function observeResponses(
  { network }: PreviewServices,
  observer: (response: AxiosResponse<string>) => void,
): void {
  const { server } = network;
  if (!server) throw new Error('services.network.server must be set');
  network.server = async (config) => {
    const response = await server(config);
    observer(response);
    return response;
  };
}

function shiftServerTime(json: string, offsetMs: number): string {
  const body = JSON.parse(json);
  return JSON.stringify({ ...body, serverTime: body.serverTime + offsetMs });
}

export function createPreviewControls(services: PreviewServices): PreviewControls {
  let settings = DEFAULT_PREVIEW_SETTINGS;
  let lastCodePhone: string | null = null;

  observeResponses(services, (response) => {
    const { url, data } = response.config;
    if (url === '/auth/otp/request') lastCodePhone = JSON.parse(data).phone;
    if (response.data.includes('"serverTime":'))
      response.data = shiftServerTime(response.data, settings.serverClockOffsetMs);
  });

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
      updateSettings({
        clockOffsetMs: settings.clockOffsetMs + durationMs,
        serverClockOffsetMs: settings.serverClockOffsetMs + durationMs,
      });
    },
    async getLastSignInCode() {
      const phone = lastCodePhone;
      if (!phone) return null;
      const response = await fetch(`${services.apiBaseUrl}/dev/otp/${phone}`);
      return { phone, code: (await response.json()).code };
    },
    exportPhoneStorage: () => exportPhoneStorage(services),
  };
}
