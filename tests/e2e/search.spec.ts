import { seriousFaults } from './support/look';
import { openSearch } from './support/search';
import { expect, test } from './support/test';

const boldIn = (row) =>
  row
    .locator('span')
    .evaluateAll((spans) =>
      spans
        .filter((span) => getComputedStyle(span).fontWeight === '700')
        .map((span) => span.textContent),
    );

const expectAccessible = async (page) => expect(await seriousFaults(page)).toEqual([]);

test('check 2: citation search', async ({ app, page }) => {
  const { rowsFor } = await openSearch(app);
  const first = (await rowsFor('91.103')).first();
  await expect(first).toContainText('§ 91.103');
  await first.click();
  await expect(app.text(/all available information/)).toBeInViewport();

  await page.goBack();
  await (await rowsFor('far 61.57(c)')).first().click();
  await expect(app.text(/Instrument experience/)).toBeInViewport();

  await page.goBack();
  await (await rowsFor('part 61')).first().click();
  await expect(app.button(/Student Pilots/)).toBeVisible();
});

test('check 3: combined search', async ({ app, page }) => {
  const { rowsFor, filter } = await openSearch(app);
  const rows = await rowsFor('lost communications');
  for (const citation of ['§ 91.185', 'AIM 6-4-1']) {
    expect(await boldIn(rows.filter({ hasText: citation }).first())).not.toEqual([]);
  }
  await expectAccessible(page);

  await filter('Manual');
  await expect(rows.filter({ hasText: /^§/ })).toHaveCount(0);
  await expect(rows.first()).toContainText('AIM 6-4-');
  await filter('Glossary');
  await expect(rows.first()).toContainText('Glossary');

  await filter('Regulations');
  await (await rowsFor('"clear of clouds" 91.155')).first().click();
  await expect(app.text(/^\d of \d+$/)).toBeVisible();
  await expect(page.getByTestId('currentHit')).toBeInViewport();
});

test('typing, repairs, suggestions and recent searches', async ({ app, page }) => {
  const { field, rowsFor } = await openSearch(app);
  await expectAccessible(page);
  await field.pressSequentially('supplemental oxigen');
  await expect(app.text(/Searched “oxygen” for “oxigen”/)).toBeVisible();
  await field.press('Enter');

  await rowsFor('x'.repeat(1001));
  await expect(app.text(/1,?000 characters or fewer/)).toBeVisible();

  await rowsFor('wlko');
  await expect(app.text('No matches')).toBeVisible();
  await expectAccessible(page);
  await app.button('wilco').click();
  await expect(field).toHaveValue('wilco');
  await app.button(/WILCO/).click();
  // Reads queue behind the write, so the search is stored once the entry shows.
  await app.button('Next section').waitFor();

  await app.launch('/search');
  await app.button('supplemental oxigen').waitFor();
  await app.button('wilco').click();
  await expect(field).toHaveValue('wilco');
  await app.button('Clear text').click();
  await app.button('Clear').click();
  await expect(app.text('Search all three books')).toBeVisible();
});
