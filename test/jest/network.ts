import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

const httpAdapter = axios.getAdapter('http');

/** The app's connection to the test server. Spy on `sendRequest` to inject a fault. */
export const network = {
  isOnline: true,
  async sendRequest(config: InternalAxiosRequestConfig) {
    if (!network.isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return httpAdapter({ ...config, proxy: false });
  },
};

export async function setOnline(isOnline: boolean) {
  network.isOnline = isOnline;
  await act(() => onlineManager.setOnline(isOnline));
}

/** Makes every page of the list at `url` hold one item. */
export function limitPageSize(url: string) {
  const { sendRequest } = network;
  jest
    .spyOn(network, 'sendRequest')
    .mockImplementation((config) =>
      sendRequest(
        config.url === url ? { ...config, params: { ...config.params, page_size: 1 } } : config,
      ),
    );
}
