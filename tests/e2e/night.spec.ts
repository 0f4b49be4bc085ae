import sharp from 'sharp';

import { lightOf, seriousFaults, settledPicture } from './support/look';
import { expect, test } from './support/test';

const choose = (app, theme) => app.page.getByRole('radio', { name: theme }).click();

const SCREENS = {
  library: ['/', (app) => app.button(/^Part 91,/).waitFor()],
  tree: ['/toc/14CFR-Part-91-B', (app) => app.button(/^§ 91\.103/).waitFor()],
  search: [
    '/search',
    async (app) => {
      await app.page.getByRole('searchbox').fill('night currency');
      await app.page.getByTestId('answer:night currency').waitFor();
    },
  ],
  settings: ['/settings', (app) => app.button('Larger text').waitFor()],
  paywall: ['/pro', (app) => app.page.getByRole('radio').first().waitFor()],
  table: ['/section/14CFR-91.155?query=visibility', (app) => app.button('Next hit').waitFor()],
  sheet: [
    '/section/14CFR-91.103',
    async (app) => {
      await app.button('Text size and theme').click();
      await expect(app.button('Larger text')).toBeInViewport();
    },
  ],
  figure: [
    '/section/AIM-2-1-2?path=FIG-2-1-1',
    async (app) => {
      await app.button(/Open full screen/).click();
      await app.button('Zoom in').waitFor();
    },
  ],
};

test('case 28: Night gives off at most a third of the light of Dark', async ({ app, page }) => {
  const pictures = { Dark: {}, Night: {} };
  for (const theme of Object.keys(pictures)) {
    await app.launch('/settings');
    await choose(app, theme);
    for (const [name, [address, prepare]] of Object.entries(SCREENS)) {
      await app.launch(address);
      await prepare(app);
      pictures[theme][name] = await settledPicture(page);
      if (theme === 'Night') expect.soft(await seriousFaults(page), name).toEqual([]);
    }
  }

  for (const name of Object.keys(SCREENS)) {
    const dark = await lightOf(pictures.Dark[name]);
    const night = await lightOf(pictures.Night[name]);
    expect.soft(night.mean / dark.mean, name).toBeLessThan(1 / 3);
    expect.soft(night.peak, name).toBeLessThan(1 / 3);
  }

  // A tint would part the channels of the figure's white paper.
  const { dominant } = await sharp(await page.locator('img:visible').screenshot()).stats();
  expect(dominant).toEqual({ r: dominant.g, g: dominant.b, b: dominant.r });
  expect(dominant.r).toBeGreaterThan(50);
});

test.describe(() => {
  test.use({ build: 'sample' });

  test('the dimmer takes Night lower, and no frame of a relaunch is brighter', async ({
    app,
    page,
    context,
  }) => {
    await app.openSection('14CFR-9000.21');
    await app.button('Text size and theme').click();
    await choose(app, 'Night');
    const full = await lightOf(await settledPicture(page));
    for (let step = 0; step < 4; step += 1) await app.button('Dimmer').click();
    const dimmed = await lightOf(await settledPicture(page));
    expect(dimmed.mean).toBeLessThan(full.mean / 2);

    const frames = [];
    const devtools = await context.newCDPSession(page);
    devtools.on('Page.screencastFrame', ({ data, sessionId }) => {
      frames.push(Buffer.from(data, 'base64'));
      devtools.send('Page.screencastFrameAck', { sessionId }).catch(() => undefined);
    });
    await devtools.send('Page.startScreencast', { format: 'png' });
    await app.openSection('14CFR-9000.21');
    await expect.poll(() => frames.length).toBeGreaterThan(1);
    await devtools.send('Page.stopScreencast');
    for (const frame of frames) expect((await lightOf(frame)).peak).toBeLessThan(full.peak / 2);
  });
});
