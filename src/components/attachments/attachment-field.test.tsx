import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderAsync } from '@test/files/image-manipulator';
import { mockNextPick } from '@test/files/pickers';
import { createDeviceFile, JPEG_BYTES } from '@test/files/sample-files';
import { setOnline } from '@test/jest/network';
import { pressButton, renderApp } from '@test/jest/render-app';
import { fetchEntries } from '@test/sync/queue';
import { createCollege, createTestEntry } from '@test/test-server';

it('shows a photo taken offline, and sends it with the entry once online', async () => {
  const college = await createCollege();
  const { id } = await createTestEntry(college, { status: 'draft' });
  await renderApp({ user: college.resident, path: `/entries/${id}` });
  await pressButton('Edit');
  await setOnline(false);

  mockNextPick('camera', createDeviceFile('IMG_1.heic', 'image/heic', JPEG_BYTES));
  await pressButton('Add a photo or PDF');
  await pressButton('Take a photo');
  await screen.findByRole('button', { name: 'Remove attachment' });
  await pressButton('Submit');
  await screen.findByText('Unsynced');
  expect(await screen.findByRole('button', { name: /^Photo\.jpg.*JPG/ })).toBeOnTheScreen();

  await setOnline(true);
  await waitFor(async () =>
    expect(await fetchEntries(college.guide)).toMatchObject([{ attachment_name: 'Photo.jpg' }]),
  );
});

it('keeps the source sheet open while a photo is being prepared', async () => {
  await renderApp({ user: (await createCollege()).resident, path: '/entries/new' });
  mockNextPick('photos', createDeviceFile('IMG_1.jpg', 'image/jpeg', JPEG_BYTES));
  renderAsync.mockReturnValueOnce(new Promise(() => undefined));
  await pressButton('Add a photo or PDF');
  await pressButton('Choose a photo');

  await fireEvent(screen.getByText('Preparing…'), 'requestClose');

  expect(screen.getByText('Preparing…')).toBeOnTheScreen();
});
