import { expect, test } from './support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a mention opens its table, which says what was restored and is cited by number', async ({
  app,
  page,
}) => {
  await app.openSection('AIM-7-1-10', { path: 'e' });
  await page.getByRole('link', { name: 'TBL 7-1-5' }).first().click();

  await expect(app.text('[Headings restored from an earlier edition.]')).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'TBL 7-1-5', exact: true })).toBeVisible();
  await expect(app.text('Density Altimeter')).toHaveCSS('font-style', 'italic');

  await app.text('[Headings restored from an earlier edition.]').click({ delay: 700 });
  await app.button('Copy').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    '— AIM 7-1-10, TBL 7-1-5, edition of',
  );
});
