import { brightnessOf, clippedText, seriousFaults, styleOf } from './support/look';
import { becomePro } from './support/pro';
import { expect, test } from './support/test';

const DARK = 70;
const LIGHT = 200;

async function enlargeText(app, steps) {
  for (let step = 0; step < steps; step += 1) await app.button('Larger text').click();
}

test('check 12: display settings', async ({ app, page, context }) => {
  await app.tab('Settings').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await enlargeText(app, 5);
  await expect(app.text('150%')).toBeVisible();
  await page.waitForTimeout(300);

  // Every frame of the relaunch is kept: the system is light, and none may be.
  const frames = [];
  const devtools = await context.newCDPSession(page);
  devtools.on('Page.screencastFrame', ({ data, sessionId }) => {
    frames.push(Buffer.from(data, 'base64'));
    devtools.send('Page.screencastFrameAck', { sessionId }).catch(() => undefined);
  });
  await devtools.send('Page.startScreencast', { format: 'png', maxWidth: 100 });
  await app.openSection('14CFR-91.103');
  const text = app.text(/become familiar with all available/);
  expect(await styleOf(text, 'fontSize')).toBe('25.5px');
  await app.button('Back').click();
  await expect(app.button(/^Regulations/)).toBeVisible();
  await devtools.send('Page.stopScreencast');

  expect(frames.length).toBeGreaterThan(2);
  for (const frame of frames) expect(await brightnessOf(frame)).toBeLessThan(DARK);
});

test('the system theme is followed live, and text size keeps the place', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.openSection('14CFR-91.107', { path: '(a)(3)(iii)(B)(2)(i)' });
  const title = page.getByRole('heading', { name: '§ 91.107(a)(3)(iii)(B)(2)(i)' });
  await expect(title).toBeVisible();
  expect(await brightnessOf(await page.screenshot())).toBeGreaterThan(LIGHT);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(async () => brightnessOf(await page.screenshot())).toBeLessThan(DARK);

  await app.button('Text size and theme').click();
  await enlargeText(app, 10);
  await app.button('Close').click();
  await expect(title).toBeVisible();
  const paragraph = app.text(/This child restraint system conforms/);
  await expect.poll(async () => (await paragraph.boundingBox()).y).toBeLessThan(120);
  expect(await styleOf(paragraph, 'fontSize')).toBe('34px');
  expect(await clippedText(page)).toEqual([]);
});

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious in the ${colorScheme} theme`, async ({ freshApp: app, page }) => {
    await page.emulateMedia({ colorScheme });
    const faults = [];
    const check = async (screen, landmark) => {
      await landmark.waitFor();
      // Sheets slide in, and contrast is only meaningful once they have stopped.
      await page.waitForTimeout(600);
      faults.push(...(await seriousFaults(page)).map((fault) => `${screen}: ${fault}`));
    };

    await app.launch();
    await check('disclaimer', app.button('I understand'));
    await app.install();
    await check('library', app.button(/^Part 91,/));
    await app.button(/^Part 91,/).click();
    await check('contents', app.button(/^Subpart B/));
    await app.launch('/pro');
    await check('paywall', page.getByRole('radio').first());
    await becomePro(app);
    for (const name of ['Search', 'Study', 'Saved', 'Settings']) {
      await app.tab(name).click();
      await check(name, page.getByRole('heading', { name }).first());
    }
    await app.openSection('14CFR-61.23', { query: 'glider' });
    await check('reader', app.button('Next hit'));
    await app.button('Outline').click();
    await check('outline', page.getByRole('dialog'));
    await app.openSection('14CFR-91.103');
    await page.getByRole('link', { name: 'pilot in command' }).click();
    await check('definition', page.getByRole('dialog'));
    await app.openSection('AIM-2-1-2', { path: 'FIG-2-1-1' });
    await check('manual', app.button(/Open full screen/));
    await app.button(/Open full screen/).click();
    await check('figure', app.button('Zoom in'));
    expect(faults).toEqual([]);
  });
}
