import { seriousFaults } from './support/look';
import { becomePro, buyOnPaywall } from './support/pro';
import { doubleTap } from './support/saved';
import { installEngine } from './support/speechEngine';
import { expect, test } from './support/test';

const ring = (app) => app.page.getByRole('progressbar', { name: 'Study progress' });
const toggle = (app) => app.page.getByRole('checkbox', { name: 'Mark studied' });
const checkOf = (app, citation) =>
  app.page.getByRole('checkbox', { name: `${citation} studied`, exact: true });
const paywall = (app) => app.page.getByRole('heading', { name: 'Unlock Pro' });
const counter = (app) => app.text(/^\d+ of \d+ sections studied$/);
const totalOf = async (app) => Number((await counter(app).innerText()).split(' ')[2]);

const pick = (app, rating) =>
  app.page
    .getByRole('button')
    .filter({ has: app.page.getByText(rating, { exact: true }) })
    .click();

async function switchTo(app, rating) {
  await doubleTap(app.page, app.button('Switch track'));
  await pick(app, rating);
}

const openFirstTopic = (app) => app.button(/^Topic: /).click();

const expectAccessible = async (app) => expect(await seriousFaults(app.page)).toEqual([]);

test('check 4: study progress, and check 5: track switch', async ({ app }) => {
  await app.tab('Study').click();
  await expect(app.page.getByRole('button', { name: /\d+ sections/ })).toHaveCount(10);
  await expectAccessible(app);
  await pick(app, 'Private');
  await expect(paywall(app)).toBeVisible();
  await buyOnPaywall(app);
  const total = await totalOf(app);
  await expect(app.text('No instructor has reviewed it.')).toBeInViewport();
  await expect(app.page.getByRole('checkbox')).toHaveCount(0);
  await openFirstTopic(app);

  for (const number of ['61.102', '61.103', '61.105']) {
    await app.button('Continue').click();
    await expect(app.page).toHaveURL(new RegExp(`section/14CFR-${number}`));
    await toggle(app).click();
    await expect(toggle(app)).toBeChecked();
    await app.page.goBack();
  }
  const percent = `${Math.floor(300 / total)}%`;
  await expect(ring(app)).toHaveText(percent);
  await expect(checkOf(app, '§ 61.105')).toBeChecked();
  await expectAccessible(app);
  await app.button('Continue').click();
  await expect(app.page).toHaveURL(/section\/14CFR-61\.107/);
  await app.page.goBack();

  await switchTo(app, 'Instrument');
  await expect(counter(app)).toHaveText(/^0 of/);
  await openFirstTopic(app);
  // Private lists this section too, and must not count the mark.
  await checkOf(app, '§ 61.3').click();
  await expect(counter(app)).toHaveText(/^1 of/);
  await switchTo(app, 'Private');
  await app.page.reload();
  await expect(counter(app)).toHaveText(`3 of ${total} sections studied`);
  await expect(ring(app)).toHaveText(percent);

  await app.launch('/library/14CFR-Part-61-E');
  await expect(app.button(/§ 61\.103/)).toContainText('Private · Studied');
  await expect(app.button(/§ 61\.107/)).toContainText('Private track');
  await expect(app.button(/§ 61\.111/)).not.toContainText('Private track');
  await app.launch('/');
  await app.tab('Search').click();
  await app.page.getByRole('searchbox').fill('91.103');
  await expect(app.button(/§ 91\.103/)).toContainText('Private track');
  await app.openSection('14CFR-61.121');
  await expect(app.text(/^Press and hold/)).toBeVisible();
  await expect(toggle(app)).toHaveCount(0);
});

