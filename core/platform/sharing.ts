export interface ExportFile {
  uri: string;
  appendBytes(bytes: Uint8Array): void;
  close(): void;
}

export interface ExportFiles {
  /** Creates an empty file in the export directory, replacing any file named `fileName`. */
  createFile(fileName: string): ExportFile;
  deleteAllFiles(): void;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
}
