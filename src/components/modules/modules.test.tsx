import { fireEvent, screen } from '@testing-library/react-native';

import { mockNextPick } from '@test/files/pickers';
import { createDeviceFile } from '@test/files/sample-files';
import { fillField, pressButton, pressRadio, renderApp } from '@test/jest/render-app';
import { createCollege, createTestEntry, type TestCollege } from '@test/test-server';

async function openSurgeryModule(college: TestCollege) {
  await renderApp({ user: college.admin, path: '/modules' });
  await pressButton(/MS General Surgery/);
}

it('lists the new count after an item is saved', async () => {
  await openSurgeryModule(await createCollege());
  await pressButton(/Open appendicectomy/);

  await fillField('Performed', '15');
  await pressButton('Save item');

  expect(await screen.findByText(/SAMPLE-01 · Requires 15\sperformed/)).toBeOnTheScreen();
});

it('refuses a new item without a count and keeps its title', async () => {
  await openSurgeryModule(await createCollege());
  await pressButton('Add item');

  await fillField('Title', 'Robotic docking');
  await pressButton('Save item');

  expect(await screen.findByText('Set at least one required count above zero.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Robotic docking');
});

it('returns to the module after its item is deleted', async () => {
  await openSurgeryModule(await createCollege());
  await pressButton(/Open appendicectomy/);

  await pressButton('Delete item');
  await pressButton('Delete');

  expect(await screen.findByText('No items yet')).toBeOnTheScreen();
});

it('offers no deletion for an item with entries', async () => {
  const college = await createCollege();
  await createTestEntry(college);
  await openSurgeryModule(college);

  await pressButton(/Open appendicectomy/);

  expect(await screen.findByText(/made inactive but not deleted/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete item' })).toBeNull();
});

async function previewConflictingFile() {
  const content = Buffer.from('Title,Performed\nOpen appendicectomy,9');
  await openSurgeryModule(await createCollege());
  await pressButton('Import');
  await pressButton(/From a spreadsheet/);
  mockNextPick('documents', createDeviceFile('Counts.csv', 'text/csv', content));
  await pressButton('Choose file');
  await screen.findByText('There is nothing new to import.');
}

it('lists every row when the chosen outcome has none left', async () => {
  await previewConflictingFile();
  await pressRadio(/^Kept/);

  await fireEvent.press(screen.getByRole('checkbox', { name: /Replace edits/ }));

  expect(await screen.findByRole('radio', { name: 'All 1', checked: true })).toBeOnTheScreen();
});

it('lets a file replace an edit only after the admin chooses so', async () => {
  await previewConflictingFile();

  await fireEvent.press(screen.getByRole('checkbox', { name: /Replace edits/ }));
  await pressButton('Import 1 item');

  expect(await screen.findByText('1 item imported')).toBeOnTheScreen();
});
