import { createApiClient, createTestEntry } from '@test/test-server';

import { expect, getButton, getField, getRadio, test } from './support/fixtures';
import { countInputEvents } from './support/input-events';

test('a verified entry shows the resident its feedback and counts toward progress', async ({
  openApp,
  college,
}) => {
  const entry = await createTestEntry(college);
  const guidePage = await openApp(college.guide, '/review');
  await getButton(guidePage, /^Open appendicectomy/).tap();
  await getRadio(guidePage, '4').tap();
  await getButton(guidePage, 'Sound technique').tap();

  await getButton(guidePage, 'Verify').tap();

  await expect(guidePage.getByText('Nothing to review.')).toBeVisible();
  const page = await openApp(college.resident, `/entries/${entry.id}`);
  await expect(page.getByText('Verified', { exact: true })).toBeVisible();
  await expect(page.getByText('4 / 5')).toBeVisible();
  await expect(page.getByText('Sound technique')).toBeVisible();
  await expect(page.getByText('1/2 performed')).toBeVisible();
});

test('a returned entry can be edited and resubmitted, and keeps the comment', async ({
  openApp,
  college,
}) => {
  const entry = await createTestEntry(college);
  const guidePage = await openApp(college.guide, `/reviews/${entry.id}`);
  await getButton(guidePage, 'Return').tap();
  await getField(guidePage, 'Comment').fill('Add the operative findings.');
  await getButton(guidePage, 'Return entry').tap();
  await expect(guidePage).not.toHaveURL(/reviews/);

  const page = await openApp(college.resident, `/entries/${entry.id}`);
  await getButton(page, 'Edit').tap();
  await getField(page, 'Notes').fill('Retrocaecal, not perforated.');
  // The entry's screen, with the same button, stays drawn below the form.
  await getButton(page, 'Resubmit').last().tap();

  await expect(page.getByText('You resubmitted')).toBeVisible();
  await expect(page.getByText('Add the operative findings.', { exact: true })).toBeVisible();
});

test('faculty of another department cannot open an entry by its id', async ({
  openApp,
  college,
}) => {
  const entry = await createTestEntry(college);
  const page = await openApp(college.other_department_hod, '/review');

  for (const path of [`/entries/${entry.id}`, `/reviews/${entry.id}`]) {
    const responsePromise = page.waitForResponse(`**/api${path}`);
    await page.goto(path);

    const response = await responsePromise;
    expect(response.status()).toBe(403);
    expect(await response.json()).toEqual({
      code: 'access_denied',
      message: 'You don’t have access to this.',
      fields: {},
    });
    await expect(page.getByText('You don’t have access to this')).toBeVisible();
  }
});

test('an open entry is scored and verified in 2 taps', async ({ openApp, college }) => {
  const entry = await createTestEntry(college);
  await createTestEntry(college, { title: 'Chest drain' });
  const api = await createApiClient(college.resident);
  const page = await openApp(college.guide, `/reviews/${entry.id}`);
  const counts = await countInputEvents(page);

  await getRadio(page, '4').tap();
  await getButton(page, 'Verify and next').tap();

  await expect(page.getByRole('heading', { name: 'Chest drain' })).toBeVisible();
  await expect.poll(async () => (await api.get(`/entries/${entry.id}`)).data.score).toBe(4);
  expect(await counts.jsonValue()).toEqual({ tapCount: 2, inputCount: 0 });
});

test('keys score and verify beside the list, except while typing', async ({ openApp, college }) => {
  await createTestEntry(college);
  const page = await openApp(college.guide, '/review');
  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(page.getByText('Choose an entry')).toBeVisible();
  await getButton(page, /^Open appendicectomy/).click();
  await expect(getRadio(page, '5')).toBeVisible();

  await page.keyboard.press('5');
  await getField(page, 'Strengths').pressSequentially('Very neat, 2 layers');
  await getField(page, 'Strengths').blur();
  await page.keyboard.press('v');

  await expect(page.getByText('Nothing to review.')).toBeVisible();
  const api = await createApiClient(college.resident);
  expect((await api.get('/feedback')).data.results).toMatchObject([
    { score: 5, strengths: 'Very neat, 2 layers' },
  ]);
});

test('the text typed after the R key is the comment', async ({ openApp, college }) => {
  const entry = await createTestEntry(college);
  const page = await openApp(college.guide, `/reviews/${entry.id}`);
  await expect(getRadio(page, '5')).toBeVisible();

  await page.keyboard.type('rAttach the 2 views');

  await expect(getField(page, 'Comment')).toHaveValue('Attach the 2 views');
});
