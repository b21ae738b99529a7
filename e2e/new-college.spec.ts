import type { Page } from '@playwright/test';

import { PASSWORD, readLatestCode, readLatestEmail, serverClient } from '@test/test-server';

import { test } from './support/empty-server';
import { expect, getButton, getField } from './support/fixtures';
import { fillAffiliation, fillCourse, selectOption, signUp } from './support/sign-up';

const COLLEGE_NAME = 'Godavari Medical College';
const ADMIN_EMAIL = 'pg.office@example.edu';

async function acceptInvitation(page: Page, email: string) {
  await page.goto(String((await readLatestEmail(email)).match(/http\S+/)));
  await getButton(page, 'Send code').click();
  await getField(page, 'New password').fill(PASSWORD);
  await getField(page, '6-digit code').fill(await readLatestCode(email));
  await getButton(page, 'Set password').click();
}

test('a college goes from an empty database to a verified entry', async ({ openDevice }) => {
  test.slow();
  const adminPage = await openDevice();
  const hodPage = await openDevice();
  const residentPage = await openDevice();

  await test.step('the operator creates the college and its admin sets a password', async () => {
    await serverClient.post('/dev/commands/create-college', [
      `--name=${COLLEGE_NAME}`,
      '--state=Telangana',
      '--admin-name=Sunita Pawar',
      `--admin-email=${ADMIN_EMAIL}`,
    ]);
    await acceptInvitation(adminPage, ADMIN_EMAIL);
    await expect(adminPage.getByText('0 of 5 steps done')).toBeVisible();
  });

  await test.step('the admin names a privacy contact and adds a department', async () => {
    await getButton(adminPage, /^Name a privacy contact/).click();
    await getField(adminPage, 'Contact').fill(ADMIN_EMAIL);
    await getButton(adminPage, 'Save').click();
    await getButton(adminPage, /^Add departments/).click();
    await getButton(adminPage, 'Add department').click();
    await selectOption(adminPage, 'Specialties', 'MS General Surgery');
    await getButton(adminPage, 'Done').click();
    await getButton(adminPage, 'Create department').click();
    await expect(getButton(adminPage, /^General Surgery.*No HOD/)).toBeVisible();
  });

  await test.step('a professor and a resident sign up', async () => {
    await signUp(hodPage, 'Faculty');
    await fillAffiliation(hodPage, 'Dr. Nisha Verma', COLLEGE_NAME);
    await getField(hodPage, 'Designation').fill('Professor');
    await getButton(hodPage, 'Save profile').click();
    await signUp(residentPage, 'Resident');
    await fillAffiliation(residentPage, 'Dr. Arjun Patil', COLLEGE_NAME);
    await fillCourse(residentPage);
    await getButton(residentPage, 'Save profile').click();
    await expect(hodPage.getByText('Waiting for approval')).toBeVisible();
    await expect(residentPage).toHaveURL('/home');
  });

  await test.step('the admin approves and links them', async () => {
    await adminPage.goto('/people');
    await adminPage.getByRole('radio', { name: 'Head of department' }).click();
    await getButton(adminPage, 'Approve').first().click();
    await expect(adminPage.getByText('Head of department: Dr. Nisha Verma')).toBeVisible();
    await selectOption(adminPage, 'Guide', 'Dr. Nisha Verma');
    await getButton(adminPage, 'Approve and link').click();
    await adminPage.getByRole('tab', { name: 'Overview' }).click();
    await expect(adminPage.getByText('Everyone is linked')).toBeVisible();
    await expect(adminPage.getByText('Set up your college')).toBeHidden();
  });

  await test.step('the resident submits a procedure of the bundled module', async () => {
    await residentPage.goto('/entries/new');
    await getField(residentPage, 'Procedure or diagnostic task').fill('append');
    await getButton(residentPage, /^Appendectomy/).click();
    await residentPage.getByRole('radio', { name: 'Performed', exact: true }).click();
    const pendingResponse = residentPage.waitForResponse((response) => response.status() === 201);
    await getButton(residentPage, 'Submit').click();
    await pendingResponse;
  });

  await test.step('the guide verifies it', async () => {
    await hodPage.goto('/review');
    await getButton(hodPage, /Appendectomy/).click();
    await hodPage.getByRole('radio', { name: '4', exact: true }).click();
    await getButton(hodPage, 'Verify').click();
    await expect(hodPage.getByText('Entry verified')).toBeVisible();
  });

  await residentPage.goto('/logbook');
  await expect(getButton(residentPage, /^Appendectomy.*Verified/)).toBeVisible();
});
