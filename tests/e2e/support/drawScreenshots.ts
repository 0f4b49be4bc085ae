import path from 'node:path';

import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { REPO_ROOT } from '../../support/shared';
import { driveApp } from './app';
import { chromiumOptions } from './browser';
import { webBuild } from './builds';
import { settledPicture } from './look';
import { serveWebExport } from '../../../scripts/serveWebExport';
import { runScript } from '../../../scripts/workspace';

const PHONE = { width: 390, height: 780 };
const GAP = 8;
const TABLET = { width: 3 * PHONE.width + 2 * GAP, height: PHONE.height };

interface Shot {
  theme: string;
  address: string;
  size?: typeof PHONE;
  buttons?: (string | RegExp)[];
  query?: string;
}

/** Only the invented sample is shown, so that no government text is committed. */
const PICTURES: Record<string, Shot[]> = {
  phone: [
    { theme: 'Dark', address: '/section/14CFR-9000.11' },
    { theme: 'Dark', address: '/search', query: 'paragraph' },
    { theme: 'Light', address: '/section/AIM-90-1-2' },
    { theme: 'Light', address: '/section/14CFR-9000.11', buttons: ['Back'] },
  ],
  'tablet-and-night': [
    {
      theme: 'Light',
      address: '/library/14CFR-Part-9000',
      size: TABLET,
      buttons: ['List all', /^§ 9000\.11/],
    },
    { theme: 'Night', address: '/section/14CFR-9000.11', buttons: ['Text size and theme'] },
  ],
};

async function take(app: ReturnType<typeof driveApp>, shot: Shot): Promise<Buffer> {
  const { theme, address, size = PHONE, buttons = [], query } = shot;
  const { page } = app;
  await page.setViewportSize(size);
  await app.launch('/settings');
  await page.getByRole('radio', { name: theme }).click();
  await app.launch(address);
  await page.getByRole('heading').first().waitFor();
  for (const name of buttons) await app.button(name).click();
  if (query) {
    await page.getByRole('searchbox').fill(query);
    await page.getByTestId(`answer:${query}`).waitFor();
  }
  return settledPicture(page);
}

runScript(async () => {
  const site = await serveWebExport(webBuild('sample'), 0);
  const browser = await chromium.launch(chromiumOptions);
  const app = driveApp(await browser.newPage(), site.url);
  // A day on which the sample is current.
  await app.page.clock.install({ time: new Date('2025-01-10') });
  await app.install();

  for (const [name, shots] of Object.entries(PICTURES)) {
    const layers = [];
    let left = 0;
    for (const shot of shots) {
      layers.push({ input: await take(app, shot), left, top: 0 });
      left += (shot.size ?? PHONE).width + GAP;
    }
    await sharp({
      create: { width: left - GAP, height: PHONE.height, channels: 3, background: 'gray' },
    })
      .composite(layers)
      .png({ palette: true })
      .toFile(path.join(REPO_ROOT, `docs/screenshots/${name}.png`));
  }
  await browser.close();
  await site.close();
});
