import type { BrowserContext, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { API_URL } from '@test/test-server';

export const API_PATTERN = `${API_URL}/**`;

/** Unlike `setOffline`, this still lets a page load the app, as a phone does from its storage. */
export function disconnectApi(context: BrowserContext) {
  return context.route(API_PATTERN, (route) => route.abort());
}

/** Fills the queue with copies of its only item, each with new ids and a later `queuedAt`. */
export async function fillQueue(page: Page, itemCount: number) {
  const [[key, value]] = await page.evaluate(() =>
    Object.entries(localStorage).filter(([name]) => name.startsWith('countersign.queue.v1.')),
  );
  const item = JSON.parse(value);
  const [write] = item.writes;
  const pairs = Array.from({ length: itemCount - 1 }, (_, index) => {
    const id = randomUUID();
    const record = { ...item.record, id: randomUUID() };
    const writes = [{ ...write, mutationId: randomUUID(), queuedAt: write.queuedAt + index + 1 }];
    return [key.replace(item.id, id), JSON.stringify({ ...item, id, record, writes })];
  });
  await page.evaluate(
    (rows) => rows.forEach(([name, json]) => localStorage.setItem(name, json)),
    pairs,
  );
}
