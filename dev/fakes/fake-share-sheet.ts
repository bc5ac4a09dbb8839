import type { ShareSheet } from '@/core/platform/sharing';

import type { FakeExportFiles } from './fake-export-files';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: SharedFile[] = [];
  private readonly exportFiles: FakeExportFiles;

  constructor(exportFiles: FakeExportFiles) {
    this.exportFiles = exportFiles;
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async shareFile(uri: string, mimeType: string): Promise<void> {
    const fileName = uri.slice(uri.lastIndexOf('/') + 1);
    this.sharedFiles.push({ fileName, mimeType, bytes: this.exportFiles.readFile(uri) });
  }
}
