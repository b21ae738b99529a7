import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { getFileSize } from '@/lib/files/device-files';
import { FileError, type LocalFile } from '@/lib/files/local-file';
import { PDF_TYPE, prepareUpload } from '@/lib/files/prepare-upload';

const PICKER_ID_KEY = 'countersign.picker-id';

export type FileSource = 'camera' | 'photos' | 'documents';

export class CameraPermissionError extends FileError {
  constructor() {
    super('Countersign can’t use the camera. Allow it in Settings, or choose a photo or file.');
  }
}

/** Opens the system's file picker for MIME `types`. Resolves to null when the user cancels. */
export async function pickDocument(types: string[]): Promise<LocalFile | null> {
  const result = await getDocumentAsync({ type: types, base64: false });
  const asset = result.assets?.[0];
  if (!asset) return null;
  const size = asset.size ?? (await getFileSize(asset.uri));
  return {
    uri: asset.uri,
    name: asset.name,
    type: asset.mimeType || 'application/octet-stream',
    size,
  };
}

async function toPhotoFile(result: ImagePickerResult): Promise<LocalFile | null> {
  const asset = result.assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.fileName ?? 'Photo.jpg',
    type: asset.mimeType || 'image/jpeg',
    size: await getFileSize(asset.uri),
  };
}

async function launchCamera(): Promise<ImagePickerResult> {
  if (!(await requestCameraPermissionsAsync()).granted) throw new CameraPermissionError();
  try {
    return await launchCameraAsync();
  } catch (error) {
    // Before Android 10 the picker also asks for the storage permission.
    const code = error instanceof Error && 'code' in error ? error.code : undefined;
    throw code === 'ERR_USER_REJECTED_PERMISSIONS' ? new CameraPermissionError() : error;
  }
}

async function pickPhoto(source: FileSource, pickerId: string): Promise<LocalFile | null> {
  if (Platform.OS === 'android') await AsyncStorage.setItem(PICKER_ID_KEY, pickerId);
  // The system's photo picker needs no permission.
  if (source === 'photos') return toPhotoFile(await launchImageLibraryAsync());

  const photo = await toPhotoFile(await launchCamera());
  // The camera names its file with a UUID.
  return photo && { ...photo, name: 'Photo.jpg' };
}

/**
 * Picks a PDF or an image and makes it ready to send. Resolves to null when the user cancels.
 * `pickerId` names the field that asks, for `recoverPendingPhoto`.
 */
export async function pickUpload(source: FileSource, pickerId: string): Promise<LocalFile | null> {
  const file = await (source === 'documents'
    ? pickDocument([PDF_TYPE, 'image/*', 'image/heic'])
    : pickPhoto(source, pickerId));
  return file && prepareUpload(file);
}

/** Returns the photo taken for `pickerId` if Android ended the app while the camera was open. */
export async function recoverPendingPhoto(pickerId: string): Promise<LocalFile | null> {
  if (Platform.OS !== 'android') return null;
  if ((await AsyncStorage.getItem(PICKER_ID_KEY)) !== pickerId) return null;
  const result = await getPendingResultAsync();
  if (!result) return null;
  if ('code' in result)
    throw new FileError('The photo was lost. Take it again.', { cause: result });
  const photo = await toPhotoFile(result);
  return photo && prepareUpload(photo);
}
