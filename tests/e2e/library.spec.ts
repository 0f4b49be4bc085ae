import { expect, test } from './support/test';

test.use({ viewport: { width: 320, height: 568 } });

test('the first screen warns once, says AIM and shows where to continue', async ({ app, page }) => {
  await page.clock.setFixedTime(new Date('2040-01-01'));
  await app.openSection('14CFR-61.57', { path: '(c)' });
  await expect(app.text(/^Instrument experience/)).toBeInViewport();
  await app.button('Back').click();

  await expect(app.text('Test content, not for flight')).toBeInViewport();
  await expect(page.getByText(/out of date/)).toHaveCount(1);
  await expect(app.button(/AIM/)).toBeInViewport();
  await expect(app.button(/^Continue · § 61\.57/)).toBeInViewport({ ratio: 1 });
  await app.button(/^Continue/).click();
  await expect(app.text(/^Instrument experience/)).toBeInViewport();
});

test('a part is one list under its subparts, which a field narrows', async ({ app, page }) => {
  const field = page.getByRole('searchbox');
  const rows = page.getByRole('button', { name: /^(?:§|Subpart)/ });
  await app.button(/^Part 91,/).click();
  await app.button('List all').click();
  await expect(app.button(/^Subpart A/)).toBeInViewport();
  expect((await app.button(/^§ 91\.1 /).boundingBox()).height).toBe(44);

  await field.fill('oxyg');
  await expect(rows).toHaveCount(2);
  await expect(app.button(/^Subpart C/)).toBeInViewport();
  await expect(app.button(/^§ 91\.211/)).toBeInViewport();
  await field.fill('zeppelin');
  await expect(app.text('No number or heading matches')).toBeInViewport();
  await field.fill('§91.1505(a)');
  await app.button(/^§ 91\.1505/).click();
  await app.button('Next section').waitFor();
  await app.button('Back').click();
  await expect(field).toHaveValue('§91.1505(a)');

  await app.launch('/toc/AIM-Chapter-4');
  await expect(app.button(/^4-1-1 /)).toBeInViewport();
});
