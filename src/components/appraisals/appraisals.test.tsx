import { fireEvent, screen, within } from '@testing-library/react-native';

import { formatQuarter, getAppraisalPath } from '@/lib/appraisals/quarters';
import { SCORE_LABELS } from '@/lib/appraisals/scores';
import { createTestAppraisal, listCourseQuarters } from '@test/appraisals';
import { setOnline } from '@test/jest/network';
import { fillField, pressButton, renderApp } from '@test/jest/render-app';
import { createApiClient, createCollege, type TestCollege } from '@test/test-server';

async function createCourse() {
  const college = await createCollege();
  const [quarter, previousQuarter] = await listCourseQuarters(college);
  const formPath = getAppraisalPath(college.resident.id, quarter);
  return { college, quarter, previousQuarter, formPath };
}

async function chooseEveryScore(score: string) {
  for (const label of Object.values(SCORE_LABELS)) {
    const group = await screen.findByLabelText(label);
    await fireEvent.press(within(group).getByRole('radio', { name: score }));
  }
}

async function listAppraisals(college: TestCollege) {
  const api = await createApiClient(college.hod);
  return (await api.get('/appraisals')).data.results;
}

it('marks each missing score instead of submitting', async () => {
  const { college, formPath } = await createCourse();
  await renderApp({ user: college.hod, path: formPath });

  await pressButton('Submit appraisal');

  expect(await screen.findAllByText('Choose a score from 1 to 5.')).toHaveLength(5);
});

it('saves a draft after a cancelled confirmation', async () => {
  const { college, formPath } = await createCourse();
  await renderApp({ user: college.hod, path: formPath });
  await chooseEveryScore('4');

  await pressButton('Submit appraisal');
  await pressButton('Cancel');
  await pressButton('Save draft');

  await screen.findByText('Residents');
  expect(await listAppraisals(college)).toMatchObject([{ status: 'draft', skills: 4 }]);
});

it('reopens a saved draft with its remarks', async () => {
  const college = await createCollege();
  await renderApp({ user: college.hod, path: '/appraisals' });
  await pressButton(/Meera Nair/);
  await fillField('Remarks', 'Steady progress.');
  await pressButton('Save draft');

  await pressButton(/Meera Nair.*Draft/);

  expect(await screen.findByLabelText('Remarks')).toHaveDisplayValue('Steady progress.');
});

it('shows the previous score beside its field', async () => {
  const { college, previousQuarter, formPath } = await createCourse();
  await createTestAppraisal(college, previousQuarter, { skills: 2 });

  await renderApp({ user: college.hod, path: formPath });

  expect((await screen.findByText('Skills')).parent).toHaveTextContent(/last quarter: 2/);
});

it('keeps the remarks after a save fails offline', async () => {
  const { college, formPath } = await createCourse();
  await renderApp({ user: college.hod, path: formPath });
  await fillField('Remarks', 'Steady progress.');
  await setOnline(false);

  await pressButton('Save draft');

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Remarks')).toHaveDisplayValue('Steady progress.');
});

it('replaces a draft from another device after a warning', async () => {
  const { college, quarter, formPath } = await createCourse();
  await renderApp({ user: college.hod, path: formPath });
  await fillField('Remarks', 'From this phone.');
  await createTestAppraisal(college, quarter, { status: 'draft' });

  await pressButton('Save draft');
  await screen.findByText(/Saving again replaces that draft/);
  await pressButton('Save draft');

  await screen.findByText('Residents');
  expect(await listAppraisals(college)).toMatchObject([{ remarks: 'From this phone.' }]);
});

it('shows a guide no form', async () => {
  const { college, formPath } = await createCourse();

  await renderApp({ user: college.guide, path: formPath });

  expect(await screen.findByText('Not submitted yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save draft' })).toBeNull();
});

it('describes the trend chart in text', async () => {
  const { college, quarter, previousQuarter } = await createCourse();
  await createTestAppraisal(college, previousQuarter, { aetcom_score: 2 });
  await createTestAppraisal(college, quarter, { aetcom_score: 4 });

  await renderApp({ user: college.resident, path: '/my-appraisals' });

  const expected = `AETCOM: 2 in ${formatQuarter(previousQuarter)}, 4 in ${formatQuarter(quarter)}`;
  expect(await screen.findByLabelText(new RegExp(expected))).toBeOnTheScreen();
});
