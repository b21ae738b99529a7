import { revokeSession } from '@/lib/api/generated/auth';
import { getAccount } from '@/lib/api/generated/me';
import { network } from '@test/jest/network';
import { createCollege, createTokens, type TestCollege } from '@test/test-server';

import { startSession } from './session-actions';
import { useSessionStore } from './session-store';

const REFRESH_PATH = '/api/auth/refresh';
const { sendRequest } = network;

let college: TestCollege;
let refreshToken: string;

function runBeforeRefresh(callback: () => unknown) {
  jest.spyOn(network, 'sendRequest').mockImplementation(async (config) => {
    if (config.url === REFRESH_PATH) await callback();
    return sendRequest(config);
  });
}

beforeEach(async () => {
  college = await createCollege();
  refreshToken = (await createTokens(college.resident)).refresh;
  useSessionStore.setState({
    session: { userId: college.resident.id, accessToken: 'expired', refreshToken },
  });
});

it('retries a request after refreshing an expired access token', async () => {
  expect((await getAccount()).id).toBe(college.resident.id);
});

it('refreshes once for concurrent requests', async () => {
  const onRefresh = jest.fn();
  runBeforeRefresh(onRefresh);

  await Promise.all([getAccount(), getAccount(), getAccount()]);

  expect(onRefresh).toHaveBeenCalledTimes(1);
});

it('ends a session that the server has revoked', async () => {
  await revokeSession({ refresh: refreshToken });

  await expect(getAccount()).rejects.toMatchObject({ status: 401 });

  expect(useSessionStore.getState()).toMatchObject({ session: null, endReason: 'expired' });
});

it('keeps the session when the connection drops during a refresh', async () => {
  runBeforeRefresh(() => (network.isOnline = false));

  await expect(getAccount()).rejects.toMatchObject({ status: null });

  expect(useSessionStore.getState().session?.refreshToken).toBe(refreshToken);
});

it('does not retry a request as a user who signed in meanwhile', async () => {
  runBeforeRefresh(async () => startSession(await createTokens(college.guide)));

  await expect(getAccount()).rejects.toMatchObject({ status: 401 });
});
