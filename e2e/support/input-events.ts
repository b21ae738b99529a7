import type { Page } from '@playwright/test';

/** Counts the taps and text input that reach the page from now on. */
export async function countInputEvents(page: Page) {
  return page.evaluateHandle(() => {
    const counts = { tapCount: 0, inputCount: 0 };
    addEventListener('pointerdown', () => counts.tapCount++, true);
    addEventListener('input', () => counts.inputCount++, true);
    return counts;
  });
}
