import { concatenateBytes } from '@/core/bytes/concatenate-bytes';
import type { ExportFile, ExportFiles } from '@/core/platform/sharing';

export class FakeExportFiles implements ExportFiles {
  readonly chunksByUri = new Map<string, Uint8Array[]>();

  createFile(fileName: string): ExportFile {
    const uri = `file:///exports/${fileName}`;
    const chunks: Uint8Array[] = [];
    let isClosed = false;
    this.chunksByUri.set(uri, chunks);
    return {
      uri,
      appendBytes(bytes) {
        if (isClosed) throw new Error(`${uri} is closed`);
        chunks.push(bytes.slice());
      },
      close() {
        isClosed = true;
      },
    };
  }

  deleteAllFiles(): void {
    this.chunksByUri.clear();
  }

  readFile(uri: string): Uint8Array<ArrayBuffer> {
    const chunks = this.chunksByUri.get(uri);
    if (!chunks) throw new Error(`${uri} does not exist`);
    return concatenateBytes(chunks);
  }
}
