import { require as requireWithTsx } from 'tsx/cjs/api';

import { CURRENT_HIT, IN_PAGE, samplePlaces, sweepPlaces, useScreen } from '../sweep/places';
import { expect, test } from './support/test';

const PHONE = { size: { width: 393, height: 852 }, textScale: 1 };
const SMALL_AT_200 = { size: { width: 320, height: 568 }, textScale: 2 };

const title = (page, name) => page.getByRole('heading', { name, exact: true }).first();
const list = (page) => page.getByTestId('section-text');

/** The words can be seen, on a screen with no gap and no overlap. */
async function expectShown(page, expected) {
  expect(await page.evaluate((one) => globalThis.placeFault(one), expected)).toBeUndefined();
}

async function scrollBy(page, distance) {
  await list(page).hover();
  for (let left = distance; left > 0; left -= 250) {
    await page.mouse.wheel(0, Math.min(left, 250));
    await page.waitForTimeout(60);
  }
  await page.waitForTimeout(400);
}

async function openFromSearch(app, citation) {
  await app.tab('Search').click();
  await app.page.getByRole('searchbox').fill(citation);
  await app.page.getByTestId(`answer:${citation}`).waitFor({ state: 'attached' });
  await app.button(/^§ /).click();
}

test.beforeEach(({ page }) => page.addInitScript(IN_PAGE));

test('a seeded sample of places opens rightly on every screen', async ({ app }) => {
  const sections = await requireWithTsx('../sweep/corpus', __filename).storedSections();
  expect(await sweepPlaces(app, samplePlaces(sections, 32, 10))).toEqual([]);
});

test('cited paragraphs fill the screen from their first words', async ({ app, page }) => {
  const places = [
    ['14CFR-91.205', '(c)', '(c) Visual flight rules (night)'],
    ['14CFR-61.51', '(g)', '(g) Logging instrument time'],
    ['14CFR-61.57', '(f)', '(f) Night vision goggle operating'],
    ['14CFR-61.31', '(e)', '(e) Additional training required for operating complex'],
    ['14CFR-61.31', '(f)', '(f) Additional training required for operating high'],
  ];
  for (const screen of [PHONE, SMALL_AT_200]) {
    await useScreen(app, screen);
    for (const [id, path, words] of places) {
      const place = { id, params: { path }, words };
      expect(await page.evaluate((one) => globalThis.sweepPlace(one), place)).toBeUndefined();
    }
  }
});

test('every hit comes into view, in tables too', async ({ app, page }) => {
  await useScreen(app, SMALL_AT_200);
  for (const [id, query] of [
    ['14CFR-61.23', 'third class medical'],
    ['AIM-4-1-9', 'inbound'],
  ]) {
    await app.openSection(id, { query });
    const count = Number((await app.text(/^1 of \d+$/).innerText()).slice(5));
    for (let hit = 1; hit <= count; hit += 1) {
      await app.text(`${hit} of ${count}`).waitFor();
      await expectShown(page, { within: CURRENT_HIT });
      await app.button('Next hit').click();
    }
  }
});

test('lead-ins are one tap away, and the place stays', async ({ app, page }) => {
  await app.openSection('14CFR-61.57', { path: '(c)(1)(ii)' });
  await expect(page.getByTestId('lead-in')).toContainText('(1) Use of an airplane');
  await app.button('Show what leads to this paragraph').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Instrument experience.*only if:.*Within the 6 calendar months.*Holding procedures/,
  );
  await expect(page.getByRole('dialog')).not.toContainText('Six instrument approaches');
  await app.button('Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectShown(page, { words: '(ii) Holding procedures' });

  await app.openSection('14CFR-61.57', { path: '(d)' });
  await expectShown(page, { words: '(d) Instrument proficiency check' });
  await expect(page.getByTestId('lead-in')).toBeHidden();
});

test('the place in a half-read section stands until the user reads on', async ({ app, page }) => {
  await openFromSearch(app, '61.51(g)(5)');
  await expect(title(page, '§ 61.51(g)(5)')).toBeVisible();
  for (const citation of ['61.51', '61.51(c)']) {
    await app.button('Back').click();
    await openFromSearch(app, citation);
    await expect(app.button('Resume at (g)(5)')).toBeVisible();
  }
  await app.button('Resume at (g)(5)').click();
  await expectShown(page, { words: '(5) A person may use time in a full flight simulator' });
  await expect(app.button(/^Resume/)).toBeHidden();

  await app.button('Back').click();
  await openFromSearch(app, '61.51');
  await expect(app.button('Resume at (g)(5)')).toBeVisible();
  await scrollBy(page, 700);
  await expect(app.button(/^Resume/)).toBeHidden();
  await app.button('Back').click();
  await openFromSearch(app, '61.51(j)');
  await expect(app.button(/^Resume at \(b\)/)).toBeVisible();
});

test('a rotation keeps the line of a tall paragraph', async ({ app, page }) => {
  await useScreen(app, SMALL_AT_200);
  await app.openSection('14CFR-91.205', { query: '"either aviation red"' });
  await expectShown(page, { within: CURRENT_HIT });
  const { y } = await page.locator(CURRENT_HIT).boundingBox();
  await scrollBy(page, y - (await list(page).boundingBox()).y - 36);
  await app.button('Close find').click();
  for (const size of [{ width: 568, height: 320 }, SMALL_AT_200.size]) {
    const before = await list(page).elementHandle();
    await page.setViewportSize(size);
    await before.waitForElementState('hidden');
    await expectShown(page, { words: 'either aviation red' });
  }
});

test('coming back from a link keeps the place, and Resume returns to a row', async ({
  app,
  page,
}) => {
  const row = { words: '(3) A third-class medical certificate' };
  await app.openSection('14CFR-61.23', { query: `"${row.words}"` });
  await expectShown(page, { within: CURRENT_HIT });
  await app.button('Back').click();
  await openFromSearch(app, '61.23');
  await app.button('Resume at (d)').click();
  await expectShown(page, row);

  await app.button('Back').click();
  await openFromSearch(app, '61.57(c)(2)');
  await page.getByRole('link', { name: 'paragraph (c)(1)', exact: true }).first().click();
  await expect(title(page, '§ 61.57(c)(1)')).toBeVisible();
  await scrollBy(page, 2000);
  await app.button('Back').click();
  await expectShown(page, { words: '(2) Use of a full flight simulator' });
  await app.button('Back').click();
  await openFromSearch(app, '61.57');
  await expect(app.button('Resume at (c)(2)')).toBeVisible();
});

test('scrolling back from a deep place skips nothing', async ({ app, page }) => {
  await useScreen(app, SMALL_AT_200);
  await app.openSection('AIM-5-4-5', { path: 'i' });
  await expectShown(page, { words: 'A visual segment' });
  for (let step = 0; step < 25; step += 1) {
    const { x, y, height } = await list(page).boundingBox();
    const piece = await page.evaluateHandle(
      (point) => document.elementFromPoint(...point).closest('[data-testid^=piece]'),
      [x + 160, y + height / 3],
    );
    const top = (await piece.boundingBox()).y;
    await page.mouse.move(x + 160, y + height / 2);
    await page.mouse.wheel(0, -200);
    await page.waitForTimeout(100);
    await expect
      .poll(async () => Math.abs((await piece.boundingBox()).y - top - 200))
      .toBeLessThan(3);
  }
});
