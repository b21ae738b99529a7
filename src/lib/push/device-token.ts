import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { DevicePlatform } from '@/lib/api/generated/api.schemas';
import { saveDeviceToken } from '@/lib/api/generated/device-token';
import { secureStorage } from '@/lib/storage/secure-storage';

const STORAGE_KEY = 'countersign.device-token';

/** The token outlives a session, so that the next registration replaces the previous user's. */
export async function getDeviceToken(): Promise<string> {
  const storedToken = await secureStorage.getItem(STORAGE_KEY);
  if (storedToken) return storedToken;
  const token = randomUUID();
  await secureStorage.setItem(STORAGE_KEY, token);
  return token;
}

export function registerDeviceToken(token: string): Promise<void> {
  const platform = Platform.select<DevicePlatform>({
    android: 'android',
    ios: 'ios',
    default: 'web',
  });
  return saveDeviceToken({ token, platform });
}
