import { fixtureStore } from '../support/shared';
import { becomePro } from './support/pro';
import {
  bookmark,
  choose,
  doubleTap,
  highlightParagraph,
  longPress,
  note,
  paragraph,
  saveHighlight,
  sheet,
  swipeLeft,
  word,
} from './support/saved';
import { expect, test } from './support/test';
import { SERVERS, startUpdateServer } from './support/updateServer';

const EMPTY = 'Nothing saved yet. Tap the bookmark icon in any section.';

const rows = (app) => app.page.getByRole('button', { name: /^(§|AIM) / });

test('check 7: bookmark deletion', async ({ app, page }) => {
  await app.tab('Saved').click();
  await expect(app.text(EMPTY)).toBeVisible();
  for (const id of ['14CFR-91.3', '14CFR-91.103', '14CFR-91.185', '14CFR-61.57']) {
    await app.openSection(id);
    await bookmark(app);
  }
  await app.launch('/saved');
  await expect(rows(app)).toHaveText([/61\.57/, /91\.185/, /91\.103/, /91\.3/]);

  await swipeLeft(page, app.button(/^§ 91\.103/), 30);
  await expect(rows(app)).toHaveCount(4);
  await swipeLeft(page, app.button(/^§ 91\.103/));
  await expect(rows(app)).toHaveCount(3);
  await page.waitForTimeout(6000);
  await app.launch('/saved');
  await expect(rows(app)).toHaveText([/61\.57/, /91\.185/, /91\.3/]);

  await swipeLeft(page, app.button(/^§ 91\.185/));
  await app.button('Undo').click();
  await app.button('Delete bookmark in § 91.185').click({ trial: true });
  await app.button('Delete bookmark in § 61.57').click();
  await app.button('Delete bookmark in § 91.3').click();
  await expect(app.text('Bookmark deleted: § 91.3, and 1 more')).toBeVisible();
  await app.button('Undo').click();
  await page.waitForTimeout(6000);
  await app.launch('/saved');
  await expect(rows(app)).toHaveText([/61\.57/, /91\.185/, /91\.3/]);

  await app.button(/^§ 91\.185/).click();
  await app.button('Remove bookmark').click();
  await app.button('Back').click();
  await expect(rows(app)).toHaveText([/61\.57/, /91\.3/]);
});

test('a second or a late tap falls on nothing', async ({ app, page }) => {
  await app.openSection('14CFR-91.101');
  for (let saved = 0; saved < 9; saved += 1) {
    await bookmark(app);
    await app.button('Next section').click();
  }
  await app.launch('/saved');
  const trash = app.button(/^Delete bookmark/);
  const kept = (count) => expect(app.text(`${count} saved.`)).toBeVisible();

  await doubleTap(page, trash);
  await kept(8);
  await doubleTap(page, app.button('Undo'));
  await kept(9);

  await trash.click();
  const undo = await app.button('Undo').boundingBox();
  await app.button('Undo').waitFor({ state: 'hidden' });
  const underUndo = await page.evaluate(
    ({ x, y, width, height }) =>
      document.elementFromPoint(x + width / 2, y + height / 2).closest('[role=button]'),
    undo,
  );
  expect(underUndo).toBeNull();
  await kept(8);
});

test('highlights on the same words lose no note, nor does closing the app', async ({
  app,
  page,
}) => {
  await becomePro(app);
  await app.openSection('14CFR-91.3');
  const text = 'is directly responsible';
  await longPress(app.text(text));
  await word(paragraph(app, text), 'directly').click();
  await word(paragraph(app, text), 'responsible').click();
  await app.button('Highlight').click();
  await choose(app, 'Green');
  await note(app).fill('Short');
  await saveHighlight(app);
  await highlightParagraph(app, 'final authority', 'Long');

  await page.getByTestId('green').click();
  await expect(note(app)).toHaveValue('Short');
  await saveHighlight(app);
  await longPress(app.text('final authority'));
  await app.button('Highlight').click();
  await expect(note(app)).toHaveValue('Long');
  await note(app).fill('Never saved');
  await page.waitForTimeout(1000);

  await app.launch('/saved');
  await choose(app, 'Highlights');
  await expect(rows(app)).toHaveText([
    /^§ 91\.3\(a\)Responsibility and authority.*Never saved/,
    /^§ 91\.3\(a\).*directly responsibleShort/,
  ]);
});

