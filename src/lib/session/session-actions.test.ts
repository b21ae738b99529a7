import { getFeedbackDraft, setFeedbackDraft } from '@/lib/reviews/drafts';
import { network } from '@test/jest/network';
import { createCollege, createTokens } from '@test/test-server';

import { endSession, startSession } from './session-actions';
import { useSessionStore } from './session-store';

it('keeps new tokens when the account request fails', async () => {
  const tokens = await createTokens((await createCollege()).resident);
  network.isOnline = false;

  await startSession(tokens);

  expect(useSessionStore.getState().session?.refreshToken).toBe(tokens.refresh);
});

it('clears the feedback drafts that an interrupted sign-out left', async () => {
  setFeedbackDraft('entry-id', { score: 2, strengths: '', improvements: 'Knots', comment: '' });

  await startSession(await createTokens((await createCollege()).hod));

  expect(getFeedbackDraft('entry-id')).toBeUndefined();
});

it.each([
  ['resident', '/logbook'],
  ['unlinked_resident', '/'],
] as const)('after an expired session, sends the next user %s to %s', async (name, expected) => {
  const college = await createCollege();
  await startSession(await createTokens(college.resident));
  await endSession('expired');
  useSessionStore.setState({ requestedPath: '/logbook' });

  await startSession(await createTokens(college[name]));

  expect(useSessionStore.getState().requestedPath).toBe(expected);
});
