import type { FilePicker, PickedFile } from '@/core/platform/file-picker';

/** Returns what the test has set. With nothing set, the user cancels. */
export class FakeFilePicker implements FilePicker {
  imageBase64: string | null = null;
  private file: PickedFile | null = null;

  setFile(name: string, content: Uint8Array | string): void {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.file = { name, sizeBytes: bytes.length, readBytes: async () => bytes };
  }

  async pickImage(): Promise<string | null> {
    return this.imageBase64;
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.file;
  }
}
