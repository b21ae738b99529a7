import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { network, setOnline } from '@test/jest/network';
import { pressButton, pressRadio, renderApp } from '@test/jest/render-app';
import { FAULTS } from '@test/sync/faults';
import {
  createApiClient,
  createCollege,
  createTestEntry,
  verifyTestEntry,
} from '@test/test-server';

it('passes the exported PDF to the share sheet', async () => {
  await renderApp({ user: (await createCollege()).resident, path: '/export' });

  await pressButton('Export PDF');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = jest.mocked(shareAsync).mock.calls[0];
  expect(await new File(uri).text()).toMatch(/^%PDF-[^]*%%EOF\s*$/);
});

it('recounts the included entries for another period', async () => {
  const college = await createCollege();
  await verifyTestEntry(college, await createTestEntry(college));
  await renderApp({ user: college.resident, path: '/export' });
  await screen.findByText('Included: 1 verified entry');

  await pressRadio('Last month');

  expect(await screen.findByText('Included: 0 verified entries')).toBeOnTheScreen();
});

it('says that export needs a connection', async () => {
  await renderApp({ user: (await createCollege()).resident, path: '/export' });
  await screen.findByRole('button', { name: 'Export PDF' });

  await setOnline(false);

  expect(screen.getByText('You’re offline. Export needs a connection.')).toBeOnTheScreen();
});

it('revokes a past export', async () => {
  const { resident } = await createCollege();
  await (await createApiClient(resident)).post('/export', {});
  await renderApp({ user: resident, path: '/export/history' });

  await pressButton('Revoke');
  await pressButton('Revoke export');

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
});

it('keeps the period chips when a period’s preview fails', async () => {
  await renderApp({ user: (await createCollege()).resident, path: '/export' });
  await screen.findByText(/^Included/);
  jest.spyOn(network, 'sendRequest').mockImplementation(FAULTS.serverError);

  await pressRadio('Last month');

  expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Last month' })).toBeChecked();
});
