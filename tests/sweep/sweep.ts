// Opens every section of the corpus in the production web build and compares it with its text.
import { availableParallelism } from 'node:os';

import { chromium } from '@playwright/test';

import { serveWebExport } from '../../scripts/serveWebExport';
import { runScript } from '../../scripts/workspace';
import { driveApp } from '../e2e/support/app';
import { chromiumOptions } from '../e2e/support/browser';
import { webBuild } from '../e2e/support/builds';
import { storedSections } from './corpus';
import { IN_PAGE } from './places';

// A phone's width, but tall enough to draw most sections without scrolling.
const VIEWPORT = { width: 390, height: 4000 };

async function sweepWith(browser, origin, queue, faults) {
  const page = await browser.newPage({ viewport: VIEWPORT });
  await page.addInitScript(IN_PAGE);
  await driveApp(page, origin).install();
  let section;
  const report = (fault) => {
    faults.push(fault);
    console.log(`${section?.id} ${fault}`);
  };
  page.on('pageerror', (error) => report(`threw: ${error.message}`));
  while ((section = queue.shift())) {
    const fault = await page.evaluate((one) => globalThis.sweepSection(one), section);
    if (fault) report(fault);
    if (queue.length % 500 === 0) console.log(`${queue.length} to go`);
  }
}

runScript(async () => {
  const sections = await storedSections(process.argv[2] ?? '');
  const site = await serveWebExport(webBuild('newer'), 0);
  const browser = await chromium.launch(chromiumOptions);
  const queue = [...sections];
  const faults = [];
  const pages = Array.from({ length: Math.max(1, Math.min(availableParallelism() - 1, 4)) });
  await Promise.all(pages.map(() => sweepWith(browser, site.url, queue, faults)));
  await browser.close();
  await site.close();
  console.log(`${sections.length} sections opened, ${faults.length} faults`);
  process.exitCode = faults.length > 0 ? 1 : 0;
});
