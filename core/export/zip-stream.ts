import type JSZip from 'jszip';

/** Receives a fraction from 0 to 1. The job waits for the result, and a rejection stops the job. */
export type ProgressCallback = (progress: number) => Promise<void>;

/** Passes the archive's bytes to `writeChunk` in order, pausing for `onProgress` between chunks. */
export function streamZip(
  zip: JSZip,
  options: JSZip.JSZipGeneratorOptions<'uint8array'>,
  writeChunk: (chunk: Uint8Array) => void,
  onProgress: ProgressCallback,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const stream = zip.generateInternalStream({ ...options, type: 'uint8array' });
    let isPaused = false;

    function resumeStream(): void {
      isPaused = false;
      stream.resume();
    }

    stream.on('data', (chunk, { percent }) => {
      try {
        writeChunk(chunk);
      } catch (error) {
        reject(error);
        stream.pause();
        return;
      }
      // One input block can emit several chunks, which arrive even after pause().
      if (isPaused) return;
      isPaused = true;
      stream.pause();
      onProgress(percent / 100).then(resumeStream, reject);
    });
    stream.on('error', reject).on('end', resolve).resume();
  });
}
