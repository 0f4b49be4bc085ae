// Opens the corpus in the production web build. `text` compares every section with its stored text,
// `places` judges the geometry of the screen at seeded places, and `tables` looks for the labels and
// headings of seeded values.
import { availableParallelism } from 'node:os';

import { chromium } from '@playwright/test';

import { serveWebExport } from '../../scripts/serveWebExport';
import { runScript } from '../../scripts/workspace';
import { driveApp } from '../e2e/support/app';
import { chromiumOptions } from '../e2e/support/browser';
import { webBuild } from '../e2e/support/builds';
import { storedSections } from './corpus';
import { IN_PAGE, samplePlaces, sweepPlaces } from './places';
import { sampleValues } from './values';

// A phone's width, but tall enough to draw most sections without scrolling.
const VIEWPORT = { width: 390, height: 4000 };
const PARAGRAPHS = 2048;
const VALUES_A_TABLE = 3;
const PAGES = Math.max(1, Math.min(availableParallelism() - 1, 4));

async function sweepText({ page }, sections, onFault) {
  for (const section of sections) {
    const fault = await page.evaluate((one) => globalThis.sweepSection(one), section);
    if (fault) onFault(`${section.id} ${fault}`);
  }
}

const SWEEPS = {
  text: { list: storedSections, run: sweepText },
  places: {
    list: async (seed = '1') => samplePlaces(await storedSections(), PARAGRAPHS, Number(seed)),
    run: sweepPlaces,
  },
  tables: {
    list: async (seed = '1') => sampleValues(await storedSections(), VALUES_A_TABLE, Number(seed)),
    run: sweepPlaces,
  },
};

runScript(async () => {
  const [name, choice] = process.argv.slice(2);
  if (!Object.hasOwn(SWEEPS, name))
    throw new Error('Say "text [id prefix]", "places [seed]" or "tables [seed]".');
  const items = await SWEEPS[name].list(choice);
  const site = await serveWebExport(webBuild('newer'), 0);
  const browser = await chromium.launch(chromiumOptions);
  let faults = 0;
  const report = (fault) => {
    faults += 1;
    console.log(fault);
  };

  const share = Math.ceil(items.length / PAGES);
  async function sweepShare(turn) {
    const page = await browser.newPage({ viewport: VIEWPORT });
    await page.addInitScript(IN_PAGE);
    const app = driveApp(page, site.url);
    await app.install();
    page.on('pageerror', (error) => report(`${page.url()} threw: ${error.message}`));
    page.on('load', () => console.log(`Page ${turn + 1} is at ${page.viewportSize().width} pt`));
    await SWEEPS[name].run(app, items.slice(turn * share, (turn + 1) * share), report);
  }
  console.log(`Opening ${items.length} in ${PAGES} pages`);
  await Promise.all(Array.from({ length: PAGES }, (_, turn) => sweepShare(turn)));
  await browser.close();
  await site.close();
  console.log(`${items.length} opened, ${faults} faults`);
  process.exitCode = faults > 0 ? 1 : 0;
});
