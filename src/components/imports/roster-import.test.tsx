import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { mockNextPick } from '@test/files/pickers';
import { createDeviceFile } from '@test/files/sample-files';
import { setOnline } from '@test/jest/network';
import { pressButton, renderApp } from '@test/jest/render-app';
import { createCollege } from '@test/test-server';

async function openRosterImport() {
  const { admin } = await createCollege();
  await renderApp({ user: admin, path: '/roster-import' });
  return [
    'Name,Email,Department,Designation',
    `Dr. Binod Sen,new.${admin.email},Paediatrics,Professor`,
    'Dr. Tara Bose,tara,Paediatrics,Professor',
  ].join('\n');
}

async function chooseFile(content: string, size = content.length) {
  const file = createDeviceFile('Roster.csv', 'text/csv', Buffer.from(content));
  mockNextPick('documents', { ...file, size });
  await pressButton('Choose file');
}

it('imports the valid rows and still lists the invalid one', async () => {
  await chooseFile(await openRosterImport());

  await pressButton('Import 1 person');

  expect(await screen.findByText('1 person imported')).toBeOnTheScreen();
  expect(screen.getByText(/Email: “tara” is not valid/)).toBeOnTheScreen();
});

it('keeps the preview when the confirmation fails offline', async () => {
  await chooseFile(await openRosterImport());
  await screen.findByText('Dr. Binod Sen');
  await setOnline(false);

  await pressButton('Import 1 person');

  expect(await screen.findByText(/reach the server/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 person' })).toBeEnabled();
});

it('names the missing column of an unreadable file', async () => {
  await openRosterImport();

  await chooseFile('Name,Mobile\nDr. Binod Sen,9876543210');

  expect(await screen.findByText('The header row needs the column “Email”.')).toBeOnTheScreen();
});

it('refuses an oversized file on the device', async () => {
  await chooseFile(await openRosterImport(), 6_000_000);

  expect(await screen.findByText(/File exceeds 5 MB/)).toBeOnTheScreen();
});

it('opens the share sheet with the template', async () => {
  await openRosterImport();

  await pressButton('Download template');

  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/roster\.xlsx$/),
      expect.anything(),
    ),
  );
});
