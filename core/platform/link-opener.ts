export interface LinkOpener {
  canOpenUrl(url: string): Promise<boolean>;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens an Android settings page by its intent action, or the app's settings on iOS. */
  openSystemSettings(androidIntentAction: string): Promise<void>;
}
