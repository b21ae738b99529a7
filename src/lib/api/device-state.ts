import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells TanStack Query whether the server is reachable and the app is in the foreground. */
export function observeDeviceState(apiUrl: string): void {
  NetInfo.configure({
    // The default probe is a Google host, which says nothing about a hospital's own server.
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/api/health`,
    reachabilityTest: async (response) =>
      response.headers.get('Content-Type') === 'application/json',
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
