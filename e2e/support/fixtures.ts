import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

import { createCollege, PASSWORD, type TestCollege } from '@test/test-server';

interface Fixtures {
  college: TestCollege;
  /** Opens the app on a separate device, signed in as `user`, at `path`. */
  openApp: (user: { email: string }, path?: string) => Promise<Page>;
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Page | Locator, label: string) {
  return scope.getByRole('textbox', { name: label, exact: true });
}

export function getRadio(scope: Page | Locator, name: string) {
  return scope.getByRole('radio', { name, exact: true });
}

export async function signIn(page: Page, { email }: { email: string }, path = '/') {
  await page.goto(path);
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Sign in').click();
  await expect(page).not.toHaveURL(/sign-in/);
}

export const test = baseTest.extend<Fixtures>({
  college: async ({}, provide) => provide(await createCollege()),
  openApp: async ({ browser }, provide) => {
    const pages: Page[] = [];
    await provide(async (user, path) => {
      const page = await browser.newPage();
      pages.push(page);
      await signIn(page, user, path);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

export { expect };
