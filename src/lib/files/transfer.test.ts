import type { AxiosRequestConfig } from 'axios';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createThesisItem, downloadThesisVersion } from '@/lib/api/generated/thesis-items';
import { signOut, startSession } from '@/lib/session/session-actions';
import { createDeviceFile, PDF_BYTES } from '@test/files/sample-files';
import { network } from '@test/jest/network';
import { createCollege, createTokens } from '@test/test-server';

import { deleteFile, openFile } from './device-files';
import { MEGABYTE, type LocalFile } from './local-file';
import { downloadFile, uploadFile, type TransferOptions } from './transfer';

describe('a running upload', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** Starts an upload that never settles, and returns its request options. */
  function startUpload(options?: TransferOptions) {
    return new Promise<AxiosRequestConfig>((resolve) => {
      void uploadFile(
        createDeviceFile(),
        (_part, config) => new Promise(() => resolve(config)),
        options,
      );
    });
  }

  it('is aborted after 15 s without progress', async () => {
    const config = await startUpload();
    jest.advanceTimersByTime(15_000);
    expect(config.signal?.aborted).toBe(true);
  });

  it('outlasts 15 s while it makes progress', async () => {
    const config = await startUpload();
    for (const progress of [0.25, 0.5, 0.75]) {
      jest.advanceTimersByTime(14_000);
      config.onUploadProgress?.({ progress, loaded: 1, bytes: 1, lengthComputable: true });
    }
    expect([config.timeout, config.signal?.aborted]).toEqual([0, false]);
  });

  it('is aborted by its caller', async () => {
    const controller = new AbortController();
    const config = await startUpload({ signal: controller.signal });
    controller.abort();
    expect(config.signal?.aborted).toBe(true);
  });
});

describe('with the server', () => {
  beforeEach(async () => startSession(await createTokens((await createCollege()).resident)));

  function uploadItem(file: LocalFile) {
    return uploadFile(file, (part, config) =>
      createThesisItem({ category: 'synopsis', title: 'Drains', file: part }, config),
    );
  }

  function downloadVersion(itemId: string, number = 1) {
    return downloadFile({ name: 'Synopsis.pdf', type: 'application/pdf' }, (config) =>
      downloadThesisVersion(itemId, number, config),
    );
  }

  it('keeps a long name in another script', async () => {
    const name = 'हर्निया की शल्य चिकित्सा के बाद नली के उपयोग पर शोध 100%25.pdf';
    const item = await uploadItem(createDeviceFile(name));
    expect(item.versions[0]?.file_name).toBe(name);
  });

  it('downloads the bytes of a file larger than one chunk', async () => {
    const bytes = Buffer.concat([PDF_BYTES, Buffer.alloc(1.5 * MEGABYTE, 'abcdefg'), PDF_BYTES]);
    const item = await uploadItem(createDeviceFile('a.pdf', 'application/pdf', bytes));

    const { uri } = await downloadVersion(item.id);

    expect(bytes.equals(await new File(uri).bytes())).toBe(true);
  });

  it('gives the server’s message for a refused download', async () => {
    const item = await uploadItem(createDeviceFile());
    await expect(downloadVersion(item.id, 2)).rejects.toThrow('You don’t have access to this.');
  });

  it('does not take a Wi-Fi login page for the file', async () => {
    jest.spyOn(network, 'sendRequest').mockImplementation(async (config) => ({
      config,
      status: 200,
      statusText: 'OK',
      headers: { 'content-type': 'text/html' },
      data: Buffer.from('<html>Sign in to the hospital network</html>'),
    }));
    await expect(downloadVersion('item')).rejects.toMatchObject({ code: 'connection_failed' });
  });

  it('deletes downloads at sign-out', async () => {
    const { uri } = await downloadVersion((await uploadItem(createDeviceFile())).id);
    await signOut();
    expect(new File(uri).exists).toBe(false);
  });
});

it('names a picked file that the system has since removed', async () => {
  const file = createDeviceFile();
  deleteFile(file.uri);
  await expect(uploadFile(file, jest.fn())).rejects.toThrow(/no longer on the device/);
});

it('offers the share sheet on a phone without a PDF viewer', async () => {
  jest.spyOn(File.prototype, 'canPreview').mockResolvedValue(false);
  const file = createDeviceFile();
  await openFile(file);
  expect(shareAsync).toHaveBeenCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: file.type }),
  );
});
