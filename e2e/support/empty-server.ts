import type { Page } from '@playwright/test';

import { startServerProcess } from '@test/server-process';
import { API_URL, serverClient } from '@test/test-server';

import { test as baseTest } from './fixtures';

interface Fixtures {
  /** The address of a server of this test's own, whose database is migrated and has no data. */
  emptyServerUrl: string;
  /** Opens a signed-out device whose API requests go to that server. */
  openDevice: () => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  emptyServerUrl: async ({ baseURL }, provide) => {
    const { port, stopServer } = await startServerProcess({ APP_URL: baseURL });
    serverClient.defaults.baseURL = `http://127.0.0.1:${port}`;
    await provide(serverClient.defaults.baseURL);
    serverClient.defaults.baseURL = API_URL;
    await stopServer();
  },
  openDevice: async ({ browser, emptyServerUrl }, provide) => {
    const pages: Page[] = [];
    await provide(async () => {
      const page = await browser.newPage();
      pages.push(page);
      await page.route(`${API_URL}/**`, (route) =>
        route.continue({ url: route.request().url().replace(API_URL, emptyServerUrl) }),
      );
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});
