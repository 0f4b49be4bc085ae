import { fixtureStore } from '../support/shared';
import { seriousFaults } from './support/look';
import { becomePro } from './support/pro';
import {
  bookmark,
  choose,
  highlightParagraph,
  longPress,
  paragraph,
  saveHighlight,
  word,
} from './support/saved';
import { expect, test } from './support/test';
import { SERVERS, startUpdateServer } from './support/updateServer';

test.use({ build: 'older' });

/** Each of `first` and `last` is a word, and which of its kind in the paragraph. */
async function highlightWords(app, opening, [first, nthFirst], [last, nthLast]) {
  await longPress(app.text(opening));
  await word(paragraph(app, opening), first).nth(nthFirst).click();
  await word(paragraph(app, opening), last).nth(nthLast).click();
  await app.button('Highlight').click();
  await saveHighlight(app);
}

async function openDiff(app, id) {
  await app.openSection(id);
  await app.button('Changed').click();
  await app.button('Next change').waitFor();
}

async function stepUntilInView(app, locator) {
  await expect(async () => {
    if (!(await locator.isVisible())) await app.button('Next change').click({ timeout: 500 });
    await expect(locator).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await locator.scrollIntoViewIfNeeded();
}

test('from the older corpus to the newer', async ({ app, page }) => {
  test.slow();
  await becomePro(app);
  await app.openSection('AIM-5-1-4', { path: 'e' });
  await highlightWords(app, 'Pilots are encouraged to give', ['VFR', 0], ['plan', 2]);
  await app.openSection('14CFR-91.1023', { path: '(f)' });
  await highlightWords(app, 'must be carried on each', ['appropriate', 0], ['manual', 0]);
  await app.openSection('AIM-4-3-2', { path: 'c3' });
  await highlightParagraph(app, 'in the opposite direction of landing');
  await app.launch('/study');
  await app.button(/^Private/).click();
  await app.button(/^Topic: /).waitFor();
  for (const id of ['14CFR-91.157', '14CFR-91.159']) {
    await app.openSection(id);
    await app.text('Mark studied').click();
    await bookmark(app);
  }

  const updates = await startUpdateServer(page, fixtureStore('both'), SERVERS['the backend']);
  await app.launch();
  await app.button('Apply update').click({ timeout: 120_000 });
  await app.button('See what changed').click();
  await updates.close();

  await test.step('the list leads with the user’s sections and their changed words', async () => {
    const entry = app.button(/91\.157/);
    await expect(app.text('Your bookmarks and highlights')).toBeInViewport();
    await expect(entry.getByText('more', { exact: true })).toHaveCSS(
      'text-decoration-line',
      'line-through',
    );
    await expect(entry.getByText('less', { exact: true })).toBeInViewport();
    await expect(app.button(/91\.159/)).toBeHidden();
    expect(await seriousFaults(page)).toEqual([]);
    await entry.click();
    await app.button('Next section').click();
    await expect(page.getByRole('heading', { name: '§ 91.1023' })).toBeVisible();
    await app.button('Back').click();
    await expect(entry).toContainText('Seen');
    await expect(app.button(/4-3-2/)).not.toContainText('Seen');
  });

  await test.step('it narrows by book and chapter', async () => {
    await choose(app, 'Manual');
    await app.button('All chapters').click();
    await app.button(/^Chapter 8/).click();
    await expect(app.button(/91\.157/)).toBeHidden();
    await app.button(/^Editorial changes/).click();
    await expect(app.button(/8-1-1.*Style only/)).toBeVisible();
  });

  await test.step('each highlight says what became of it', async () => {
    await app.launch('/saved');
    await choose(app, 'Highlights');
    await expect(app.button(/^AIM 5-1-5.*VFR flight plan/)).toContainText('Text changed');
    await expect(app.button(/4\. Downwind leg/)).not.toContainText('changed');
    await app.button(/appropriate parts of the manual.*Text around it changed/).click();
    await app.button('See what changed').click();
    await expect(app.button('Next change')).toBeVisible();
  });

  await test.step('a studied section says that it changed, unless only its notes did', async () => {
    await app.launch('/study');
    await app.button(/^Topic: .*1 changed/).click();
    await expect(app.button(/91\.157/)).toContainText('Changed since you studied it');
    await expect(page.getByRole('checkbox', { name: '§ 91.157 studied' })).toBeChecked();
  });

  await test.step('the reader bars the changed paragraph alone', async () => {
    await app.openSection('14CFR-91.157', { path: '(b)(4)' });
    const barred = page.getByTestId(/^piece:/).filter({ has: page.getByTestId('change-bar') });
    await expect(barred).toHaveText([/6 degrees or less/]);
  });

  await test.step('a changed cell has its row’s label and its heading', async () => {
    await openDiff(app, 'AIM-10-1-2');
    const row = page.getByTestId('diff-row').filter({ hasText: 'KIAS maximum' }).first();
    await stepUntilInView(app, row);
    await expect(row).toHaveText(/^ProcedureCopter\sProcedureMaximum Speed Limitations90 KIAS/);
  });

  await test.step('a replaced figure is drawn old and new', async () => {
    await openDiff(app, 'AIM-1-1-10');
    await expect(page.getByRole('img', { name: /^Old figure/ })).toBeVisible();
    await expect(page.getByRole('img', { name: /^New figure/ })).toBeVisible();
  });
});
