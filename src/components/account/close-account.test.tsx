import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { getAutosaveKey } from '@/lib/entries/autosave';
import { createFacultyApplicant } from '@test/applicants';
import { fillField, pressButton, renderApp } from '@test/jest/render-app';
import { createCollege, createTokens, PASSWORD, type TestUser } from '@test/test-server';

async function eraseAccount(user: TestUser) {
  await renderApp({ user });
  await pressButton('Close account');
  await fillField('Password', PASSWORD);
  await pressButton('Erase my account');
}

it('erases an account that is waiting for approval', async () => {
  const applicant = await createFacultyApplicant(await createCollege());

  await eraseAccount(applicant);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  await expect(createTokens(applicant)).rejects.toHaveProperty(
    'response.data.code',
    'invalid_credentials',
  );
});

it('deletes only the erased account’s data from the device', async () => {
  const college = await createCollege();
  const applicant = await createFacultyApplicant(college);
  const ownKey = getAutosaveKey(applicant.id);
  const otherKey = getAutosaveKey(college.resident.id);
  await AsyncStorage.multiSet([ownKey, otherKey].map((key) => [key, '{}']));

  await eraseAccount(applicant);

  await waitFor(async () => expect(await AsyncStorage.getItem(ownKey)).toBeNull());
  expect(await AsyncStorage.getItem(otherKey)).toBe('{}');
});

it('tells the last admin to invite another first', async () => {
  const { admin } = await createCollege();
  await renderApp({ user: admin, path: '/admin-profile' });
  await pressButton('Close account');
  await fillField('Password', PASSWORD);

  await pressButton('Close my account');

  expect(await screen.findByRole('alert')).toHaveTextContent(/last admin. Invite another/);
});
