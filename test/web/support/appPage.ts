import type { Browser, BrowserContext, Page, ViewportSize } from '@playwright/test';

import type { Language, THEME_NAMES } from '@domain/fields';

import type { TestUser, Tokens } from './devApi';
import { getApiUrl, getPreviewUrl } from './serverUrls';

export interface AppOptions {
  /** Without a user the app opens signed out. */
  user?: TestUser;
  language?: Language;
  theme?: (typeof THEME_NAMES)[number];
  textSize?: 'standard' | 'large' | 'largest';
  /** The device's IANA time zone. Defaults to Europe/London. */
  timeZone?: string;
  viewport?: ViewportSize;
  safeAreaInsets?: { top: number; bottom: number };
  /** Granted browser permissions, such as `camera` and `microphone`. */
  permissions?: string[];
  /** A deep link, such as `/join#token`. */
  path?: string;
  /** Runs before the first load, to install routes or a clock. */
  preparePage?: (page: Page) => Promise<unknown>;
}

const DEVICE_LOCALES: Record<Language, string> = {
  en: 'en-GB',
  'zh-Hans': 'zh-CN',
  'zh-Hant': 'zh-TW',
};

/** Creates a browser context that stands for one phone, with its own storage. */
export function createDeviceContext(
  browser: Browser,
  options: AppOptions,
  tokens: Tokens | undefined,
): Promise<BrowserContext> {
  const { user, language = 'en', theme, textSize, viewport, permissions } = options;
  const preferences = { language, theme, textSize, lastSpaceId: user?.spaceId };
  const storage = {
    'kinyard.apiUrl': getApiUrl(),
    'kinyard.preferences': JSON.stringify({ state: preferences, version: 0 }),
    ...(tokens && { 'kinyard.tokens': JSON.stringify(tokens) }),
  };
  const localStorage = Object.entries(storage).map(([name, value]) => ({ name, value }));

  return browser.newContext({
    baseURL: getPreviewUrl(),
    locale: DEVICE_LOCALES[language],
    timezoneId: options.timeZone ?? 'Europe/London',
    permissions,
    storageState: { cookies: [], origins: [{ origin: getPreviewUrl(), localStorage }] },
    ...(viewport && { viewport }),
  });
}

/** Calls `reportFailure` for each uncaught error, and each request to a host that is not ours. */
export function monitorPage(page: Page, reportFailure: (description: string) => void): void {
  const allowedHosts = [getApiUrl(), getPreviewUrl()].map((url) => new URL(url).host);

  function checkHost(url: string): void {
    // blob: and data: URLs have no host.
    const { host } = new URL(url);
    if (host && !allowedHosts.includes(host)) reportFailure(`Third-party request: ${url}`);
  }

  page.on('pageerror', (error) => reportFailure(`Page error: ${error.stack ?? error.message}`));
  page.on('websocket', (socket) => checkHost(socket.url()));
  page.context().on('request', (request) => checkHost(request.url()));
}

export async function loadApp(page: Page, options: AppOptions): Promise<void> {
  if (options.safeAreaInsets) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: options.safeAreaInsets });
  }
  await options.preparePage?.(page);
  await page.goto(options.path ?? '/');
}
