import { screen } from '@testing-library/react-native';

import { formatShortDay, formatWeek, getToday, getWeekStart, shiftDate } from '@/lib/dates';
import { createResidentApplicant } from '@test/applicants';
import { setOnline } from '@test/jest/network';
import { fillField, pressButton, pressRadio, renderApp } from '@test/jest/render-app';
import { createApiClient, createCollege, createTestEntry } from '@test/test-server';
import { createTestThesisItem } from '@test/thesis-items';

function getPastWeekStart(weekCount: number) {
  return shiftDate(getWeekStart(getToday()), -7 * weekCount);
}

async function openMissingWeek() {
  const college = await createCollege();
  await createTestEntry(college);
  await renderApp({ user: college.resident, path: '/home' });
  await pressButton('Add');
}

it('opens the form on the latest missing week', async () => {
  await openMissingWeek();

  const dayName = formatShortDay(getPastWeekStart(1));
  expect(await screen.findByRole('radio', { name: dayName })).toBeChecked();
});

it('counts a week as logged while its entry is unsynced', async () => {
  await openMissingWeek();
  await pressRadio('Open appendicectomy');
  await pressRadio('Assisted');
  await setOnline(false);

  await pressButton('Submit');

  const expectedText = `latest ${formatWeek(getPastWeekStart(2))}`;
  expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen();
});

it('tells a resident without a guide that they can save drafts', async () => {
  const college = await createCollege();

  await renderApp({ user: college.unlinked_resident, path: '/home' });

  expect(
    await screen.findByText('Awaiting faculty link. You can save drafts meanwhile.'),
  ).toBeOnTheScreen();
});

it('leads from the reason for a declined profile to its form', async () => {
  const college = await createCollege();
  const applicant = await createResidentApplicant(college);
  const adminApi = await createApiClient(college.admin);
  await adminApi.post(`/people/${applicant.id}/decline`, { reason: 'Wrong department.' });
  await renderApp({ user: applicant, path: '/home' });
  await screen.findByText('Your college declined your profile: “Wrong department.”');

  await pressButton('Edit profile');

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Dr. Nisha Verma');
});

it('resubmits a returned entry from a form that quotes the guide', async () => {
  const college = await createCollege();
  const { id, revision } = await createTestEntry(college);
  const guideApi = await createApiClient(college.guide);
  await guideApi.post(`/entries/${id}/return`, { revision, comment: 'Add the findings.' });
  await renderApp({ user: college.resident, path: `/entries/${id}/edit` });
  await screen.findByText('Dr. Anil Rao: “Add the findings.”');
  await fillField('Notes', 'Perforated tip');

  await pressButton('Resubmit');

  expect(await screen.findByRole('button', { name: 'Unverified: 1' })).toBeOnTheScreen();
});

it('alerts the resident to a thesis item that needs revision', async () => {
  const college = await createCollege();
  const { id, revision } = await createTestThesisItem(college);
  const guideApi = await createApiClient(college.guide);
  await guideApi.post(`/thesis-items/${id}/revise`, {
    revision,
    comment: 'Add the sample size.',
  });

  await renderApp({ user: college.resident, path: '/home' });

  expect(await screen.findByText('1 thesis item needs revision')).toBeOnTheScreen();
});