test('a selection across italics and paragraphs is saved as it reads', async ({ app, page }) => {
  await becomePro(app);
  await app.openSection('14CFR-91.185');
  await longPress(app.text('Unless otherwise authorized'));
  await word(paragraph(app, 'Unless otherwise authorized'), 'rules').click();
  await word(paragraph(app, 'If the failure occurs in VFR'), 'occurs').click();
  await app.button('Highlight').click();
  await choose(app, 'Green');
  await note(app).pressSequentially('VFR');
  await expect(app.text('3/500')).toBeVisible();
  await saveHighlight(app);
  expect((await page.getByTestId('green').allTextContents()).join('')).toBe(
    'rules of this section.(b)VFR conditions. If the failure occurs',
  );

  await app.launch('/saved');
  await choose(app, 'Highlights');
  await rows(app).click();
  expect(
    await sheet(app)
      .getByText(/^rules/)
      .textContent(),
  ).toBe('rules of this section.\n(b) VFR conditions. If the failure occurs');
  await expect(page.getByRole('radio', { name: 'Green' })).toBeChecked();

  await test.step('a note stops at 500 characters, and closing the sheet keeps it', async () => {
    await note(app).fill('n'.repeat(499));
    await note(app).pressSequentially('ab');
    await expect(app.text('500/500')).toBeVisible();
    await app.button('Close').click();
    await expect(rows(app)).toContainText(`${'n'.repeat(499)}a`);
  });

  await test.step('going to the text keeps the edits too', async () => {
    await rows(app).click();
    await expect(note(app)).toHaveValue(/^n{499}a$/);
    await note(app).fill("Land <soon>; don't wait");
    await expect(note(app)).toHaveValue("Land <soon>; don't wait");
    await choose(app, 'Pink');
    await app.button('Open in text').click();
    await expect(sheet(app)).toBeHidden();
    await page.getByTestId('pink').first().click();
    await expect(note(app)).toHaveValue("Land <soon>; don't wait");
    await app.button('Delete').click();
    await expect(page.getByTestId('pink')).toHaveCount(0);
    await app.button('Undo').click();
    await expect(page.getByTestId('pink').first()).toBeVisible();
  });
});

test.describe(() => {
  test.use({ build: 'older' });

  test('an update to the newer corpus leaves everything on its own text', async ({ app, page }) => {
    test.slow();
    const painted = async () => (await page.getByTestId('yellow').allTextContents()).join('');
    await becomePro(app);
    for (const id of ['AIM-5-1-4', 'AIM-5-6-14', '14CFR-91.705']) {
      await app.openSection(id);
      await bookmark(app);
    }
    for (const [id, text, noteText] of [
      ['AIM-5-1-5', 'maintains a website', 'Renumbered'],
      ['14CFR-91.903', 'An application for', 'Pushed down'],
      ['14CFR-61.8', 'Any action conducted', 'Reworded'],
    ]) {
      await app.openSection(id);
      await highlightParagraph(app, text, noteText);
    }
    await app.openSection('14CFR-91.185', { path: '(c)(2)' });
    const second = paragraph(app, 'The altitude or flight level assigned');
    await longPress(app.text('The altitude or'));
    await word(second, 'last').click();
    await word(second, 'received;').click();
    await app.button('Highlight').click();
    await saveHighlight(app);

    const updates = await startUpdateServer(page, fixtureStore('both'), SERVERS['the backend']);
    await app.launch('/settings');
    await app.button('Apply update').click({ timeout: 120_000 });
    await expect(app.text('Your library is updated.')).toBeVisible();
    await updates.close();

    await app.tab('Saved').click();
    await expect(rows(app)).toHaveText([
      /91\.705.*Removed in latest edition/,
      /5-6-14.*Law Enforcement.*Removed in latest edition/,
      /5-1-5.*VFR Flights/,
    ]);
    await app.button(/^AIM 5-6-14/).click();
    await expect(app.text('Special law enforcement operations')).toBeVisible();
    await app.button('Back').click();

    await choose(app, 'Highlights');
    await expect(rows(app)).toHaveText([
      /91\.185.*last ATC clearance received;/,
      /61\.8.*Subpart E.*Reworded.*Text changed/,
      /91\.903.*Pushed down/,
      /5-1-4.*Renumbered/,
    ]);
    await expect(rows(app).filter({ hasText: 'Text changed' })).toHaveCount(1);

    await app.openSection('AIM-5-1-4');
    await expect.poll(painted).toMatch(/^a\.The FAA's .* flight plan\.$/);
    await app.openSection('14CFR-91.903');
    await expect.poll(painted).toMatch(/^\(b\)An application .* FAA office\.$/);
    await app.openSection('14CFR-91.185', { path: '(c)(2)' });
    await expect.poll(painted).toBe('last ATC clearance received;');
    await expect(second.getByTestId('yellow').last()).toContainText('received;');
    await app.openSection('14CFR-61.8');
    await expect(app.text('Any action conducted')).toBeVisible();
    expect(await painted()).toBe('');

    await test.step('without Pro, a removed bookmark shows its old text, but a diff is locked', async () => {
      await page.evaluate(() =>
        ['entitlement', 'localBilling'].map((key) => localStorage.removeItem(key)),
      );
      await app.launch('/saved');
      await app.button(/^AIM 5-6-14/).click();
      await expect(app.text('Special law enforcement operations')).toBeVisible();
      await app.launch('/changes/1');
      await expect(app.text('What changed is part of Pro.')).toBeVisible();
    });
  });
});
