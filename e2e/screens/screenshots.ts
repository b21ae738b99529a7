import { expect, test, type Page } from '@playwright/test';

import {
  fetchScreenData,
  fillPath,
  loadOverlay,
  storeSession,
  waitForData,
  waitForScreen,
} from './open-screen';
import { OVERLAYS } from './overlay-table';
import { findUnlistedRouteFiles } from './route-files';
import { getScreenName, SCREENS } from './route-table';
import { isScreenRequest, STATES, type ScreenState } from './states';

const OUTPUT_DIRECTORY = '.output/screenshots';
const SIZES = (process.env.SIZES ?? '390x844,360x640,820x1180,1280x800').split(',');
const THEMES = (['light', 'dark'] as const).filter(
  (theme) => process.env.THEMES?.includes(theme) ?? true,
);
const ROLES_WITHOUT_RECORDS = ['visitor', 'registrant', 'applicant', 'new_admin'];
// A virtualised list measures its rows over several frames after a resize.
const LAYOUT_DELAY_MS = 200;

async function routeRequests(page: Page, { handleRequest, includesAccount }: ScreenState) {
  if (!handleRequest) return;
  await page.route(isScreenRequest, handleRequest);
  if (includesAccount) await page.route('**/api/me', handleRequest);
}

async function saveScreenshots(page: Page, state: ScreenState, fileName: string) {
  for (const size of SIZES) {
    const [width, height] = size.split('x');
    await page.setViewportSize({ width: Number(width), height: Number(height) });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    // A wide size adds the detail pane, which loads its own data.
    if (!state.isLoading) await waitForData(page);
    for (const colorScheme of THEMES) {
      await page.emulateMedia({ colorScheme });
      await state.changePage?.(page);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${size}-${colorScheme}/${fileName}.png` });
    }
  }
}

test('every route file has a row in the route table', () => {
  expect(findUnlistedRouteFiles()).toEqual([]);
});

for (const [stateName, state] of Object.entries(STATES)) {
  for (const screen of SCREENS) {
    const screenName = getScreenName(screen);
    const slug = screenName.toLowerCase().match(/\w+/g)?.join('-');

    for (const role of screen.roles) {
      test(`${screenName} @${role} @${stateName}`, async ({ page }) => {
        const data = await fetchScreenData(state.college ?? 'demo');
        const path = fillPath(screen.path, data);
        const changesData = Boolean(state.college ?? state.handleRequest);
        test.skip(changesData && ROLES_WITHOUT_RECORDS.includes(role), 'The role has no records.');
        test.skip(path.includes('{'), 'The path needs a record.');

        await routeRequests(page, state);
        await storeSession(page, role, data);
        await page.goto(path);
        if (state.isLoading) await page.getByRole('heading').first().waitFor();
        else await waitForScreen(page);

        await saveScreenshots(page, state, `${stateName}/${role}-${slug}`);
        await page.unrouteAll({ behavior: 'ignoreErrors' });
      });
    }
  }

  for (const overlay of state.includesOverlays ? OVERLAYS : []) {
    const { name, role } = overlay;

    test(`overlay ${name} @${role} @${stateName}`, async ({ page }) => {
      await routeRequests(page, state);
      await loadOverlay(page, overlay);

      await saveScreenshots(page, state, `${stateName}/overlay-${name}`);
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    });
  }
}
