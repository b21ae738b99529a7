import { fireEvent, screen } from '@testing-library/react-native';

import type { Person } from '@/lib/api/generated/api.schemas';
import { createFacultyApplicant } from '@test/applicants';
import { limitPageSize, setOnline } from '@test/jest/network';
import { fillField, pressButton, pressRadio, renderApp } from '@test/jest/render-app';
import { createApiClient, createCollege, type TestCollege, type TestUser } from '@test/test-server';

let college: TestCollege;

beforeEach(async () => {
  college = await createCollege();
});

async function fetchPerson({ id }: TestUser) {
  const api = await createApiClient(college.admin);
  return (await api.get<Person>(`/people/${id}`)).data;
}

it('names the head whom an approval would replace', async () => {
  await createFacultyApplicant(college);
  await renderApp({ user: college.admin, path: '/people' });

  await pressRadio('Head of department');

  expect(await screen.findByText(/This replaces Dr. Kavita Shah/)).toBeOnTheScreen();
});

it('keeps a decline reason for a retry after a connection error', async () => {
  const applicant = await createFacultyApplicant(college);
  await renderApp({ user: college.admin, path: '/people' });
  await pressButton('Decline');
  await fillField('Reason', 'Choose Paediatrics.');
  await setOnline(false);
  await pressButton('Decline and tell them');
  await screen.findByRole('button', { name: 'Retry' });

  await setOnline(true);
  await pressButton('Retry');

  await screen.findByRole('radio', { name: 'Declined 1' });
  expect((await fetchPerson(applicant)).decline_reason).toBe('Choose Paediatrics.');
});

it('links the selected residents to one guide', async () => {
  await renderApp({ user: college.admin, path: '/people?filter=residents' });
  await pressButton('Select');
  await pressButton('Select all');
  await pressButton('Link guide');
  await pressButton('Guide: Choose');
  await pressRadio(/Dr. Vivek Iyer/);

  await pressButton('Link');

  await screen.findByRole('button', { name: 'Select' });
  expect((await fetchPerson(college.unlinked_guide)).resident_count).toBe(2);
});

it('widens a search that has no match in the current group', async () => {
  await renderApp({ user: college.admin, path: '/people?filter=residents' });
  await fireEvent.changeText(await screen.findByRole('searchbox'), 'leela');

  await pressButton('Search everyone');

  expect(await screen.findByText('Dr. Leela Menon')).toBeOnTheScreen();
});

it('gives a disabled guide’s residents to the chosen successor', async () => {
  await renderApp({ user: college.admin, path: `/people/${college.guide.id}` });
  await pressButton('Disable account');
  await pressButton('New guide for 1 resident: Choose');
  await pressRadio(/Dr. Vivek Iyer/);

  await pressButton('Disable');

  await screen.findByRole('button', { name: 'Enable account' });
  expect((await fetchPerson(college.resident)).course?.guide?.id).toBe(college.unlinked_guide.id);
});

it('warns that a guide’s move leaves residents without a guide', async () => {
  await renderApp({ user: college.admin, path: `/people/${college.guide.id}/edit` });
  await pressButton('Department: General Surgery');

  await pressRadio('Paediatrics');

  expect(await screen.findByText(/1 resident will need a new guide/)).toBeOnTheScreen();
});

it('saves a correction without undoing a concurrent edit', async () => {
  const residentApi = await createApiClient(college.resident);
  await renderApp({ user: college.admin, path: `/people/${college.resident.id}` });
  await pressButton('Edit profile');
  await fillField('Registration number', 'KMC/77');
  await residentApi.put('/me/profile', { full_name: 'Dr. Meera Menon' });

  await pressButton('Save');

  expect(await screen.findByText('KMC/77')).toBeOnTheScreen();
  expect(screen.getByText('Dr. Meera Menon')).toBeOnTheScreen();
});

it('selects the residents of every page', async () => {
  limitPageSize('/api/people');
  await renderApp({ user: (await createCollege()).admin, path: '/people?filter=residents' });
  await pressButton('Select');

  await pressButton('Select all');

  expect(await screen.findByText('2 selected in General Surgery')).toBeOnTheScreen();
});
