import { screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';

import * as text from '@/lib/text';
import { fillField, pressButton, renderApp } from '@test/jest/render-app';
import { createApiClient, createCollege, PASSWORD, readLatestCode } from '@test/test-server';

async function submitSignUp(email: string, mobile: string) {
  await renderApp({ path: '/sign-up' });
  await fillField('Email', email);
  await fillField('Mobile number', mobile);
  await fillField('Password', PASSWORD);
  await pressButton('Create account');
}

it('leads from sign-up through the emailed code to profile set-up', async () => {
  const email = `${randomUUID()}@example.edu`;
  await submitSignUp(email, '98765 43210');
  await screen.findByLabelText('6-digit code');

  await fillField('6-digit code', await readLatestCode(email));
  await pressButton('Confirm email');

  expect(await screen.findByRole('heading', { name: 'Set up your profile' })).toBeOnTheScreen();
});

it('shows the server error beside a mobile number that is not Indian', async () => {
  await submitSignUp(`${randomUUID()}@example.edu`, '+1 415 555 2671');

  expect(await screen.findByHintText(/Indian mobile number/)).toHaveDisplayValue('+1 415 555 2671');
});

it('shows an edited name on the profile', async () => {
  await renderApp({ user: (await createCollege()).guide, path: '/faculty-profile' });
  await pressButton('Edit details');

  await fillField('Full name', 'Dr. Anil K. Rao');
  await pressButton('Save');

  expect(await screen.findByText('Dr. Anil K. Rao')).toBeOnTheScreen();
});

it('saves the name of an account without a mobile number', async () => {
  const email = `${randomUUID()}@example.edu`;
  const adminApi = await createApiClient((await createCollege()).admin);
  await adminApi.post('/people/invite-admin', { email, full_name: 'Asha Pilai' });
  await adminApi.post('/auth/request-password-reset', { email });
  const code = await readLatestCode(email);
  const { data } = await adminApi.post('/auth/reset-password', { email, code, password: PASSWORD });
  await renderApp({ user: { id: data.user_id, email }, path: '/account/edit' });

  await fillField('Full name', 'Asha Pillai');
  await pressButton('Save');

  expect(await screen.findByText('Details saved')).toBeOnTheScreen();
});

it('stays signed in after a password change', async () => {
  await renderApp({ user: (await createCollege()).resident, path: '/profile' });
  await pressButton('Change password');

  await fillField('Current password', PASSWORD);
  await fillField('New password', 'night-duty-again');
  await pressButton('Save password');

  expect(await screen.findByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
});

it('denies a screen of another role', async () => {
  await renderApp({ user: (await createCollege()).resident, path: '/admin-profile' });

  expect(await screen.findByText('You don’t have access to this')).toBeOnTheScreen();
});

it('leads to the home screen from a screen that keeps failing to render', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(text, 'formatMobile').mockImplementation(() => {
    throw new Error('Rendering failed.');
  });
  await renderApp({ user: (await createCollege()).resident, path: '/profile' });
  await screen.findByRole('heading', { name: 'Something went wrong' });

  await pressButton('Go to my home screen');

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});
