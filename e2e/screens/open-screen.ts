import { expect, type Page } from '@playwright/test';

import { serverClient } from '@test/test-server';

import type { Overlay } from './overlay-table';
import type { Role } from './route-table';
import { getButton } from '../support/fixtures';

/** Mirrors `build_response` in server/dev/screen_routes.py. */
export interface ScreenData {
  sessions: Partial<Record<Role, { user_id: string; access: string; refresh: string }>>;
  params: Record<string, string | number | null>;
}

export async function fetchScreenData(college: 'demo' | 'empty') {
  return (await serverClient.post<ScreenData>(`/dev/screens/${college}`)).data;
}

/** A placeholder without a value stays in the result, unless it only opens a detail pane. */
export function fillPath(path: string, { params }: ScreenData) {
  return path
    .replace(/\{(\w+)\}/g, (placeholder, name) => String(params[name] ?? placeholder))
    .replace(/[?&]open\w+=\{.*/, '');
}

/** Makes every later load of `page` start with the session of `role`, without signing in. */
export async function storeSession(page: Page, role: Role, data: ScreenData) {
  const tokens = data.sessions[role];
  const session = tokens
    ? { userId: tokens.user_id, accessToken: tokens.access, refreshToken: tokens.refresh }
    : null;
  await page.addInitScript(
    (value) => sessionStorage.setItem('countersign.session', value),
    JSON.stringify({ state: { session }, version: 1 }),
  );
}

export function waitForData(page: Page) {
  return expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
}

/** Waits until the screen shows its data. */
export async function waitForScreen(page: Page) {
  await page.getByRole('heading').first().waitFor();
  await page.waitForLoadState('networkidle');
  await waitForData(page);
}

/** Runs the steps of `overlay` on its loaded screen, and waits until it shows its data. */
export async function openOverlay(page: Page, { steps, isFullScreen }: Overlay) {
  for (const step of steps) {
    await (typeof step === 'function' ? step(page) : getButton(page, step).first().click());
  }
  if (!isFullScreen) await page.getByRole('dialog').waitFor();
  await waitForData(page);
}

/** Loads the screen of `overlay` in the demo college, then opens `overlay`. */
export async function loadOverlay(page: Page, overlay: Overlay) {
  const data = await fetchScreenData('demo');
  await overlay.mockResponses?.(page);
  await storeSession(page, overlay.role, data);
  await page.goto(fillPath(overlay.path, data));
  await waitForScreen(page);
  await openOverlay(page, overlay);
}
