import type { FilePicker } from '@/core/platform/file-picker';
import { fitImageSize } from '@/core/platform/fit-image-size';

function chooseFile(mimeTypes: string[]): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  async pickImage(maxSidePixels) {
    const file = await chooseFile(['image/*']);
    if (!file) return null;

    const bitmap = await createImageBitmap(file);
    const canvas = Object.assign(document.createElement('canvas'), fitImageSize(bitmap, maxSidePixels));
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/png').replace('data:image/png;base64,', '');
  },

  async pickFile(mimeTypes) {
    const file = await chooseFile(mimeTypes);
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
