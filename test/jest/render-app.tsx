import { fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { AppServicesContext } from '@/lib/app-services';
import { startSession } from '@/lib/session/session-actions';

import { fakePushGateway } from '../push/gateway';
import { API_URL, createTokens, type TestUser } from '../test-server';

/** Renders the app's real routes at `path`, signed in as `user` if one is given. */
export async function renderApp({ user, path = '/' }: { user?: TestUser; path?: string } = {}) {
  if (user) await startSession(await createTokens(user));
  const services = { apiUrl: API_URL, pushGateway: fakePushGateway };
  // expo-router's renderRouter enables fake timers, which would stall real requests.
  return render(
    <AppServicesContext value={services}>
      <ExpoRoot context={getMockContext('./src/app')} location={path} />
    </AppServicesContext>,
  );
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressRadio(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
