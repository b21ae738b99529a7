import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells TanStack Query whether the server is reachable and the app is in the foreground. */
export function observeDeviceState(apiUrl: string): void {
  NetInfo.configure({
    // The default probe is a Google host, which says nothing about a hospital's own server.
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/api/health`,
    reachabilityTest: async (response) => {
      const isApiResponse = response.headers.get('Content-Type') === 'application/json';
      // Android's events carry the system's internet check instead of the probe's result, and
      // NetInfo reports a probe only if its result changed. Every event starts a probe.
      onlineManager.setOnline(isApiResponse);
      return isApiResponse;
    },
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Both values are null until the first probe ends.
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false);
  });
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // iOS reports no network change to an app in the background.
    if (state === 'active') void NetInfo.refresh();
  });
}
