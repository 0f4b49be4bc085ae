import { buyOnPaywall } from './support/pro';
import { bookmark, highlightParagraph, longPress, saveHighlight, sheet } from './support/saved';
import { expect, test } from './support/test';

const paywall = (app) => app.page.getByRole('heading', { name: 'Unlock Pro' });

test('check 6: free bookmark limit', async ({ app }) => {
  await app.openSection('14CFR-91.101');
  for (let saved = 0; saved < 10; saved += 1) {
    await bookmark(app);
    await app.button('Next section').click();
    await expect(app.button('Bookmark')).toBeVisible();
  }
  await app.button('Bookmark').dblclick();
  await expect(paywall(app)).toBeVisible();
  await expect(app.text('The free plan keeps 10 bookmarks.')).toBeVisible();
  await app.button('Back').click();
  await expect(app.button('Bookmark')).toBeVisible();

  await app.launch('/saved');
  await expect(app.text('10 saved.')).toBeVisible();

  await test.step('a purchase saves the bookmark that opened the paywall', async () => {
    await app.openSection('14CFR-61.57');
    await app.button('Bookmark').click();
    await buyOnPaywall(app);
    await expect(app.button('Remove bookmark')).toBeVisible();
  });

  await test.step('once Pro has lapsed, a slip of the finger does not cost it', async () => {
    await app.page.clock.setSystemTime(Date.now() + 30 * 24 * 3600 * 1000);
    await app.openSection('14CFR-61.57');
    for (const wayBack of ['Undo', 'Bookmark']) {
      await app.button('Remove bookmark').click();
      await expect(app.text('Bookmark deleted: § 61.57')).toBeVisible();
      await app.button(wayBack).click();
      await expect(app.button('Remove bookmark')).toBeVisible();
    }
    await app.launch('/saved');
    await expect(app.text('11 saved.')).toBeVisible();
  });
});

test('check 11: purchase, then grace, then lapse', async ({ app, page }) => {
  const on = (day) => page.clock.setSystemTime(new Date(`2030-03-${day}T12:00`));
  await on('01');
  await app.openSection('14CFR-91.3');
  await longPress(app.text('is directly responsible'));
  await app.button('Highlight').click();
  await expect(page.getByRole('radio')).toHaveText([
    /Monthly.*\$3\.99/,
    /6 months.*\$17\.99/,
    /Annual.*7-day free trial.*\$29\.99/,
    /Lifetime.*\$79\.99/,
  ]);
  await expect(app.text('This version charges nothing.')).toBeVisible();
  await app.button('Restore purchases').click();
  await expect(app.text('No active purchase was found.')).toBeVisible();

  await buyOnPaywall(app);
  await saveHighlight(app);
  await expect(page.getByTestId('yellow').first()).toBeVisible();
  await app.launch('/settings');
  await expect(app.text('Free trial until Mar 8, 2030.')).toBeVisible();

  await page.evaluate(() => localStorage.removeItem('entitlement'));
  await app.launch('/settings');
  await expect(app.text('Pro, Annual')).toBeVisible();

  await on('14');
  await app.launch('/settings');
  await expect(app.text('Pro stays on until Mar 15, 2030.')).toBeVisible();
  await app.openSection('14CFR-91.3');
  await highlightParagraph(app, 'In an in-flight emergency');

  await on('16');
  await app.launch('/settings');
  await expect(app.text('Pro has ended')).toBeVisible();
  await app.openSection('14CFR-91.3');
  await app.text('In an in-flight emergency').click();
  await app.button('Delete').click();
  await expect(sheet(app)).toBeHidden();
  await expect(page.getByTestId('yellow').filter({ hasText: 'emergency' })).toHaveCount(0);
  await expect(page.getByTestId('yellow').filter({ hasText: 'responsible' })).toBeVisible();
  await longPress(app.text('Each pilot in command'));
  await app.button('Highlight').click();
  await expect(paywall(app)).toBeVisible();
});

test.describe(() => {
  test.use({ build: 'sample' });

  test('a link to a Pro screen meets the paywall, and buying reveals it', async ({ app }) => {
    await app.launch('/changes');
    await buyOnPaywall(app);
    await expect(app.text('No changes yet')).toBeVisible();
  });
});
