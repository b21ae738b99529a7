import { attachAccessToken, retryAfterRefresh } from '@/lib/session/interceptors';

import { httpClient } from './client';
import { observeDeviceState } from './device-state';

/** Points every API call at `apiUrl`, with the session's token. Call it once, at start-up. */
export function connectToApi(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
  httpClient.interceptors.request.use(attachAccessToken, null, { synchronous: true });
  httpClient.interceptors.response.use(null, retryAfterRefresh);
  observeDeviceState(apiUrl);
}
