import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { httpClient } from '@/lib/api/client';
import { connectToApi } from '@/lib/api/connection';
import { queryClient } from '@/lib/api/query-client';
import { useSessionStore } from '@/lib/session/session-store';

import { network } from './network';
import { device } from '../push/notifications';
import { API_URL } from '../test-server';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-notifications', () => jest.requireActual('../push/notifications'));
jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    getItem: (key: string) => values.get(key) ?? null,
    setItem: (key: string, value: string) => values.set(key, value),
    deleteItemAsync: async (key: string) => values.delete(key),
  };
});
// On a slow machine a toast could expire during a render, before a test can find it.
jest.mock('sonner-native', () => {
  const sonner = jest.requireActual('sonner-native');
  const Toaster = (props: object) => sonner.Toaster({ ...props, duration: Infinity });
  return { ...sonner, Toaster };
});

// React captures a stack for every element, which is slow with Jest's limit of 100 frames.
Error.stackTraceLimit = 10;
jest.retryTimes(process.env.CI ? 2 : 0, { logErrorsBeforeRetry: true });
configure({ asyncUtilTimeout: 20_000 });
connectToApi(API_URL);
httpClient.defaults.adapter = (config) => network.sendRequest(config);

// A garbage collection timer would keep Jest from exiting.
queryClient.setQueryDefaults([], { gcTime: Infinity });
const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  ...defaultOptions,
  mutations: { ...defaultOptions.mutations, gcTime: Infinity },
});

// `restoreMocks` does not restore a function that was a mock already.
const storeItem = jest.mocked(AsyncStorage.setItem).getMockImplementation();

beforeEach(() => {
  jest.mocked(AsyncStorage.setItem).mockImplementation(storeItem);
  // Responses of the real server arrive outside `act`, and tests wait for their visible effect.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
  toast.dismiss();
  await cleanup();
  useSessionStore.setState(useSessionStore.getInitialState());
  queryClient.clear();
  device.reset();
  network.isOnline = true;
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
