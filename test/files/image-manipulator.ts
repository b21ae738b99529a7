/** A mock of expo-image-manipulator that encodes every image as one pixel. */
import { JPEG_BYTES, PNG_BYTES, createDeviceFile } from './sample-files';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

async function saveAsync({ format }: { format: string }) {
  const bytes = format === SaveFormat.PNG ? PNG_BYTES : JPEG_BYTES;
  return { uri: createDeviceFile(`encoded.${format}`, `image/${format}`, bytes).uri };
}

export const ImageManipulator = {
  manipulate: jest.fn(() => ({
    renderAsync: async () => ({ saveAsync, release: jest.fn() }),
    release: jest.fn(),
  })),
};
