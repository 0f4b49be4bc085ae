import { expect, test } from './support/test';

const heading = (page, name) => page.getByRole('heading', { name, exact: true }).first();
const link = (page, name) => page.getByRole('link', { name, exact: true }).first();
const topOf = async (locator) => Math.round((await locator.boundingBox()).y);

async function scrollTo(page, locator) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(locator).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

test('links land on their paragraph, and Back returns to the same spot', async ({ app, page }) => {
  await app.openSection('14CFR-61.57', { path: '(c)(2)' });
  await expect(heading(page, '§ 61.57(c)(2)')).toBeVisible();
  const reference = link(page, 'paragraph (c)(1)');
  await page.waitForTimeout(500);
  const spot = await topOf(reference);

  await reference.click();
  await expect(heading(page, '§ 61.57(c)(1)')).toBeVisible();
  await app.button('Back').click();
  await expect(heading(page, '§ 61.57(c)(2)')).toBeVisible();
  await expect.poll(() => topOf(reference)).toBe(spot);

  await app.button('Outline').click();
  await app.button(/^\(b\) Night takeoff/).click();
  await expect(heading(page, '§ 61.57(b)')).toBeVisible();

  await app.button('Back').click();
  await app.button(/^Continue.*§ 61\.57/).click();
  await expect(heading(page, '§ 61.57(b)')).toBeVisible();

  await app.button('Next section').click();
  await expect(heading(page, '§ 61.58')).toBeVisible();
  await link(page, 'Subpart A').click();
  await expect(app.button(/^§ 61\.1\s?Applicability/)).toBeVisible();

  await app.openSection('14CFR-91.185');
  await scrollTo(page, app.text(/not affiliated with or endorsed/));
  await expect(heading(page, 'Referenced by')).toBeVisible();

  await app.launch('/section/14CFR-0.0');
  await expect(app.text('Not in this edition')).toBeVisible();
});

test('a table is a grid, and a hit is marked in its cell', async ({ app, page }) => {
  await app.openSection('14CFR-91.155');
  const leftOf = async (text) => (await app.text(text).boundingBox()).x;
  expect(await leftOf('1,000 feet above.')).toBe(await leftOf(/^Distance from clouds/));
  expect(await leftOf('3 statute miles')).toBe(await leftOf(/^Flight visibility/));

  await app.button('Find in section').click();
  await page.getByRole('searchbox').fill('1 STATUTE mile horizontal');
  await expect(page.getByTestId('currentHit')).toBeInViewport();
  await expect(app.text('1 of 2')).toBeVisible();
  const column = (await page.getByTestId('currentHit').boundingBox()).x;
  expect(column).toBeGreaterThan(200);
  await app.button('Previous hit').click();
  await expect(app.text('2 of 2')).toBeVisible();
  await expect(page.getByTestId('currentHit')).toBeInViewport();

  await app.openSection('14CFR-61.23', { query: '"60th month"' });
  await expect(page.getByTestId('currentHit')).toBeInViewport();
});

test('terms open their definitions, and a paragraph is copied with its citation', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.openSection('14CFR-91.103');
  await link(page, 'pilot in command').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('heading')).toHaveText([
    'Pilot in command',
    '14 CFR § 1.1',
    'Pilot/Controller Glossary',
  ]);
  await expect(sheet).toContainText('final authority');
  await app.button('Close').click();
  await expect(sheet).toBeHidden();

  await app.text(/^For any flight, runway lengths/).click({ delay: 700 });
  await app.button('Copy').click();
  await expect(app.text('Copied with its citation')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^\(b\) For any flight, .*:\n\n— 14 CFR § 91\.103\(b\), edition of /,
  );

  await app.openSection('14CFR-1.1');
  await app.button('Outline').click();
  await app.button('Night').click();
  await expect(heading(page, '§ 1.1 (Night)')).toBeVisible();
});
