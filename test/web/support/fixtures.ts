import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import { createInstance, type i18n } from 'i18next';

import { resources } from '@src/i18n/resources';

import { createDeviceContext, loadApp, monitorPage, type AppOptions } from './appPage';
import { DevApi, type DemoFamily } from './devApi';

export { expect };
export { captureScreen } from './captureScreen';
export { createEmailAddress, type DemoFamily, type DemoMember, type TestUser } from './devApi';

export interface ProjectOptions {
  /** Options of every `openApp` call in a Playwright project. */
  appDefaults: AppOptions;
}

interface Fixtures {
  devApi: DevApi;
  /** A demo family of this test's own. */
  family: DemoFamily;
  /** Opens the app on a new device. Each call has its own storage and sign-in. */
  openApp: (options?: AppOptions) => Promise<Page>;
  /** Translates `namespace:key` into the project's language, for locators that suit any language. */
  t: i18n['t'];
}

export const test = baseTest.extend<Fixtures & ProjectOptions>({
  appDefaults: [{}, { option: true }],

  devApi: async ({ request }, provide) => {
    const devApi = new DevApi(request);
    await provide(devApi);
    await devApi.disposeClients();
  },

  family: async ({ devApi, appDefaults }, provide) => {
    await provide(await devApi.createDemoFamily(appDefaults.language ?? 'en'));
  },

  openApp: async ({ browser, devApi, appDefaults }, provide) => {
    const contexts: BrowserContext[] = [];
    const failures: string[] = [];

    await provide(async (overrides) => {
      const options = { ...appDefaults, ...overrides };
      const tokens = options.user && (await devApi.signIn(options.user.email));
      const context = await createDeviceContext(browser, options, tokens);
      contexts.push(context);
      const page = await context.newPage();
      monitorPage(page, (description) => failures.push(description));
      await loadApp(page, options);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(failures, 'page errors and third-party requests').toEqual([]);
  },

  t: async ({ appDefaults }, provide) => {
    const translator = createInstance();
    await translator.init({
      resources,
      lng: appDefaults.language ?? 'en',
      defaultNS: 'common',
      interpolation: { escapeValue: false },
    });
    await provide(translator.t);
  },
});
