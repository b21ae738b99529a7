import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { formatDate, getToday } from '@/lib/dates';
import { PASSWORD, readLatestCode } from '@test/test-server';

import { getButton, getField } from './fixtures';

/** Registers a new account and confirms its email. Returns the email. */
export async function signUp(page: Page, role: 'Resident' | 'Faculty') {
  const email = `${randomUUID()}@example.edu`;
  await page.goto('/');
  await getButton(page, 'Create an account').click();
  await page.getByRole('radio', { name: role }).click();
  await getField(page, 'Email').fill(email);
  await getField(page, 'Mobile number').fill('98765 43210');
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Create account').click();
  await getField(page, '6-digit code').waitFor();
  await getField(page, '6-digit code').fill(await readLatestCode(email));
  await getButton(page, 'Confirm email').click();
  return email;
}

export async function selectOption(page: Page, fieldLabel: string, optionLabel: string) {
  await getButton(page, new RegExp(`^${fieldLabel}`)).click();
  const sheet = page.getByRole('dialog').last();
  await getButton(sheet, 'Close').waitFor();
  // Only a long list has a search field.
  for (const searchField of await sheet.locator('input').all()) await searchField.fill(optionLabel);
  await sheet.getByText(optionLabel, { exact: true }).click();
}

export async function fillAffiliation(page: Page, fullName: string, collegeName: string) {
  await getField(page, 'Full name').fill(fullName);
  await selectOption(page, 'College', collegeName);
  await selectOption(page, 'Department', 'General Surgery');
}

/** Fills a resident's course details, with today as the admission date. */
export async function fillCourse(page: Page, batchYear = getToday().slice(0, 4)) {
  await selectOption(page, 'Specialty', 'MS General Surgery');
  await getField(page, 'Batch year').fill(batchYear);
  await getButton(page, /^Admission date/).click();
  await getButton(page.getByRole('dialog').last(), formatDate(getToday())).click();
  await getField(page, 'Registration number').fill('MMC/12345');
}
