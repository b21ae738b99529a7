import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { LocalFile } from '@/lib/files/local-file';
import type { FileSource } from '@/lib/files/pick-file';

export function toPhotoResult({ uri, name, type }: LocalFile): ImagePickerResult {
  const asset = { uri, fileName: name, mimeType: type, width: 8000, height: 6000 };
  return { canceled: false, assets: [asset] };
}

/** Makes the user choose `file` the next time that the picker of `source` opens. */
export function mockNextPick(source: FileSource, file: LocalFile): void {
  if (source === 'documents') {
    const { type, ...asset } = file;
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({
      canceled: false,
      assets: [{ ...asset, mimeType: type, lastModified: 0 }],
    });
  } else {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    jest.mocked(launchPicker).mockResolvedValueOnce(toPhotoResult(file));
  }
}
