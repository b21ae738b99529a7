import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import {
  fetchScreenData,
  fillPath,
  loadOverlay,
  openOverlay,
  storeSession,
  waitForScreen,
} from './open-screen';
import { OVERLAYS, type Overlay } from './overlay-table';
import { findUnlistedRouteFiles } from './route-files';
import { getScreenName, SCREENS } from './route-table';

const TIMEOUT_PER_VIEW_MS = 10_000;

function collectConsoleErrors(page: Page) {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(`${message.text()} ${message.location().url}`);
  });
  return errors;
}

async function findSeriousViolations(page: Page, selector = 'html') {
  // Legacy mode omits the second page that axe opens to combine the results of frames.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  // `region` is slow, and its findings are never more than moderate.
  const { violations } = await axe.include(selector).disableRules('region').analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

async function closeDialogs(page: Page) {
  const dialogs = page.locator('[aria-modal=true]');
  for (let dialogCount = await dialogs.count(); dialogCount > 0; dialogCount--) {
    await page.keyboard.press('Escape');
    await expect(dialogs).toHaveCount(dialogCount - 1);
  }
}

/** Such an overlay leaves its screen in another state. */
function needsOwnPage({ mockResponses, isFullScreen }: Overlay) {
  return Boolean(mockResponses ?? isFullScreen);
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('every route file has a row in the route table', () => {
  expect(findUnlistedRouteFiles()).toEqual([]);
});

// One page loads all the screens of a role, because it compiles the bundle only once.
for (const [role, screens] of Map.groupBy(SCREENS, ({ roles }) => roles[0])) {
  const overlays = OVERLAYS.filter((overlay) => overlay.role === role && !needsOwnPage(overlay));
  const paths = new Set([...screens, ...overlays].map(getScreenName));

  test(`no ${role} screen has a serious axe violation or a console error`, async ({ page }) => {
    test.setTimeout(test.info().timeout + (paths.size + overlays.length) * TIMEOUT_PER_VIEW_MS);
    const consoleErrors = collectConsoleErrors(page);
    const data = await fetchScreenData('demo');
    await storeSession(page, role, data);

    for (const path of paths) {
      await test.step(path, async () => {
        await page.goto(fillPath(path, data));
        await waitForScreen(page);
        expect.soft(await findSeriousViolations(page)).toEqual([]);

        for (const overlay of overlays.filter((overlay) => overlay.path === path)) {
          await openOverlay(page, overlay);
          expect.soft(await findSeriousViolations(page, '[role=dialog]'), overlay.name).toEqual([]);
          await closeDialogs(page);
        }
        expect.soft(consoleErrors.splice(0)).toEqual([]);
      });
    }
  });
}

for (const overlay of OVERLAYS.filter(needsOwnPage)) {
  test(`${overlay.name} has no serious axe violation`, async ({ page }) => {
    await loadOverlay(page, overlay);

    expect(
      await findSeriousViolations(page, overlay.isFullScreen ? 'html' : '[role=dialog]'),
    ).toEqual([]);
  });
}
