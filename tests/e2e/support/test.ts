import { test as base, expect } from '@playwright/test';

import { serveWebExport } from '../../../scripts/serveWebExport';
import { hasCorpus, NO_CORPUS } from '../../support/shared';
import { driveApp } from './app';
import { hasChromium } from './browser';
import { webBuild } from './builds';

export { expect };

export const test = base.extend({
  /** Which content the app bundles: `newer`, `older` or `sample`. Set it with `test.use`. */
  build: ['newer', { option: true }],

  site: [
    async ({ build }, provide, testInfo) => {
      testInfo.skip(!hasChromium, 'skipped: needs Chromium on PATH, or its path in CHROMIUM');
      testInfo.skip(build !== 'sample' && !hasCorpus, NO_CORPUS);
      const site = await serveWebExport(webBuild(build), 0);
      await provide(site);
      await site.close();
    },
    { auto: true },
  ],

  /** Not yet launched. */
  freshApp: async ({ page, site }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    await provide(driveApp(page, site.url));
    expect(errors).toEqual([]);
  },

  /** Installed, and showing the Library. */
  app: async ({ freshApp }, provide) => {
    await freshApp.install();
    await provide(freshApp);
  },
});
