import type { ServerFault } from '@/dev/fakes/fake-network';

export const PREVIEW_SETTINGS_KEY = 'raseed.preview-settings';

/** The state of the fake phone's surroundings. It survives a reload. */
export interface PreviewSettings {
  isAirplaneMode: boolean;
  isWhatsAppInstalled: boolean;
  serverFault: ServerFault;
  /** The fake clock's lead over the browser's. */
  clockOffsetMs: number;
}

export const DEFAULT_PREVIEW_SETTINGS: PreviewSettings = {
  isAirplaneMode: false,
  isWhatsAppInstalled: true,
  serverFault: 'none',
  clockOffsetMs: 0,
};
