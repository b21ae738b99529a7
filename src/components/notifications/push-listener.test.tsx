import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { queryClient } from '@/lib/api/query-client';
import { signOut, startSession } from '@/lib/session/session-actions';
import { setAppState } from '@test/jest/app-state';
import { pressButton, renderApp } from '@test/jest/render-app';
import { emitPushMessage, fakePushGateway } from '@test/push/gateway';
import { device } from '@test/push/notifications';
import { listInbox, sendVerificationAlert } from '@test/reminders';
import { createCollege, createTokens } from '@test/test-server';

async function renderInbox() {
  const college = await createCollege();
  const register = jest.spyOn(fakePushGateway, 'register');
  await renderApp({ user: college.resident, path: '/notifications' });
  await screen.findByText('No notifications yet');
  return { college, register };
}

it('explains before it prompts, and registers the device once permitted', async () => {
  const { register } = await renderInbox();
  await screen.findByText(/when an entry is verified or returned/);
  expect(device.permission).toBe('undetermined');

  await pressButton('Turn on');

  await waitFor(() => expect(register).toHaveBeenCalledTimes(1));
});

it('offers Settings and registers nothing after a denial', async () => {
  device.promptAnswer = 'denied';
  const { register } = await renderInbox();

  await pressButton('Turn on');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(register).not.toHaveBeenCalled();
});

it('registers on returning from Settings with permission', async () => {
  device.permission = 'denied';
  const { register } = await renderInbox();

  await setAppState('background');
  device.permission = 'granted';
  await setAppState('active');

  await waitFor(() => expect(register).toHaveBeenCalledTimes(1));
});

it('registers the same token again for a new session', async () => {
  device.permission = 'granted';
  const { college, register } = await renderInbox();
  await waitFor(() => expect(register).toHaveBeenCalledTimes(1));

  await act(async () => startSession(await createTokens(college.resident)));

  await waitFor(() => expect(register).toHaveBeenCalledTimes(2));
  expect(register.mock.calls[1]).toEqual(register.mock.calls[0]);
});

it('shows a message and refreshes the open screen', async () => {
  device.permission = 'granted';
  const { college } = await renderInbox();
  await sendVerificationAlert(college);
  const [alert] = await listInbox(college.resident);

  await act(() => emitPushMessage(alert));

  expect(device.notifications).toMatchObject([{ content: { title: 'Entry verified' } }]);
  expect(await screen.findByRole('radio', { name: 'Unread 1' })).toBeOnTheScreen();
});

it('opens the screen of the notification that launched the app', async () => {
  const college = await createCollege();
  await sendVerificationAlert(college);
  const [alert] = await listInbox(college.resident);
  const data = { ...alert, path: '/account/edit' };
  await device.tapNotification({ content: { data }, trigger: null });

  await renderApp({ user: college.resident });

  expect(await screen.findByLabelText('Full name')).toBeOnTheScreen();
  expect(device.lastResponse).toBeNull();
});

it('opens no second copy of the current screen', async () => {
  const { college } = await renderInbox();
  await sendVerificationAlert(college);
  const [alert] = await listInbox(college.resident);
  const data = { ...alert, path: '/notifications' };

  await act(() => device.tapNotification({ content: { data }, trigger: null }));

  expect(router.canGoBack()).toBe(false);
});

it('refreshes the open screen when the polled unread count rises', async () => {
  const { college } = await renderInbox();
  await sendVerificationAlert(college);

  await queryClient.refetchQueries({ queryKey: ['notifications', 'unread-count'] });

  expect(await screen.findByText('Entry verified')).toBeOnTheScreen();
});

it('removes shown notifications at sign-out', async () => {
  device.notifications = [{ content: { title: 'Entry verified' }, trigger: null }];

  await signOut();

  expect(device.notifications).toEqual([]);
});
