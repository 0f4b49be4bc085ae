import { becomePro } from './support/pro';
import { expect, test as base } from './support/test';
import { drafts, SERVERS, startUpdateServer } from './support/updateServer';

const { regulations, rule } = drafts;
const UNCHANGED = ['(b) Look up.', '(c) Look down.', '(d) Look left.', '(e) Look right.'];
const FIRST = regulations('2020-01-01', [
  rule('901.1', 'Kites.', '(a) Stay under 100 feet.', ...UNCHANGED),
  rule('901.2', 'Lines.', 'Use twine.'),
]);
const SECOND = regulations('2020-02-01', [
  rule('901.1', 'Kites.', '(a) Stay under 200 feet.', ...UNCHANGED),
]);
const OUTDATED = 'Out of date: a newer edition exists';

async function check(app) {
  await app.tab('Settings').click();
  await app.button('Check for updates').click();
}

async function apply(app) {
  await app.button('Apply update').click();
  await expect(app.text('Your library is updated.')).toBeVisible();
}

/** The app has the first edition, and the server has the second. */
const test = base.extend({
  server: ['the backend', { option: true }],
  updates: async ({ freshApp: app, page, server }, provide, testInfo) => {
    const updates = await startUpdateServer(page, testInfo.outputPath('store'), SERVERS[server]);
    await updates.publish(FIRST);
    await app.install();
    await apply(app);
    await becomePro(app);
    await app.tab('Settings').click();
    await expect(app.text('The update server has nothing newer')).toBeVisible();
    updates.second = await updates.publish(SECOND);
    updates.requests = [];
    await provide(updates);
    await updates.close();
  },
});
test.use({ build: 'sample' });

async function expectFailure(app, message) {
  await expect(app.text(message)).toBeVisible({ timeout: 30_000 });
  await expect(app.text('Update failed')).toBeVisible();
  await expect(app.text('Effective Jan 1, 2020')).toBeVisible();
  await expect(app.text(OUTDATED)).toBeVisible();
  await expect(app.button('Apply update')).toBeHidden();
}

for (const server of Object.keys(SERVERS)) {
  test.describe(`from ${server}`, () => {
    test.use({ server });

    test('check 8: an update with a change', async ({ freshApp: app, updates }) => {
      // Each launch checks, so the server is held back while the user saves things.
      updates.intercept = (_, reply) => reply.code(503).send();
      await app.openSection('14CFR-901.2');
      await app.button('Bookmark').click();
      await app.button('Remove bookmark').waitFor();
      await app.openSection('14CFR-901.1');
      await app.text('Stay under').click({ delay: 700 });
      await app.button('Highlight').click();
      await app.button('Save').click();
      await app.page.getByTestId('yellow').first().waitFor();

      Object.assign(updates, { intercept: undefined, requests: [] });
      await app.launch();
      await apply(app);
      expect(updates.requests).toEqual(['/manifest', `/${updates.second.deltas[0].url}`]);
      await expect(app.text('Effective Feb 1, 2020')).toBeVisible();

      await app.tab('Saved').click();
      await expect(app.text('Removed in latest edition')).toBeVisible();
      await app.page.getByRole('radio', { name: 'Highlights' }).click();
      await expect(app.text('Text changed')).toBeVisible();

      await app.tab('Library').click();
      await app.button(/What changed/).click();
      await expect(app.text('Jan 1, 2020 to Feb 1, 2020')).toBeVisible();
      await app.button(/901\.2.*Removed/).click();
      await expect(app.text('Use twine.')).toBeVisible();
      await expect(app.text('No longer in force')).toBeVisible();
      await app.button('Back').click();

      await app.button(/901\.1.*Amended/).click();
      await expect(app.text(/^100$/)).toHaveCSS('text-decoration-line', 'line-through');
      await expect(app.text(/^200$/)).toHaveCSS('text-decoration-line', 'underline');
      await expect(app.text('Look right')).toBeHidden();
      await app.button('Show 3 unchanged passages').click();
      await expect(app.text('Look right')).toBeVisible();

      await app.button('Read the current text').click();
      await expect(app.button('Changed')).toBeVisible();
    });

    test('check 9: a failed update', async ({ freshApp: app, updates }) => {
      const restore = updates.editManifest((entry) => {
        for (const file of [entry, ...entry.deltas]) file.sha256 = '0'.repeat(64);
      });
      await check(app);
      await expectFailure(app, 'The download arrived damaged');

      updates.intercept = (_, reply) => reply.code(503).send();
      await app.launch();
      await expect(app.text(OUTDATED)).toBeInViewport();
      await app.openSection('14CFR-901.1');
      await app.button(new RegExp(OUTDATED)).click();
      await expect(app.text('not working at the moment. Check again later.')).toBeVisible();

      restore();
      updates.intercept = undefined;
      await check(app);
      await apply(app);
      await expect(app.text(OUTDATED)).toBeHidden();
      await expect(app.text('Update failed')).toBeHidden();
    });
  });
}

