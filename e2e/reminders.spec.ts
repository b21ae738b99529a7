import type { Page } from '@playwright/test';

import { formatMonth } from '@/lib/dates';
import { findEmailLink, sendOverdueReminder } from '@test/reminders';

import { expect, getButton, signIn, test } from './support/fixtures';

const OVERDUE_TITLE = '1 monthly verification overdue';

/** Returns the list to which the title of each browser notification is appended. */
async function recordNotifications(page: Page) {
  const titles: string[] = [];
  await page.context().grantPermissions(['notifications']);
  await page.exposeFunction('recordNotification', (title: string) => titles.push(title));
  await page.addInitScript(() => {
    window.Notification = class extends Notification {
      // Chromium's headless shell reports 'denied' even after a grant.
      static override readonly permission = 'granted';

      constructor(title: string, options?: NotificationOptions) {
        super(title, options);
        Reflect.get(window, 'recordNotification')(title);
      }
    };
  });
  return titles;
}

test('a month pending for 7 days sends the HOD a push and an inbox item', async ({
  college,
  page,
}) => {
  const notificationTitles = await recordNotifications(page);
  await page.clock.install();
  const registration = page.waitForResponse('**/api/device-token');
  await signIn(page, college.hod, '/notifications');
  await registration;
  await expect(page.getByText('No notifications yet')).toBeVisible();

  const { id, month } = await sendOverdueReminder(college);
  await page.clock.fastForward('01:00');

  await expect.poll(() => notificationTitles).toContain(OVERDUE_TITLE);
  const inboxItem = getButton(page, new RegExp(`^${OVERDUE_TITLE}`));
  await expect(inboxItem).toContainText(`Dr. Meera Nair: ${formatMonth(month)}`);
  await inboxItem.click();
  await expect(page).toHaveURL(`/months/${id}`);
});

test('the link in a reminder email opens its screen after sign-in', async ({ college, page }) => {
  const { id, month } = await sendOverdueReminder(college);
  await expect.poll(() => findEmailLink(college.hod, OVERDUE_TITLE)).toBeDefined();

  await signIn(page, college.hod, await findEmailLink(college.hod, OVERDUE_TITLE));

  await expect(page).toHaveURL(`/months/${id}`);
  await expect(page.getByRole('heading', { name: formatMonth(month) })).toBeVisible();
});