test('a finished track is checkride-ready, and lapsed Pro can unmark but not mark', async ({
  app,
}) => {
  await app.launch('/pro');
  await buyOnPaywall(app);
  await app.tab('Study').click();
  await pick(app, 'Remote');
  const total = await totalOf(app);

  // Clicks whatever is drawn, since the list reuses its rows as it scrolls.
  const unchecked = app.page
    .getByRole('checkbox', { checked: false })
    .or(app.page.getByRole('button', { expanded: false, name: /^Topic: / }));
  await app.page.mouse.move(195, 400);
  let turns = 0;
  await expect(async () => {
    await unchecked.evaluateAll((boxes) => boxes.forEach((box) => box.click()));
    await expect(unchecked).toHaveCount(0, { timeout: 1000 });
    // Back to the top now and then, for any row that went by before it was drawn.
    await app.page.mouse.wheel(0, ++turns % 30 === 0 ? -50_000 : 500);
    expect(await ring(app).innerText()).toBe('100%');
  }).toPass({ intervals: [0] });
  await expect(app.text('Checkride-ready')).toBeVisible();
  await expect(app.button('Continue')).toHaveCount(0);

  await app.page.clock.setFixedTime(Date.now() + 800 * 24 * 3600 * 1000);
  await app.page.reload();
  await expect(app.text(/Marking more sections needs Pro/)).toBeVisible();
  await openFirstTopic(app);
  await checkOf(app, '§ 107.1').click();
  await expect(ring(app)).toHaveText(`${Math.floor(((total - 1) * 100) / total)}%`);
  await expect(app.page.getByText('Checkride-ready')).toHaveCount(0);
  await checkOf(app, '§ 107.1').click();
  await expect(paywall(app)).toBeVisible();
  await app.page.goBack();
  await expect(checkOf(app, '§ 107.1')).not.toBeChecked();
  await switchTo(app, 'Private');
  await expect(paywall(app)).toBeVisible();
});

test('the page, Next and the voice keep to the track and to each other', async ({ app, page }) => {
  const speaking = () => page.evaluate(() => speechSynthesis.queue[0]?.text);
  const isOn = (number) => expect(page).toHaveURL(new RegExp(`section/14CFR-${number}\\b`));
  const bar = page.getByRole('toolbar').getByRole('button').first();
  await page.addInitScript(installEngine);
  await becomePro(app);
  await app.tab('Study').click();
  await pick(app, 'Private');
  await openFirstTopic(app);
  await app.button(/^§ 61\.107/).click();
  await app.button('Read aloud').click();
  await app.button('Skip forward').click();
  await isOn('61.109');
  await expect(toggle(app)).toContainText('§ 61.109');
  await toggle(app).click();

  await test.step('the spoken paragraph stays in view, until the user scrolls away', async () => {
    const hearUpTo = (words) =>
      expect(async () => {
        await page.evaluate(() => speechSynthesis.queue.shift().onend({}));
        expect(await speaking()).toMatch(words);
      }).toPass({ intervals: [50] });
    await hearUpTo(/^Paragraph B/);
    await expect(app.text('For an airplane multiengine rating.')).toBeInViewport();
    await page.mouse.move(195, 400);
    await expect(async () => {
      await page.mouse.wheel(0, -50_000);
      await page.waitForTimeout(300);
      await expect(app.text('For an airplane single-engine rating.')).toBeInViewport({
        timeout: 500,
      });
    }).toPass();
    await hearUpTo(/^Paragraph C/);
    await expect(app.text('For an airplane single-engine rating.')).toBeInViewport();
    await bar.click();
    await expect(app.text('For a helicopter rating.')).toBeInViewport();
  });

  await test.step('reading starts at the paragraph on screen', async () => {
    await app.button('Stop reading aloud').click();
    await app.button('Read aloud').click();
    await expect.poll(speaking).toMatch(/^Paragraph C: For a helicopter/);
  });

  await app.button('Next section').click();
  await isOn('61.110');
  await app.button('Next section').click();
  await isOn('61.113');
  await app.button('Skip forward').click();
  await expect(bar).toContainText('§ 61.110');
  await isOn('61.113');
  await app.button('Skip forward').click();
  await expect(bar).toContainText('§ 61.113');

  await bar.click();
  await app.button('Back').click();
  await expect(checkOf(app, '§ 61.109')).toBeChecked();
  await expect(checkOf(app, '§ 61.107')).not.toBeChecked();
});

test.describe('on the sample', () => {
  test.use({ build: 'sample' });

  test('a track with no sections says so, and is not ready', async ({ app }) => {
    await becomePro(app);
    await app.tab('Study').click();
    await expect(app.text(/has none of the sections/)).toBeVisible();
    await pick(app, 'Private');
    await expect(app.text('No Private sections in this edition')).toBeVisible();
    await expect(ring(app)).toHaveCount(0);
    await expect(app.page.getByText('Checkride-ready')).toHaveCount(0);
  });
});
