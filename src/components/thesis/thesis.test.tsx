import { act, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { PermissionStatus } from 'expo';
import { File } from 'expo-file-system';
import { requestCameraPermissionsAsync } from 'expo-image-picker';

import { listThesisItems } from '@/lib/api/generated/thesis-items';
import { mockNextPick } from '@test/files/pickers';
import { createDeviceFile, JPEG_BYTES } from '@test/files/sample-files';
import { network } from '@test/jest/network';
import { fillField, pressButton, renderApp } from '@test/jest/render-app';
import { createCollege, type TestCollege } from '@test/test-server';
import { createTestThesisItem, createTestThesisVersion } from '@test/thesis-items';

const NEW_CERTIFICATE_PATH = '/thesis-items/new?category=bcls_certificate';

let college: TestCollege;

beforeEach(async () => {
  college = await createCollege();
});

/** Lets the next upload reach the server, and drops its response. */
function dropNextUploadResponse() {
  const { sendRequest } = network;
  const spy = jest.spyOn(network, 'sendRequest').mockImplementation(async (config) => {
    const response = await sendRequest(config);
    if (!(config.data instanceof FormData)) return response;
    spy.mockRestore();
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });
}

async function fetchItems() {
  return (await act(() => listThesisItems())).results;
}

async function pickDocument(buttonName: string | RegExp, file = createDeviceFile()) {
  mockNextPick('documents', file);
  await pressButton(buttonName);
  await pressButton('Choose a file');
  await screen.findByText('PDF · 1 KB');
}

describe('a new item', () => {
  beforeEach(() => renderApp({ user: college.resident, path: NEW_CERTIFICATE_PATH }));

  it('uploads a camera photo as a compressed JPEG', async () => {
    mockNextPick('camera', createDeviceFile('0F3A.HEIC', 'image/heic'));
    await pressButton(/Add a file or photo/);
    await pressButton('Take a photo');
    await screen.findByText('Photo.jpg');
    await pressButton('Upload for review');

    await screen.findByText('Uploaded for review');
    expect(await fetchItems()).toMatchObject([
      { title: 'BCLS certificate', versions: [{ content_type: 'image/jpeg' }] },
    ]);
  });

  it('offers Settings when the camera is not allowed', async () => {
    jest.mocked(requestCameraPermissionsAsync).mockResolvedValueOnce({
      granted: false,
      canAskAgain: false,
      expires: 'never',
      status: PermissionStatus.DENIED,
    });
    await pressButton(/Add a file or photo/);
    await pressButton('Take a photo');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('shows why the server refused the file', async () => {
    const truncatedFile = createDeviceFile('a.pdf', 'application/pdf', Buffer.from('%PDF-1.4'));
    await pickDocument(/Add a file or photo/, truncatedFile);
    await pressButton('Upload for review');

    expect(await screen.findByText(/This PDF is incomplete or damaged/)).toBeOnTheScreen();
  });

  it('is created once, with its latest title, when the first response is lost', async () => {
    await pickDocument(/Add a file or photo/);
    dropNextUploadResponse();
    await pressButton('Upload for review');
    await screen.findByText(/Can’t reach the server/);
    await fillField('Title', 'BCLS provider course');
    await pressButton('Retry');

    await screen.findByText('Uploaded for review');
    expect(await fetchItems()).toMatchObject([{ title: 'BCLS provider course' }]);
  });
});

describe('an item', () => {
  it('gets one new version when the upload is retried after a lost response', async () => {
    const item = await createTestThesisItem(college);
    await renderApp({ user: college.resident, path: `/thesis-items/${item.id}` });
    await pickDocument('Upload new version');
    dropNextUploadResponse();
    await pressButton('Upload version 2');
    await pressButton('Retry upload');

    await screen.findByText('Version 2 uploaded');
    expect(await fetchItems()).toMatchObject([{ version: 2 }]);
  });

  it('opens an earlier PDF version in the system’s viewer', async () => {
    const item = await createTestThesisItem(college, createDeviceFile('First draft.pdf'));
    await createTestThesisVersion(college, item);
    const preview = jest.spyOn(File.prototype, 'preview');
    await renderApp({ user: college.guide, path: `/thesis-items/${item.id}` });
    await pressButton(/First draft.pdf/);

    await waitFor(() =>
      expect(preview).toHaveBeenCalledWith({
        mimeType: 'application/pdf',
        title: 'First draft.pdf',
      }),
    );
  });

  it('opens an image on the whole screen', async () => {
    const file = createDeviceFile('Poster.jpg', 'image/jpeg', JPEG_BYTES);
    const item = await createTestThesisItem(college, file);
    await renderApp({ user: college.guide, path: `/thesis-items/${item.id}` });
    await pressButton(/Poster.jpg/);

    expect(await screen.findByRole('button', { name: 'Share or save' })).toBeOnTheScreen();
  });

  it('lets a co-guide comment but not decide', async () => {
    const item = await createTestThesisItem(college);
    await renderApp({ user: college.co_guide, path: `/thesis-items/${item.id}` });
    await pressButton('Comment');
    await fillField('Your comment', 'Cite the 2024 trial.');
    await pressButton('Comment on version 1');

    expect(await screen.findByText('Under review')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });

  it('keeps the reviewer’s text when a newer version arrives before the decision', async () => {
    const item = await createTestThesisItem(college);
    await renderApp({ user: college.guide, path: `/thesis-items/${item.id}` });
    await pressButton('Accept');
    await fillField('Your comment', 'Well argued.');
    await createTestThesisVersion(college, item);
    await pressButton('Accept version 1');

    expect(await screen.findByText(/has changed since you opened it/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Well argued.')).toBeOnTheScreen();
  });
});
