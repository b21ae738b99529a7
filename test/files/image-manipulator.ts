/** A mock of expo-image-manipulator that encodes every image as one pixel. */
import { JPEG_BYTES, PNG_BYTES, createDeviceFile } from './sample-files';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

export const saveAsync = jest.fn(async ({ format }: { format: string }) => {
  const bytes = format === SaveFormat.PNG ? PNG_BYTES : JPEG_BYTES;
  return { uri: createDeviceFile(`encoded.${format}`, `image/${format}`, bytes).uri };
});

export const renderAsync = jest.fn(async () => ({ saveAsync, release: jest.fn() }));

export const ImageManipulator = {
  manipulate: jest.fn(() => ({ renderAsync, release: jest.fn() })),
};
