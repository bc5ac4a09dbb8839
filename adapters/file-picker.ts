import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { FilePicker } from '@/core/platform/file-picker';
import { fitImageSize } from '@/core/platform/fit-image-size';

export const filePicker: FilePicker = {
  async pickImage(maxSidePixels) {
    // The system's photo picker needs no permission.
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) return null;

    // The picker may report a size of 0, so the size is read from the decoded image.
    const context = ImageManipulator.manipulate(asset.uri);
    const size = fitImageSize(await context.renderAsync(), maxSidePixels);
    const image = await context.resize(size).renderAsync();
    const { base64 } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
    if (!base64) throw new Error(`saveAsync returned no base64 data for ${asset.uri}`);
    return base64;
  },

  async pickFile(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
