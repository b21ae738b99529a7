/** Mocks the pickers, the image codec and the share sheet. expo-file-system has its own mock. */
import { emulateNativeTransfers } from './native-transfers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-image-manipulator', () => jest.requireActual('./image-manipulator'));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

emulateNativeTransfers();
