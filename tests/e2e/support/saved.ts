import { expect } from '@playwright/test';

export async function bookmark(app) {
  await app.button('Bookmark').click();
  await expect(app.button('Remove bookmark')).toBeVisible();
}

export const longPress = (locator) => locator.click({ delay: 700 });

/** The paragraph that holds `text`. The list's order in the page is not its order on screen. */
export const paragraph = (app, text) =>
  app.page.locator('div[dir]').filter({ hasText: text, visible: true }).last();

/** A pressable word of a paragraph, while a selection is being made. */
export const word = (within, text) =>
  within.getByTestId('word').filter({ hasText: new RegExp(`^\\s*${text}\\s*$`) });

export const sheet = (app) => app.page.getByRole('dialog');

export const note = (app) => app.page.getByRole('textbox', { name: 'Note' });

export const choose = (app, name) => app.page.getByRole('radio', { name, exact: true }).click();

export async function saveHighlight(app) {
  await app.button('Save').click();
  await expect(sheet(app)).toBeHidden();
}

/** Highlights the paragraph that holds `text`. */
export async function highlightParagraph(app, text, noteText = '') {
  await longPress(app.text(text));
  await app.button('Highlight').click();
  await note(app).fill(noteText);
  await saveHighlight(app);
}

export async function swipeLeft(page, row, distance = 200) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 20 - distance, y + height / 2, { steps: 12 });
  await page.waitForTimeout(200);
  await page.mouse.up();
}

/** Two taps on one spot, far enough apart for the screen to change between them. */
export async function doubleTap(page, control) {
  await control.click();
  await page.waitForTimeout(150);
  await page.mouse.down();
  await page.mouse.up();
}
