import { act, fireEvent, screen } from '@testing-library/react-native';

import { queryClient } from '@/lib/api/query-client';
import { network, setOnline } from '@test/jest/network';
import { fillField, pressButton, pressRadio, renderApp } from '@test/jest/render-app';
import {
  createApiClient,
  createCollege,
  createTestEntry,
  verifyTestEntry,
} from '@test/test-server';

async function createQueue() {
  const college = await createCollege();
  const entry = await createTestEntry(college);
  await createTestEntry(college, { title: 'Chest drain' });
  return { college, entry, path: `/reviews/${entry.id}` };
}

/** Holds every verification request. The returned function then fails them. */
function holdVerifications() {
  const { promise, reject } = Promise.withResolvers<never>();
  const { sendRequest } = network;
  jest
    .spyOn(network, 'sendRequest')
    .mockImplementation((config) =>
      config.url?.endsWith('/verify') ? promise : sendRequest(config),
    );
  return () => act(() => reject(new Error('Timeout')));
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

describe('review', () => {
  it('asks for a score before verifying', async () => {
    const { college, path } = await createQueue();
    await renderApp({ user: college.guide, path });

    await pressButton('Verify and next');

    expect(await screen.findByText('Choose a score from 1 to 5.')).toBeOnTheScreen();
  });

  it('opens the next entry before the server answers', async () => {
    const { college, path } = await createQueue();
    await renderApp({ user: college.guide, path });
    holdVerifications();

    await pressRadio('4');
    await pressButton('Verify and next');

    expect(await findHeading('Chest drain')).toBeOnTheScreen();
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('offers a review that failed after the reviewer began the next', async () => {
    const { college, path } = await createQueue();
    await renderApp({ user: college.guide, path });
    const failVerifications = holdVerifications();
    await pressButton('Well prepared');
    await pressRadio('4');
    await pressButton('Verify and next');
    await findHeading('Chest drain');
    await pressRadio('3');

    await failVerifications();
    await pressButton('Open');

    expect(await screen.findByDisplayValue('Well prepared')).toBeOnTheScreen();
  });

  it('shows the changed entry and keeps the text after a conflict', async () => {
    const { college, entry, path } = await createQueue();
    await renderApp({ user: college.guide, path });
    await screen.findByText('1 of 2');
    await fillField('Strengths', 'Good exposure');
    const [hodApi, residentApi] = await Promise.all(
      [college.hod, college.resident].map(createApiClient),
    );
    await hodApi.post(`/entries/${entry.id}/return`, { revision: 1, comment: 'Add notes' });
    await residentApi.patch(`/entries/${entry.id}`, { notes: 'Retrocaecal', status: 'submitted' });

    await pressRadio('4');
    await pressButton('Verify and next');

    expect(await screen.findByText('Retrocaecal')).toBeOnTheScreen();
    expect(screen.getByText(/This entry changed after you opened it/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Strengths')).toHaveDisplayValue('Good exposure');
  });

  it('comes back to a skipped entry with its text', async () => {
    const { college, path } = await createQueue();
    await renderApp({ user: college.guide, path });
    await fillField('Improvements', 'Tie square knots');
    await pressButton('Skip');
    await findHeading('Chest drain');

    await pressRadio('4');
    await pressButton('Verify and next');

    expect(await screen.findByDisplayValue('Tie square knots')).toBeOnTheScreen();
  });

  it('says that verification needs a connection while offline', async () => {
    const { college, path } = await createQueue();
    await renderApp({ user: college.guide, path });
    await screen.findByText('1 of 2');

    await setOnline(false);

    expect(screen.getByText(/Verification needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Verify and next' })).toBeDisabled();
  });

  it('offers a co-guide feedback without a decision', async () => {
    const { college, path } = await createQueue();
    await renderApp({ user: college.co_guide, path });

    await fillField('Strengths', 'Calm');
    await pressButton('Send feedback');

    expect(await screen.findByText('1 saved')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Verify/ })).toBeNull();
  });
});

describe('queue', () => {
  it('filters by the resident in the link', async () => {
    const { college } = await createQueue();

    await renderApp({
      user: college.hod,
      path: `/review?residentId=${college.unlinked_resident.id}`,
    });

    expect(await screen.findByText('Nothing to review.')).toBeOnTheScreen();
    expect(await screen.findByRole('tab', { name: 'Review, 2 waiting' })).toBeOnTheScreen();
  });

  it('reports a selected entry that changed before the bulk verification', async () => {
    const { college, entry } = await createQueue();
    await renderApp({ user: college.hod, path: '/review' });
    await pressButton('Select');
    await fireEvent.press(screen.getByRole('checkbox', { name: /Open appendicectomy/ }));
    await verifyTestEntry(college, entry);

    await pressButton('Verify 1 entry');
    await pressButton('Verify');

    expect(await findHeading('1 entry was left out')).toBeOnTheScreen();
  });

  it('selects entries beyond the loaded page', async () => {
    const { college } = await createQueue();
    const { sendRequest } = network;
    jest.spyOn(network, 'sendRequest').mockImplementation((config) => {
      const isNextListPage = config.params?.cursor && !config.params.page_size;
      if (isNextListPage) return new Promise(() => {});
      return sendRequest({ ...config, params: { ...config.params, page_size: 1 } });
    });
    await renderApp({ user: college.hod, path: '/review' });

    await pressButton('Select');
    await pressButton('Select all');

    expect(await screen.findByRole('button', { name: 'Verify 2 entries' })).toBeOnTheScreen();
  });
});

it('shows the reason in the thread after the HOD reopens an entry', async () => {
  const { college, entry } = await createQueue();
  await verifyTestEntry(college, entry);
  await renderApp({ user: college.hod, path: `/entries/${entry.id}` });

  await pressButton('Reopen');
  await fillField('Reason', 'You assisted');
  await pressButton('Reopen entry');

  expect(await screen.findByText('Dr. Kavita Shah reopened')).toBeOnTheScreen();
  expect(screen.getByText('You assisted')).toBeOnTheScreen();
});

it('lists a new submission once the badge’s poll finds it', async () => {
  const college = await createCollege();
  await renderApp({ user: college.guide, path: '/review' });
  await screen.findByText('Nothing to review.');
  await createTestEntry(college);

  await queryClient.refetchQueries({ queryKey: ['queue-summary'] });

  expect(await screen.findByText('Open appendicectomy')).toBeOnTheScreen();
});
