import { expect, test } from './support/test';

const title = (page, name) => page.getByRole('heading', { name, exact: true }).first();
const link = (within, name) => within.getByRole('link', { name }).first();
const sheetOf = (page) => page.getByRole('dialog');

/** How many times the screen is touched during `action`. */
async function tapsIn(page, action) {
  await page.evaluate(() => {
    globalThis.taps = 0;
    globalThis.countTap ??= () => (globalThis.taps += 1);
    addEventListener('pointerdown', globalThis.countTap, true);
  });
  await action();
  return page.evaluate(() => globalThis.taps);
}

async function ask({ page, button }, citation, lastQuery) {
  await button('Search the books').click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await expect.poll(() => page.evaluate(() => String(getSelection()))).toBe(lastQuery);
  await page.keyboard.type(citation);
  await page.getByTestId(`answer:${citation}`).waitFor({ state: 'attached' });
  await button(/^§ /).click();
  await expect(title(page, `§ ${citation}`)).toBeVisible();
}

test('the next question is two taps away, and so is the rule before', async ({ app, page }) => {
  await app.openSection('14CFR-91.103');
  await ask(app, '61.57(c)', '');
  expect(await tapsIn(page, () => ask(app, '91.205(b)', '61.57(c)'))).toBe(2);
  await ask(app, '91.205(c)', '91.205(b)');

  for (const citation of ['§ 91.205(b)', '§ 91.205(c)', '§ 91.205(b)']) {
    const taps = await tapsIn(page, async () => {
      await app.button('Recent places').click();
      await sheetOf(page).getByRole('button', { name: /^§/ }).first().click();
      await expect(sheetOf(page)).toBeHidden();
      await expect(title(page, citation)).toBeVisible();
    });
    expect(taps).toBe(2);
  }

  await app.button('Back').click();
  await expect(page.getByRole('searchbox')).toHaveValue('91.205(c)');
  await app.button('Back').click();
  await app.button('Back').click();
  await expect(app.tab('Library')).toBeVisible();
});

test('twenty places are kept, and the glossary pushes none out', async ({ app, page }) => {
  async function turn(times) {
    for (let turned = 0; turned < times; turned += 1) {
      const leadsTo = await app.button('Next section').innerText();
      await app.button('Next section').click();
      await expect(app.button('Next section')).not.toHaveText(leadsTo, { useInnerText: true });
    }
  }
  await app.openSection('14CFR-91.103');
  await expect(app.button('Previous section')).toContainText('91.101');
  await expect(app.button('Next section')).toContainText('91.105');
  await turn(22);
  await app.openSection('PCG:HOLD FOR RELEASE');
  await turn(3);
  await app.button('Recent places').click();
  await expect(sheetOf(page).getByRole('button', { name: /^(?!Close)/ })).toHaveText(
    Array(20).fill(/^§ 91\./),
  );
});

test('references, terms and the other book are read without leaving the page', async ({
  app,
  page,
}) => {
  const sheet = sheetOf(page);

  await test.step('a reference comes with its lead-ins', async () => {
    await app.openSection('14CFR-91-AppD');
    await link(page, /91\.215\(b\)\(2\)/).click();
    await expect(sheet).toContainText(/\(b\).*All airspace.*\(2\).*All aircraft/);
    await expect(sheet).not.toContainText('In Class A, Class B, and Class C airspace areas');
    await expect(sheet.getByText('All aircraft.')).toBeInViewport();
    await app.button('Go there').click();
    await expect(sheet).toBeHidden();
    await expect(title(page, '§ 91.215(b)(2)')).toBeVisible();
  });

  await test.step('each book names the other on its first screen', async () => {
    await app.openSection('14CFR-91.185');
    await expect(app.button(/^AIM 6-4-1/)).toBeInViewport();
    await app.openSection('AIM-6-4-1');
    await expect(app.button(/^§ 91\.185/)).toBeInViewport();
    await app.button(/^§ 91\.185/).click();
    await expect(sheet).toContainText('two-way radio communications failure');
  });

  await test.step('a term opens at the item meant, the next at its top, and Back returns', async () => {
    await app.openSection('14CFR-91.117');
    await link(page, 'Class D airspace').click();
    await expect(sheet.getByText(/CLASS D/).last()).toBeInViewport();
    await expect(sheet).not.toContainText('CLASS B');

    await app.openSection('PCG:VISUAL METEOROLOGICAL CONDITIONS');
    await link(page, 'VISUAL FLIGHT RULES').click();
    const first = await sheet.getAttribute('aria-label');
    await sheet
      .getByRole('link', { name: /^INSTRUMENT/ })
      .last()
      .click();
    await expect(sheet).not.toHaveAttribute('aria-label', first);
    await expect(sheet.getByRole('button', { name: 'Open' }).first()).toBeInViewport();
    await app.button('Back to the one before').click();
    await expect(sheet).toHaveAttribute('aria-label', first);
  });
});

test('the outline opens at the current place, and definitions have a letter index', async ({
  app,
  page,
}) => {
  await app.openSection('14CFR-61.51', { path: '(i)(2)(ii)' });
  await app.button('Outline').click();
  await expect(app.button(/^\(2\) A student pilot.*…, you are here$/)).toBeInViewport();
  await app.button(/^\(3\) A sport pilot must carry/).click();
  await expect(title(page, '§ 61.51(i)(3)')).toBeVisible();

  await app.openSection('14CFR-1.1');
  const taps = await tapsIn(page, async () => {
    await app.button('Outline').click();
    await app.button('N').click();
    await expect(app.button('Night')).toBeInViewport();
    await app.button('Night').click();
  });
  expect(taps).toBe(3);
  await expect(title(page, '§ 1.1 (Night)')).toBeVisible();
});
