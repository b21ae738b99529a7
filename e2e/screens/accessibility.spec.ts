import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { fetchScreenData, openPath, waitForScreen } from './open-screen';
import { findUnlistedRouteFiles } from './route-files';
import { getScreenName, SCREENS } from './route-table';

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
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('every route file has a row in the route table', () => {
  expect(findUnlistedRouteFiles()).toEqual([]);
});

for (const screen of SCREENS) {
  test(`${getScreenName(screen)} has no serious axe violation or console error`, async ({
    page,
  }) => {
    const consoleErrors = collectConsoleErrors(page);

    await openPath(page, screen.path, screen.roles[0], await fetchScreenData('demo'));
    await waitForScreen(page, screen);

    expect([...(await findSeriousViolations(page)), ...consoleErrors]).toEqual([]);
  });
}
