import { seriousFaults } from './support/look';
import { openSearch } from './support/search';
import { expect, test } from './support/test';

test('the first result quotes its paragraph, and each quote opens at itself', async ({
  app,
  page,
}) => {
  const { rowsFor } = await openSearch(app);
  const rows = await rowsFor('61.51(e) student pilot');
  await expect(rows.first()).toContainText(/§ 61.51\(e\).*Logging pilot-in-command flight time/);
  await expect(rows.nth(1)).toContainText(/Also in this section§ 61.51\(e\)\(4\)/);
  expect(await seriousFaults(page)).toEqual([]);

  await rows.nth(1).click();
  await expect(app.text(/may log pilot-in-command time only when/)).toBeInViewport();
  await page.goBack();
  await rows.first().click();
  await expect(app.text(/Logging pilot-in-command flight time/)).toBeInViewport();
});

test('one tap narrows the results to a part, and a new search widens them', async ({ app }) => {
  const { rowsFor } = await openSearch(app);
  const rows = await rowsFor('supplemental oxygen');
  await app.button('Part 135').click();
  await expect(rows.first()).toContainText('§ 135.');
  await expect(rows.filter({ hasText: /^§ 91\./ })).toHaveCount(0);
  await app.button('Part 121').click();
  await expect(rows.first()).toContainText('§ 121.');
  await expect((await rowsFor('night currency')).first()).toContainText('§ 61.57');
});

test('the find bar shows what was typed, and a space loses no hit', async ({ app, page }) => {
  const { rowsFor } = await openSearch(app);
  const find = page.getByRole('searchbox', { name: 'Find in section' });
  await (await rowsFor('lost communications')).first().click();
  await expect(find).toHaveValue('lost communications');

  await page.goBack();
  await (await rowsFor('night currency')).first().click();
  const count = app.text(/^\d+ of \d+$/);
  const total = (await count.innerText()).replace(/^\d+/, '');
  await find.fill('night currency ');
  await expect(count).toContainText(total);
  await find.fill('night currenc');
  await expect(count).toBeVisible();
});

test('a glossary result opens with its hits marked', async ({ app, page }) => {
  const { rowsFor, filter } = await openSearch(app);
  await filter('Glossary');
  await (await rowsFor('minimum fuel')).first().click();
  await expect(page.getByTestId('currentHit')).toBeInViewport();
  await expect(page.getByTestId('termHit')).toHaveText('MINIMUM FUEL');
});

test('what the app does not hold is said above the results', async ({ app }) => {
  const { rowsFor } = await openSearch(app);
  await expect((await rowsFor('AC 90-66')).first()).toContainText(/90.66/);
  await expect(app.text(/AC 90-66 is not in this app/)).toBeInViewport();
});
