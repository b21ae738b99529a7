import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { deleteFile, getFileSize } from '@/lib/files/device-files';
import { MEGABYTE, removeExtension, type LocalFile } from '@/lib/files/local-file';

/** An A4 page at about 250 dots per inch. */
const MAX_SIDE_PIXELS = 3000;
const JPEG_QUALITY = 0.8;
const MAX_PNG_BYTES = 5 * MEGABYTE;

async function saveImage(image: ImageRef, name: string, format: SaveFormat): Promise<LocalFile> {
  const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
  return {
    uri,
    name: `${removeExtension(name)}.${format === SaveFormat.PNG ? 'png' : 'jpg'}`,
    type: `image/${format}`,
    size: await getFileSize(uri),
  };
}

/** A small PNG stays a PNG, because JPEG blurs text and has no transparency. */
async function encodeImage(image: ImageRef, source: LocalFile): Promise<LocalFile> {
  if (source.type === 'image/png') {
    const png = await saveImage(image, source.name, SaveFormat.PNG);
    if (png.size <= MAX_PNG_BYTES) return png;
    deleteFile(png.uri);
  }
  return saveImage(image, source.name, SaveFormat.JPEG);
}

/** Re-encodes any image that the device can decode, which also drops its location metadata. */
export async function compressImage(source: LocalFile): Promise<LocalFile> {
  // These bounds apply while decoding, so a large photo is never in memory at its full size.
  const context = ImageManipulator.manipulate(source.uri, {
    maxWidth: MAX_SIDE_PIXELS,
    maxHeight: MAX_SIDE_PIXELS,
  });
  try {
    const image = await context.renderAsync();
    return await encodeImage(image, source).finally(() => image.release());
  } finally {
    context.release();
  }
}
