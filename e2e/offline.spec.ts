import { createApiClient } from '@test/test-server';

import { fillProcedure } from './support/entries';
import { expect, getButton, signIn, test } from './support/fixtures';
import { API_PATTERN, disconnectApi, fillQueue } from './support/queue';

const QUEUE_SIZE = 20;

test('two entries added offline show as unsynced, then reach the guide’s queue', async ({
  openApp,
  college,
}) => {
  const page = await openApp(college.resident, '/home');
  await expect(page.getByText('No entries yet — add your first activity')).toBeVisible();
  await page.context().setOffline(true);

  for (const title of ['Chest drain', 'Wound debridement']) {
    await fillProcedure(page, title);
    await getButton(page, 'Submit').click();
  }
  await expect(page.getByText('2 unsynced', { exact: true })).toBeVisible();

  await page.context().setOffline(false);
  await getButton(page, /unsynced/).waitFor({ state: 'hidden' });
  const api = await createApiClient(college.guide);
  await expect.poll(async () => (await api.get('/entries')).data.results.length).toBe(2);
  const guidePage = await openApp(college.guide, '/review');
  await expect(guidePage.getByText('Chest drain')).toBeVisible();
  await expect(guidePage.getByText('Wound debridement')).toBeVisible();
});

test('a photo picked offline survives a restart and reaches the guide', async ({
  openApp,
  college,
}) => {
  const page = await openApp(college.resident, '/logbook');
  await fillProcedure(page, 'Chest drain');
  await disconnectApi(page.context());
  await getButton(page, 'Add a photo or PDF').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a photo').click();
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(getButton(page, /^icon\.png/)).toBeVisible();
  await getButton(page, 'Submit').click();
  await expect(page.getByText('1 unsynced')).toBeVisible();

  await page.goto('about:blank');
  await page.context().unroute(API_PATTERN);
  await page.goto('/unsynced');

  await expect(page.getByText('Everything is synced')).toBeVisible();
  const { data } = await (await createApiClient(college.guide)).get('/entries');
  const guidePage = await openApp(college.guide, `/entries/${data.results[0].id}`);
  await getButton(guidePage, /^icon\.png.*PNG/).click();
  await expect(guidePage.getByRole('img', { name: 'icon.png' }).last()).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
});

test('two tabs share one queue and send each entry once', async ({ context, college }) => {
  const [page, otherTab] = [await context.newPage(), await context.newPage()];
  await signIn(page, college.resident, '/logbook');
  await signIn(otherTab, college.resident, '/postings');
  await expect(otherTab.getByText('No DRP postings yet')).toBeVisible();
  await disconnectApi(context);
  await fillProcedure(page, 'Chest drain');
  await getButton(page, 'Submit').click();
  await expect(otherTab.getByText('1 unsynced')).toBeVisible();
  await fillQueue(page, QUEUE_SIZE);
  await page.reload();
  await expect(page.getByText(`${QUEUE_SIZE} unsynced`)).toBeVisible();

  let writeCount = 0;
  context.on('requestfinished', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/api/entries')) writeCount += 1;
  });
  await getButton(page, /unsynced/).click();
  await context.unroute(API_PATTERN);

  await expect(page.getByText('Everything is synced')).toBeVisible();
  await expect(getButton(otherTab, /unsynced/)).toBeHidden();
  const { data } = await (await createApiClient(college.resident)).get('/dashboard');
  expect(data.resident.status_counts.submitted).toBe(QUEUE_SIZE);
  expect(writeCount).toBe(QUEUE_SIZE);
});

test('a new entry is stored without the Web Lock that tabs share', async ({ openApp, college }) => {
  const page = await openApp(college.resident, '/logbook');
  await fillProcedure(page, 'Chest drain');
  await page.evaluate(
    (name) => void navigator.locks.request(name, () => new Promise(() => {})),
    `countersign.queue.v1.${college.resident.id}.`,
  );

  await getButton(page, 'Submit').tap();

  await expect(page.getByText('1 unsynced')).toBeVisible();
});
