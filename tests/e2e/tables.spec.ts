import { require as requireWithTsx } from 'tsx/cjs/api';

import { CURRENT_HIT, IN_PAGE, sweepPlaces, useScreen } from '../sweep/places';
import { sampleValues } from '../sweep/values';
import { expect, test } from './support/test';

const SMALL = { width: 320, height: 568 };
const SCREENS = [
  { size: { width: 393, height: 852 }, textScale: 1 },
  { size: SMALL, textScale: 1 },
  { size: SMALL, textScale: 2 },
];

const VALUES = [
  ['14CFR-61.23', '60th month', ['first-class', 'Under age 40', 'Then your medical']],
  ['14CFR-61.23', '24th month', ['first-class', 'Age 40 or older', 'Then your medical']],
  [
    '14CFR-91.155',
    '2 statute mile',
    ['Class G', '1,200 feet or less', 'For helicopters', 'Day', 'Flight visibility'],
  ],
  ['AIM-3-1-4', '5 statute miles', ['Class E', 'At or above 10,000', 'Flight Visibility']],
  ['AIM-4-3-13', 'do not land', ['Flashing red', 'Aircraft in Flight']],
  ['AIM-4-2-12', 'Add 7', ['Mountain Standard']],
  ['AIM-1-1-17', 'C4', ['Class C', 'Equipment Class']],
];

test.beforeEach(({ page }) => page.addInitScript(IN_PAGE));

test('a value at the very top of the screen still has its labels and heading', async ({
  app,
  page,
}) => {
  for (const screen of SCREENS) {
    await useScreen(app, screen);
    for (const [id, words, labels] of VALUES) {
      const place = { id, params: { query: `"${words}"` }, within: CURRENT_HIT, labels };
      const fault = await page.evaluate((one) => globalThis.sweepPlace(one), place);
      expect(fault, `${id} ${words} on ${JSON.stringify(screen)}`).toBeUndefined();
    }
  }

  const sections = await requireWithTsx('../sweep/corpus', __filename).storedSections();
  const withTables = sections.filter(({ bodyHtml }) => bodyHtml.includes('<table'));
  const sample = sampleValues(
    withTables.filter((_, index) => index % 16 === 0),
    1,
    27,
  );
  expect(await sweepPlaces(app, sample)).toEqual([]);
});

test('a row is copied with all that it inherits, and reading resumes at it', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.openSection('14CFR-91.155', { query: '"For helicopters"' });
  await app.button('Close find').click();
  await app.text(/^Night$/).click({ delay: 700 });
  await app.button('Copy').click();
  expect((await page.evaluate(() => navigator.clipboard.readText())).split('\n')).toEqual([
    'Class G:',
    expect.stringMatching(/^More than 1,200 feet .* less than 10,000/),
    'Airspace: Night',
    'Flight visibility: 3 statute miles',
    'Distance from clouds: 500 feet below.',
    '1,000 feet above.',
    '2,000 feet horizontal.',
    '',
    expect.stringContaining('— 14 CFR § 91.155(a), '),
  ]);

  const pinned = page.getByTestId('pinned-headings');
  await app.openSection('14CFR-61.23', { path: '(d)' });
  await page.getByTestId('table-card').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    await expect(pinned).toContainText('second-class', { timeout: 300 });
  }).toPass({ intervals: [0] });
  const [row] = (await pinned.innerText()).split('\n');
  await app.button('Back').click();
  await app.button(/§ 61\.23/).click();
  const age = row.split(' › ').at(-1);
  const card = page
    .getByTestId('table-card')
    .filter({ hasText: '(2) A second-class' })
    .filter({ hasText: age });
  await expect(card).toBeInViewport();
});

test('rows that the source packs into one stay paired', async ({ app }) => {
  await app.openSection('AIM-4-2-12');
  const topOf = async (text) => (await app.text(text).boundingBox()).y;
  expect(await topOf('Mountain Standard Time')).toBe(await topOf('Add 7 hours'));
});
