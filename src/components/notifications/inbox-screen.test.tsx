import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { setOnline } from '@test/jest/network';
import { pressButton, pressRadio, renderApp } from '@test/jest/render-app';
import { listInbox, sendVerificationAlert } from '@test/reminders';
import { createCollege } from '@test/test-server';

async function renderInbox(alertCount: number) {
  const college = await createCollege();
  for (let index = 0; index < alertCount; index++) await sendVerificationAlert(college);
  await renderApp({ user: college.resident, path: '/notifications' });
  return college;
}

it('shows an empty state without notifications', async () => {
  await renderInbox(0);

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

it('opens the screen of an item and marks the item as read', async () => {
  const { resident } = await renderInbox(1);
  const [alert] = await listInbox(resident);
  const push = jest.spyOn(router, 'push').mockImplementation();

  await pressButton(/Dr. Anil Rao verified your procedure entry/);

  expect(push).toHaveBeenCalledWith(alert.path);
  await waitFor(() => expect(screen.queryByText(/Unread ·/)).toBeNull());
});

it('removes an item that is marked as read from the unread filter', async () => {
  await renderInbox(1);
  await pressRadio('Unread 1');

  await pressButton('Mark as read: Entry verified');

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

it('marks all as read except an item that arrived after loading', async () => {
  const college = await renderInbox(2);
  await screen.findByRole('button', { name: 'Mark all read' });
  await sendVerificationAlert(college);

  await pressButton('Mark all read');

  expect(await screen.findByRole('radio', { name: 'Unread 1' })).toBeOnTheScreen();
});

it('reports that marking as read failed offline', async () => {
  await renderInbox(1);
  await screen.findByRole('button', { name: 'Mark all read' });
  await setOnline(false);

  await pressButton('Mark all read');

  expect(await screen.findByText('Not marked as read')).toBeOnTheScreen();
});
