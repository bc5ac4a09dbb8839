export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** Both methods resolve to null when the user cancels. */
export interface FilePicker {
  /** Resolves to a base64 PNG, scaled down so that neither side exceeds `maxSidePixels`. */
  pickImage(maxSidePixels: number): Promise<string | null>;
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
}
