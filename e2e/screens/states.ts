import type { Page, Route } from '@playwright/test';

const LONG_NAME = 'Dr. Venkata Satyanarayana Subrahmanyam Chakravarthy Ayyagari';
const LONG_TITLE = 'Laparoscopic cholecystectomy with common bile duct clearance';
const COUNT_OFFSET = 1200;

/** The largest font scale of text inside each selector, as `maxFontSizeMultiplier` sets it. */
const FONT_SCALE_LIMITS = Object.entries({
  '[aria-hidden=true], [role=progressbar]': 1,
  '[role=tab]': 1.1,
  '.z-10.max-w-content, [role=dialog] [role=heading], [role=img]': 1.3,
  '[role=radiogroup].bg-input, .rounded-full, .bg-navy': 1.4,
  '[role=button][aria-label], .rounded-card[aria-label]': 1.5,
});

export interface ScreenState {
  college?: 'empty';
  /** Answers every API request but those for the account and the connection probe. */
  handleRequest?: (route: Route) => unknown;
  /** Passes the request for the account to `handleRequest` too. */
  includesAccount?: boolean;
  /** Applies to the rows of the overlay table too. */
  includesOverlays?: boolean;
  isLoading?: boolean;
  /** Changes the loaded page before each screenshot. */
  changePage?: (page: Page) => Promise<void>;
}

export function isScreenRequest({ pathname }: URL) {
  return pathname.startsWith('/api/') && !['/api/me', '/api/health'].includes(pathname);
}

function sendError(route: Route, status: number, code: string, message: string) {
  return route.fulfill({ status, json: { code, message, fields: {} } });
}

function lengthenValue(key: string, value: unknown) {
  if (typeof value === 'number' && value > 0 && key.endsWith('_count')) return value + COUNT_OFFSET;
  if (typeof value !== 'string') return value;
  if (key.endsWith('_name') && value.startsWith('Dr. ')) return LONG_NAME;
  return /(title|facility)$/.test(key) ? LONG_TITLE : value;
}

async function sendLongValues(route: Route) {
  const response = await route.fetch();
  if (response.headers()['content-type'] !== 'application/json') return route.fulfill({ response });
  return route.fulfill({ response, body: JSON.stringify(await response.json(), lengthenValue) });
}

/** A browser has no font scale, so this multiplies each text's size and column width once. */
function doubleFontSizes(page: Page) {
  return page
    .locator(':is([dir=auto], [style*=flex]):not([data-scaled])')
    .evaluateAll((elements, limits) => {
      for (const element of elements) {
        const scale = limits.find(([selector]) => element.closest(selector))?.[1] ?? 2;
        const { fontSize, lineHeight, flexBasis } = getComputedStyle(element);
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
        if (element.style.flexBasis) element.style.flexBasis = `calc(${flexBasis} * ${scale})`;
        element.dataset.scaled = '';
      }
    }, FONT_SCALE_LIMITS);
}

export const STATES: Record<string, ScreenState> = {
  default: { includesOverlays: true },
  empty: { college: 'empty' },
  loading: { handleRequest: () => undefined, isLoading: true },
  error: {
    handleRequest: (route) =>
      sendError(route, 500, 'server_error', 'Something went wrong. Please try again.'),
  },
  offline: { handleRequest: (route) => route.abort('internetdisconnected') },
  'no-access': {
    handleRequest: (route) =>
      sendError(route, 403, 'access_denied', 'You don’t have access to this.'),
  },
  'long-values': { handleRequest: sendLongValues, includesAccount: true, includesOverlays: true },
  'large-text': { changePage: doubleFontSizes, includesOverlays: true },
};
