import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { fetchScreenData, fillPath, storeSession, waitForScreen } from './open-screen';
import { findUnlistedRouteFiles } from './route-files';
import { getScreenName, SCREENS } from './route-table';

const TIMEOUT_PER_SCREEN_MS = 10_000;

function collectConsoleErrors(page: Page) {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(`${message.text()} ${message.location().url}`);
  });
  return errors;
}

async function findSeriousViolations(page: Page) {
  // Legacy mode omits the second page that axe opens to combine the results of frames.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  // `region` is slow, and its findings are never more than moderate.
  const { violations } = await axe.disableRules('region').analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('every route file has a row in the route table', () => {
  expect(findUnlistedRouteFiles()).toEqual([]);
});

// One page loads all the screens of a role, because it compiles the bundle only once.
for (const [role, screens] of Map.groupBy(SCREENS, ({ roles }) => roles[0])) {
  test(`no ${role} screen has a serious axe violation or a console error`, async ({ page }) => {
    test.setTimeout(test.info().timeout + screens.length * TIMEOUT_PER_SCREEN_MS);
    const consoleErrors = collectConsoleErrors(page);
    const data = await fetchScreenData('demo');
    await storeSession(page, role, data);

    for (const screen of screens) {
      await test.step(getScreenName(screen), async () => {
        await page.goto(fillPath(screen.path, data));
        await waitForScreen(page);

        expect.soft(await findSeriousViolations(page)).toEqual([]);
        expect.soft(consoleErrors.splice(0)).toEqual([]);
      });
    }
  });
}
