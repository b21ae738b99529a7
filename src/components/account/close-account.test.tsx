import { screen } from '@testing-library/react-native';

import { createFacultyApplicant } from '@test/applicants';
import { fillField, pressButton, renderApp } from '@test/jest/render-app';
import { createCollege, createTokens, PASSWORD } from '@test/test-server';

it('erases an account that is waiting for approval', async () => {
  const applicant = await createFacultyApplicant(await createCollege());
  await renderApp({ user: applicant });
  await pressButton('Close account');
  await fillField('Password', PASSWORD);

  await pressButton('Erase my account');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  await expect(createTokens(applicant)).rejects.toHaveProperty(
    'response.data.code',
    'invalid_credentials',
  );
});

it('tells the last admin to invite another first', async () => {
  const { admin } = await createCollege();
  await renderApp({ user: admin, path: '/admin-profile' });
  await pressButton('Close account');
  await fillField('Password', PASSWORD);

  await pressButton('Close my account');

  expect(await screen.findByRole('alert')).toHaveTextContent(/last admin. Invite another/);
});