test('a ready update is applied at the next launch, which says so once', async ({
  freshApp: app,
  updates,
}) => {
  await check(app);
  await expect(app.button('Apply update')).toBeVisible();
  await updates.close();
  await app.launch();
  await expect(app.text('Effective Feb 1, 2020')).toBeVisible();
  await expect(app.page.getByRole('alert')).toHaveCount(0);
  await expect(app.text('Regulations of Feb 1, 2020')).toBeInViewport();
  await expect(app.button('See what changed')).toBeVisible();
  await app.button(/What changed/).click();
  await app.button(/901\.1/).waitFor();
  await app.launch();
  await expect(app.text('Up to the edition of Feb 1, 2020')).toBeVisible();
  await expect(app.text('Your books were updated')).toBeHidden();
});

test('a delta that is gone falls back to the full file', async ({ freshApp: app, updates }) => {
  updates.editManifest((entry) => (entry.deltas[0].url = 'editions/gone'));
  await check(app);
  await apply(app);
  expect(updates.requests.at(-1)).toBe(`/${updates.second.url}`);
});

test('a file larger than the manifest said is refused', async ({ freshApp: app, updates }) => {
  updates.editManifest((entry) => Object.assign(entry, { size: 1000, deltas: [] }));
  await check(app);
  await expectFailure(app, 'The download arrived damaged');
});

test('a download that stalls fails', async ({ freshApp: app, updates }) => {
  updates.intercept = (request, reply) => {
    if (request.url !== '/manifest') reply.hijack().raw.writeHead(200).write('SQLite');
  };
  await check(app);
  await expectFailure(app, 'stopped answering');
});

test('too little space is explained, and nothing is downloaded', async ({
  freshApp: app,
  updates,
}) => {
  await app.page.evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 2e6, usage: 1e6 });
  });
  await check(app);
  await expectFailure(app, /^Need \d+ MB free to update$/);
  expect(updates.requests).toEqual(['/manifest']);
});

test('an unknown format asks for a newer app', async ({ freshApp: app, updates }) => {
  updates.editManifest((entry) => (entry.format += 1));
  await check(app);
  await expect(app.text('Update the app')).toBeVisible();
  await expect(app.text(OUTDATED)).toBeVisible();
  expect(updates.requests).toEqual(['/manifest']);
});

test('after launch it checks at most daily, and learns how current it is', async ({
  freshApp: app,
  page,
  updates,
}) => {
  await page.clock.install({ time: new Date('2020-03-10T12:00') });
  await check(app);
  await expect(app.button('Apply update')).toBeVisible();
  updates.editManifest((entry) => (entry.currentThrough = '2020-02-01'));
  await app.launch('/settings');
  await expect(app.text('The update server has nothing newer')).toBeVisible();
  await expect(app.text('May be out of date: last confirmed Feb 1, 2020')).toBeVisible();

  updates.requests = [];
  updates.editManifest((entry) => (entry.currentThrough = '2020-03-11'));
  await page.clock.fastForward('23:00:00');
  await page.clock.fastForward('02:00:00');
  await expect(app.text('Confirmed current Mar 11, 2020')).toBeVisible();
  expect(updates.requests).toEqual(['/manifest']);
});

test('the 30-day warning comes while the app stays open', async ({
  freshApp: app,
  page,
  updates,
}) => {
  await page.clock.install({ time: new Date('2020-01-31T12:00') });
  await updates.close();
  await app.launch('/settings');
  await expect(app.text('Confirmed current Jan 1, 2020')).toBeVisible();
  await page.clock.fastForward('13:00:00');
  await expect(app.text('May be out of date: last confirmed Jan 1, 2020')).toBeVisible();
  await expect(app.text('Confirmed current Jan 1, 2020')).toBeHidden();
});

test('a diff steps from change to change', async ({ freshApp: app, updates }) => {
  const edition = (date, limit) =>
    regulations(date, [
      rule(
        '901.1',
        'Kites.',
        ...Array.from({ length: 60 }, (_, at) =>
          at % 5 === 4 ? `Kite ${at} stays under ${limit} feet.` : `Kite ${at} is red.`,
        ),
      ),
    ]);
  for (const [date, limit] of [
    ['2020-03-01', 100],
    ['2020-04-01', 200],
  ]) {
    await updates.publish(edition(date, limit));
    await app.launch();
    await apply(app);
  }
  await app.openSection('14CFR-901.1');
  await app.button('Changed').click();
  await expect(app.text('12 changes')).toBeVisible();
  for (let step = 1; step <= 12; step += 1) {
    await app.button('Next change').click();
    await expect(app.text(`Kite ${5 * step - 1} stays`)).toBeInViewport({ ratio: 1 });
    await expect(app.text(`${step} of 12`)).toBeVisible();
  }
  for (let step = 11; step >= 6; step -= 1) {
    await app.button('Previous change').click();
    await expect(app.text(`Kite ${5 * step - 1} stays`)).toBeInViewport({ ratio: 1 });
  }
});

test('on a wide screen the diff is side by side', async ({ freshApp: app, page, updates }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await check(app);
  await apply(app);
  await updates.close();
  await app.openSection('14CFR-901.1');
  await app.button('Changed').click();
  const [before, after] = [
    await app.text(/^100$/).boundingBox(),
    await app.text(/^200$/).boundingBox(),
  ];
  expect(after.y).toBe(before.y);
  expect(after.x - before.x).toBeGreaterThan(250);
});
