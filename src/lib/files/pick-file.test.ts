import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { ImageManipulator, renderAsync, saveAsync } from '@test/files/image-manipulator';
import { mockNextPick, toPhotoResult } from '@test/files/pickers';
import { createDeviceFile, JPEG_BYTES } from '@test/files/sample-files';

import { MEGABYTE, type LocalFile } from './local-file';
import {
  CameraPermissionError,
  pickUpload,
  recoverPendingPhoto,
  type FileSource,
} from './pick-file';

function pickFile(file: LocalFile, source: FileSource = 'documents') {
  mockNextPick(source, file);
  return pickUpload(source, 'field');
}

describe('pickUpload', () => {
  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await pickUpload('documents', 'field')).toBeNull();
  });

  it('reports the storage permission that the camera needs on older Android phones', async () => {
    const error = Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
    jest.mocked(launchCameraAsync).mockRejectedValueOnce(error);
    await expect(pickUpload('camera', 'field')).rejects.toThrow(CameraPermissionError);
  });

  it('leaves a PDF of exactly 20 MB as it is', async () => {
    const file = { ...createDeviceFile(), size: 20 * MEGABYTE };
    expect(await pickFile(file)).toEqual(file);
  });

  it.each([
    [{ size: 20 * MEGABYTE + 1 }, 'File exceeds 20 MB.'],
    [{ size: 0 }, 'This file is empty.'],
    [{ name: 'Thesis.doc', type: 'application/msword' }, 'Choose a PDF, JPG or PNG file.'],
  ])('refuses a file with %j', async (properties, expectedMessage) => {
    await expect(pickFile({ ...createDeviceFile(), ...properties })).rejects.toThrow(
      expectedMessage,
    );
  });

  it('deletes the picker’s copy of a photo', async () => {
    const file = createDeviceFile('Scan.jpeg', 'image/jpeg');
    await pickFile(file, 'photos');
    expect(new File(file.uri).exists).toBe(false);
  });

  it('downsamples and compresses a photo over 20 MB', async () => {
    const file = { ...createDeviceFile('Scan.jpeg', 'image/jpeg'), size: 35 * MEGABYTE };

    expect(await pickFile(file)).toMatchObject({ name: 'Scan.jpg', size: JPEG_BYTES.length });
    expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(file.uri, {
      maxWidth: 3000,
      maxHeight: 3000,
    });
  });

  it.each([
    ['photos', 'image/heic'],
    ['documents', ''],
  ] as const)('converts a HEIC photo from %s with type "%s" to JPEG', async (source, type) => {
    const upload = await pickFile(createDeviceFile('IMG_0042.HEIC', type), source);
    expect(upload).toMatchObject({ name: 'IMG_0042.jpg', type: 'image/jpeg' });
  });

  it('leaves a HEIC photo to the server when the device has no decoder', async () => {
    renderAsync.mockRejectedValueOnce(new Error('Could not decode'));
    const file = createDeviceFile('IMG_0042.HEIC', 'image/heic');
    expect(await pickFile(file)).toEqual(file);
  });

  it('names the problem with any other image that cannot be decoded', async () => {
    renderAsync.mockRejectedValueOnce(new Error('Could not decode'));
    await expect(pickFile(createDeviceFile('Scan.jpg', 'image/jpeg'))).rejects.toThrow(/damaged/);
  });

  it('keeps a small PNG lossless', async () => {
    expect(await pickFile(createDeviceFile('Poster.png', 'image/png'))).toMatchObject({
      type: 'image/png',
    });
  });

  it('encodes a PNG that stays large as JPEG', async () => {
    saveAsync.mockResolvedValueOnce(
      createDeviceFile('a.png', 'image/png', new Uint8Array(6 * MEGABYTE)),
    );
    expect(await pickFile(createDeviceFile('Poster.png', 'image/png'))).toMatchObject({
      name: 'Poster.jpg',
    });
  });
});

describe('recoverPendingPhoto', () => {
  beforeEach(async () => {
    const photo = createDeviceFile('Pending.jpg', 'image/jpeg');
    await pickFile(createDeviceFile('Earlier.jpg', 'image/jpeg'), 'camera');
    jest.mocked(getPendingResultAsync).mockResolvedValue(toPhotoResult(photo));
  });

  it('returns the photo to the field that asked, on Android only', async () => {
    const expectedName = Platform.select({ android: 'Pending.jpg' });
    expect((await recoverPendingPhoto('field'))?.name).toBe(expectedName);
  });

  it('gives nothing to another field', async () => {
    expect(await recoverPendingPhoto('other-field')).toBeNull();
  });
});
