import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { setOnline } from '@test/jest/network';
import { fillField, pressButton, renderApp } from '@test/jest/render-app';
import { createCollege, PASSWORD, readLatestCode } from '@test/test-server';

async function submitCredentials(email: string, password: string) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

it('opens the requested screen after sign-in', async () => {
  const { resident } = await createCollege();
  await renderApp({ path: '/account/edit' });

  await submitCredentials(resident.email, PASSWORD);

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Dr. Meera Nair');
});

it('shows the reason for a refused password', async () => {
  const { resident } = await createCollege();
  await renderApp();

  await submitCredentials(resident.email, 'wrong');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'The email or password is not correct.',
  );
});

it('announces a field’s error to a screen reader', async () => {
  await renderApp();

  await submitCredentials('meera@example.edu', '');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Password: Enter your password.',
      { queue: true },
    ),
  );
});

it('offers a retry when the server is unreachable', async () => {
  await renderApp();
  await setOnline(false);

  await submitCredentials('meera@example.edu', PASSWORD);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('requests the email keyboard and credential autofill', async () => {
  await renderApp();

  expect(await screen.findByLabelText('Email')).toHaveProp('inputMode', 'email');
  expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');
});

it('requests the number pad and autofill for a code and a new password', async () => {
  const { resident } = await createCollege();
  await renderApp({ path: '/set-password' });
  await fillField('Email', resident.email);

  await pressButton('Send code');

  expect((await screen.findByLabelText('6-digit code')).props).toMatchObject({
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
  });
  expect(screen.getByLabelText('New password')).toHaveProp('autoComplete', 'new-password');
});

it('resets a forgotten password with an emailed code', async () => {
  const { resident } = await createCollege();
  await renderApp({ path: '/profile' });
  await fillField('Email', resident.email);
  await pressButton('Forgot password?');
  await pressButton('Send code');

  await fillField('New password', 'night-duty-again');
  await fillField('6-digit code', await readLatestCode(resident.email));
  await pressButton('Set password');

  expect(await screen.findByText('Dr. Meera Nair')).toBeOnTheScreen();
});
