import { seriousFaults } from './support/look';
import { becomePro } from './support/pro';
import { installEngine } from './support/speechEngine';
import { expect, test } from './support/test';

test.use({ build: 'sample', viewport: { width: 320, height: 640 } });

test('the read-aloud bar fits a small phone and follows the user to Settings', async ({
  freshApp: app,
  page,
}) => {
  const speaking = () =>
    page.evaluate(() => {
      const [{ text, rate, voice } = {}] = speechSynthesis.queue;
      return { text, rate, voice: voice?.name };
    });
  await page.addInitScript(installEngine);
  await app.install();
  await becomePro(app);
  await app.openSection('14CFR-9000.11');

  await app.button('Read aloud').click();
  await expect.poll(speaking).toMatchObject({ text: 'section 9000 point 11, Finding your place.' });
  await app.button('Skip forward').click();
  await app.button('Speed 1×').click();
  await expect.poll(speaking).toMatchObject({ text: expect.stringContaining('13'), rate: 1.25 });
  for (const control of await page.getByRole('toolbar').getByRole('button').all()) {
    await expect(control).toBeInViewport({ ratio: 1 });
    const { width, height } = await control.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  }
  expect(await seriousFaults(page)).toEqual([]);

  await app.button('Back').click();
  await app.tab('Settings').click();
  await app.button(/System default/).click();
  await page.getByRole('radio', { name: /Basil/ }).click();
  await expect.poll(speaking).toMatchObject({ voice: 'Basil' });
  expect(await seriousFaults(page)).toEqual([]);
  await app.button('Close').click();
  await app.button('Stop reading aloud').click();
  await expect(page.getByRole('toolbar')).toBeHidden();
  expect((await speaking()).text).toBeUndefined();
});

test('a browser with no voice says so', async ({ freshApp: app, page }) => {
  await page.addInitScript(() => (speechSynthesis.getVoices = () => []));
  await app.install();
  await app.tab('Settings').click();
  await expect(app.text('No voice available; install one in system settings.')).toBeVisible();
});
