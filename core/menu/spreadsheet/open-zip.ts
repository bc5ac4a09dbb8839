import JSZip from 'jszip';

import { concatenateBytes } from '@/core/bytes/concatenate-bytes';

import { ImportRefusal, MAX_UNZIPPED_BYTES } from '../import/import-limits';

declare module 'jszip' {
  interface JSZipObject {
    /** Part of JSZip's documented API, but missing from its types. */
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

/** Resolves to undefined when the archive has no file at `path`. */
export type ReadZipText = (path: string) => Promise<string | undefined>;

// Signatures and record sizes are from sections 4.3.12 and 4.3.16 of PKWARE's APPNOTE.
const END_RECORD = { signature: 0x06054b50, length: 22 };
const DIRECTORY_RECORD = { signature: 0x02014b50, length: 46 };
const ZIP64_SIZE_MARKER = 0xffffffff;

export function hasZipSignature(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 0x03;
}

/** Sums the sizes in the central directory, which JSZip does not expose. */
function getDeclaredSize(bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let endOffset = bytes.length - END_RECORD.length;
  while (view.getUint32(endOffset, true) !== END_RECORD.signature) endOffset -= 1;

  let byteCount = 0;
  let offset = view.getUint32(endOffset + 16, true);
  while (offset < endOffset && view.getUint32(offset, true) === DIRECTORY_RECORD.signature) {
    const size = view.getUint32(offset + 24, true);
    if (size !== ZIP64_SIZE_MARKER) byteCount += size;
    const fieldLengths = [28, 30, 32].map((fieldOffset) => view.getUint16(offset + fieldOffset, true));
    offset += fieldLengths.reduce((sum, length) => sum + length, DIRECTORY_RECORD.length);
  }
  return byteCount;
}

function createSizeRefusal(byteCount: number): ImportRefusal {
  const message = `the unzipped size must be at most ${MAX_UNZIPPED_BYTES} bytes, got ${byteCount}`;
  return new ImportRefusal('unzippedTooLarge', message);
}

/** Refuses an archive by its declared size at once, and by its real size if the declaration is false. */
export async function openZip(bytes: Uint8Array): Promise<ReadZipText> {
  const zip = await JSZip.loadAsync(bytes);
  const declaredSize = getDeclaredSize(bytes);
  if (declaredSize > MAX_UNZIPPED_BYTES) throw createSizeRefusal(declaredSize);

  let inflatedByteCount = 0;
  return async (path) => {
    const stream = zip.file(path)?.internalStream('uint8array');
    if (!stream) return undefined;
    const chunks: Uint8Array[] = [];
    await new Promise<void>((resolve, reject) => {
      stream.on('data', (chunk) => {
        inflatedByteCount += chunk.length;
        if (inflatedByteCount <= MAX_UNZIPPED_BYTES) return void chunks.push(chunk);
        stream.pause();
        reject(createSizeRefusal(inflatedByteCount));
      });
      stream.on('error', reject).on('end', resolve).resume();
    });
    return new TextDecoder().decode(concatenateBytes(chunks));
  };
}
