import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressRadio, renderApp } from '@test/jest/render-app';
import { createApiClient, createCollege } from '@test/test-server';

it('appoints a missing head from the overview', async () => {
  const { admin, hod } = await createCollege();
  await (await createApiClient(admin)).post(`/people/${hod.id}/disable`, {});
  await renderApp({ user: admin });
  await pressButton(/^General Surgery/);
  await pressButton(/^Appoint a head/);
  await pressButton('New head: Choose');
  await pressRadio(/Dr. Anil Rao/);

  await pressButton('Appoint');

  expect(await screen.findByRole('button', { name: /^Dr. Anil Rao.*Replace/ })).toBeOnTheScreen();
});

it('shows why a department name is refused', async () => {
  const { admin, department } = await createCollege();
  await renderApp({ user: admin, path: `/departments/${department.id}` });
  await pressButton('Rename');
  await fillField('Name', 'paediatrics');

  await pressButton('Save');

  expect(await screen.findByText(/already has a department with this name/)).toBeOnTheScreen();
});

it('shows why a specialty with residents stays', async () => {
  const { admin, department } = await createCollege();
  await renderApp({ user: admin, path: `/departments/${department.id}` });
  await pressButton('Remove MS General Surgery');

  await pressButton('Remove');

  expect(await screen.findByRole('alert')).toHaveTextContent(/still has residents/);
});
