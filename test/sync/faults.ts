/** Network faults. Each replaces one request of the app. */
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { network } from '../jest/network';

export type Fault = (config: InternalAxiosRequestConfig) => Promise<AxiosResponse>;

export const sendToServer: Fault = network.sendRequest;

function createErrorFault(status: number, data: unknown): Fault {
  return async (config) => {
    const response = { status, statusText: '', headers: {}, config, data };
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
}

const LOGIN_PAGE = '<html><body>Hospital Wi-Fi: sign in</body></html>';

const timeOut: Fault = async (config) => {
  throw new AxiosError('timeout', AxiosError.ECONNABORTED, config);
};

export const FAULTS = {
  timeout: timeOut,
  lostResponse: (config) => sendToServer(config).finally(() => timeOut(config)),
  wifiLoginPage: async (config) => ({
    status: 200,
    statusText: 'OK',
    headers: {},
    config,
    data: LOGIN_PAGE,
  }),
  proxyRefusal: createErrorFault(403, LOGIN_PAGE),
  throttling: createErrorFault(429, {
    code: 'throttled',
    message: 'Too many attempts.',
    fields: {},
  }),
  serverError: createErrorFault(500, { code: 'server_error', message: 'Try again.', fields: {} }),
} satisfies Record<string, Fault>;

/** Applies `faults` to the app's next requests, in order. */
export function injectFaults(...faults: Fault[]) {
  const spy = jest.spyOn(network, 'sendRequest');
  faults.forEach((fault) => spy.mockImplementationOnce(fault));
  return spy;
}
