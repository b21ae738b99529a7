import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

const [{ reachabilityTest }] = jest.mocked(NetInfo.configure).mock.calls[0];
const [emitNetworkState] = jest.mocked(NetInfo.addEventListener).mock.calls[0];

function answerProbe(contentType: string) {
  return reachabilityTest({ headers: new Headers({ 'Content-Type': contentType }) });
}

it('is online on a network that reaches the server but not the internet', async () => {
  emitNetworkState({ isConnected: true, isInternetReachable: false });

  await answerProbe('application/json');

  expect(onlineManager.isOnline()).toBe(true);
});

it('is offline behind a Wi-Fi login page', async () => {
  emitNetworkState({ isConnected: true, isInternetReachable: true });

  await answerProbe('text/html');

  expect(onlineManager.isOnline()).toBe(false);
});
