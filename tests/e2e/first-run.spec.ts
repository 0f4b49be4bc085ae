import { BACKEND_PATH } from './support/builds';
import { replaceInStorage } from './support/storage';
import { expect, test } from './support/test';

test('check 1: offline first run', async ({ freshApp: app, page, context }) => {
  // The app's own files stand for the installed package. Everything else is out of reach.
  const refused = [];
  await context.route(
    (url) => url.origin !== app.origin || url.pathname.startsWith(BACKEND_PATH),
    (route) => {
      refused.push(route.request().url());
      return route.abort('internetdisconnected');
    },
  );
  await app.launch();
  await expect(app.text(/not affiliated with or endorsed/)).toBeVisible();
  await app.button('I understand').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.tab('Library').waitFor({ timeout: 120_000 });
  await context.setOffline(true);

  for (const book of [/^Regulations/, /^Manual/, /^Glossary/]) {
    await expect(app.button(book)).toBeVisible();
  }
  await expect(app.text('Test content, not for flight')).toBeVisible();
  await app.button(/^Part 91,/).click();
  await app.button(/^Subpart B/).click();
  await app.button(/^§ 91\.103/).click();
  await expect(app.text(/become familiar with all available information/)).toBeVisible();
  await expect(app.text(/^Edition of /)).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(refused.filter((url) => url !== `${app.origin}${BACKEND_PATH}manifest`)).toEqual([]);
});

test('an install that is killed again and again ends with whole books', async ({
  freshApp: app,
  page,
}) => {
  await app.launch();
  await app.button('I understand').click();
  for (const percent of [10, 40]) {
    await expect
      .poll(async () => Number(await page.getByRole('progressbar').getAttribute('aria-valuenow')), {
        intervals: [20],
        timeout: 60_000,
      })
      .toBeGreaterThan(percent);
    await page.reload();
  }
  await app.tab('Library').waitFor({ timeout: 120_000 });

  await app.button(/^Glossary/).click();
  await app.button('W').click();
  await app.button(/^WAKE TURBULENCE/).click();
  await expect(app.text(/^Edition of /)).toBeVisible();
  await app.openSection('14CFR-91.103');
  await expect(app.text(/become familiar with all available information/)).toBeVisible();
});

test.describe('on the sample', () => {
  test.use({ build: 'sample' });

  test('text altered in storage is never shown, and a repair keeps the bookmark', async ({
    app,
  }) => {
    await app.openSection('14CFR-9000.21');
    await app.button('Bookmark').click();
    await expect(app.button('Remove bookmark')).toBeVisible();

    await app.launch('/sqlite/worker.mjs');
    await expect(() =>
      app.page.evaluate(replaceInStorage, ['Tap a result', 'Tap a rebuke']),
    ).toPass();
    await app.launch('/section/14CFR-9000.21');
    await expect(app.text('The library is damaged')).toBeVisible();
    await app.button('Repair').click();
    await expect(app.text('Everything that you saved was carried over.')).toBeVisible();
    await app.button('Continue').click();
    await expect(app.text(/Tap a result/)).toBeVisible();
    await app.openSection('14CFR-9000.21');
    await expect(app.button('Remove bookmark')).toBeVisible();
  });

  test('a failed install offers recovery, and a second tab cannot harm the first', async ({
    freshApp: app,
    context,
  }) => {
    await context.route('**/*.db', (route) => route.fulfill({ status: 500 }));
    await app.launch();
    await app.button('I understand').click();
    await expect(app.text('The library could not be opened')).toBeVisible();
    await context.unrouteAll();
    await expect(app.button('Repair')).toHaveCount(0);
    await app.button('Try again').click();
    await expect(app.button(/^Regulations/)).toBeVisible();

    const second = await context.newPage();
    await second.goto(app.origin);
    await expect(second.getByText(/open in another tab/)).toBeVisible();
    await second.close();

    await app.button(/^Regulations/).click();
    await app.button(/^Part 9000/).click();
    await expect(app.page.getByRole('heading', { name: 'Part 9000' })).toBeVisible();
  });
});
