import { clippedText, holdAs, seriousFaults } from './support/look';
import { becomePro } from './support/pro';
import { installEngine } from './support/speechEngine';
import { expect, test } from './support/test';

const TABLET = { width: 1180, height: 820 };
const TABLET_UPRIGHT = { width: 820, height: 1180 };
const ON_ITS_SIDE = { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } };

const panesOf = (page) => ({
  list: page.getByTestId('list-pane'),
  text: page.getByTestId('text-pane'),
  selected: page.locator('[aria-current=true]:visible'),
});
const backIn = (pane) => pane.getByRole('button', { name: 'Back', exact: true }).click();
const titleIn = (pane) => pane.getByRole('heading').first();

test.describe('a tablet', () => {
  test.use({ viewport: TABLET });

  test('keeps the tree beside the text, and both through a rotation', async ({ app, page }) => {
    const { list, text, selected } = panesOf(page);
    await app.button(/^Part 91,/).click();
    await app.button(/^Subpart B/).click();
    await app.button(/^§ 91\.103/).click();
    await app.button(/^§ 91\.105/).click();
    await expect(titleIn(text)).toHaveText('§ 91.105');
    await app.button('Next section').click();
    await expect(selected).toContainText('§ 91.107');
    const row = await selected.boundingBox();
    expect((await titleIn(text).boundingBox()).x).toBeGreaterThan(row.x + row.width);
    expect(await seriousFaults(page)).toEqual([]);

    await page.getByTestId('section-text').hover();
    await page.mouse.wheel(0, 900);
    await expect(titleIn(text)).toContainText('§ 91.107(a)(3)(iii)');
    const place = await titleIn(text).textContent();
    for (const size of [TABLET_UPRIGHT, TABLET]) {
      await page.setViewportSize(size);
      await expect(text).toHaveCount(size === TABLET ? 1 : 0);
      await expect(app.text(/Seats that do not qualify under/)).toBeInViewport();
      await expect(page.getByRole('heading', { name: place, exact: true })).toBeVisible();
    }
    await expect(selected).toContainText('§ 91.107');

    // Each pane goes back by itself, and the texts chosen from a list don't pile up.
    await backIn(list);
    await expect(titleIn(list)).toHaveText('Part 91');
    await app.tab('Library').click();
    await expect(titleIn(list)).toHaveText('Library');
    await expect(titleIn(text)).toHaveText(place);
    await backIn(text);
    await expect(text).toContainText('Nothing open yet');
  });

  test('opens results, saved items and a track on the right', async ({ app, page }) => {
    const { list, text, selected } = panesOf(page);
    const pick = async (citation) => {
      await list.getByRole('button', { name: citation }).first().click();
      await expect(titleIn(text)).toContainText(citation);
      await expect(selected).toContainText(citation);
    };
    await becomePro(app);
    await app.openSection('14CFR-91.3');
    await expect(titleIn(list)).toHaveText('Library');
    await app.button('Bookmark').click();

    await app.button('Search the books').click();
    await list.getByRole('searchbox').fill('91.211');
    await expect(titleIn(text)).toHaveText('§ 91.3');
    await pick(/^§ 91\.211/);
    await backIn(list);
    await app.tab('Search').click();
    await list.getByRole('searchbox').fill('61.57');
    await pick(/^§ 61\.57/);
    await app.tab('Saved').click();
    await pick(/^§ 91\.3/);
    await app.tab('Study').click();
    await app.button(/^Private/).click();
    await app.button(/^Topic/).click();
    await pick(/§ \d/);
    expect(await clippedText(page)).toEqual([]);
  });
});

test('a phone on its side gives content 70% of the height', async ({ freshApp: app, page }) => {
  /** Of the scrolling area that holds `inside`. */
  async function expectRoom(inside) {
    await expect(inside).toBeInViewport();
    const height = await inside.evaluate((element) => {
      while (getComputedStyle(element).overflowY !== 'auto') element = element.parentElement;
      return element.clientHeight;
    });
    expect.soft(height).toBeGreaterThanOrEqual(0.7 * ON_ITS_SIDE.height);
  }
  await page.addInitScript(installEngine);
  await holdAs(page, ON_ITS_SIDE);
  await app.install();
  await expectRoom(app.button(/^Regulations/));
  await app.launch('/pro');
  await expect(app.text(/\$\d/)).toBeInViewport({ ratio: 1 });
  await expect(app.button(/^Start 7-day/)).toBeInViewport({ ratio: 1 });
  await becomePro(app);
  await app.tab('Study').click();
  await app.button(/^Private/).click();

  await app.tab('Search').click();
  await page.getByRole('searchbox').fill('runway lengths before a flight');
  await expectRoom(app.button(/§ 91\.103/));
  await app.button(/§ 91\.103/).click();
  await app.button('Read aloud').click();
  // The bars are drawn anew at each turn, and the voice must go on.
  await holdAs(page, { width: 390, height: 844 });
  await app.text('Mark studied').waitFor();
  await holdAs(page, ON_ITS_SIDE);
  await app.text('Mark studied').waitFor({ state: 'hidden' });
  const bars = [
    app.button('Pause'),
    app.button('Next hit'),
    app.button('Next section'),
    page.getByRole('checkbox'),
  ];
  for (const control of bars) await expect(control).toBeInViewport({ ratio: 1 });
  await expectRoom(page.getByTestId('section-text'));

  await app.button('Text size and theme').click();
  const sheet = await page.getByRole('dialog').boundingBox();
  expect(sheet.x).toBeGreaterThanOrEqual(ON_ITS_SIDE.insets.left);
  expect(ON_ITS_SIDE.width - sheet.x - sheet.width).toBeGreaterThanOrEqual(
    ON_ITS_SIDE.insets.right,
  );
  await app.button('Close').click();
  await app.button('Back').click();
  await expect(app.button('Pause')).toBeInViewport();
  await expectRoom(app.button(/§ 91\.103/));
});
