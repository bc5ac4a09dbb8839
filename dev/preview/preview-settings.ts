import type { ServerFault } from '@/dev/fakes/fake-network';

export const PREVIEW_SETTINGS_KEY = 'raseed.preview-settings';

/** The state of the fake phone's surroundings. It survives a reload. */
export interface PreviewSettings {
  isAirplaneMode: boolean;
  isWhatsAppInstalled: boolean;
  serverFault: ServerFault;
  /** The fake clock's lead over the browser's. */
  clockOffsetMs: number;
  /** Added to the `serverTime` of each response, so that time can pass for the phone and the server alike. */
  serverClockOffsetMs: number;
}

export const DEFAULT_PREVIEW_SETTINGS: PreviewSettings = {
  isAirplaneMode: false,
  isWhatsAppInstalled: true,
  serverFault: 'none',
  clockOffsetMs: 0,
  serverClockOffsetMs: 0,
};
