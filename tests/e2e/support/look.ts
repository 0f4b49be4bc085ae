import AxeBuilder from '@axe-core/playwright';
import sharp from 'sharp';

export const styleOf = (locator, property) =>
  locator.evaluate((element, name) => getComputedStyle(element)[name], property);

/** The mean grey of a picture of the screen, from 0 (black) to 255. */
export async function brightnessOf(png) {
  const { channels } = await sharp(png).stats();
  return (channels[0].mean + channels[1].mean + channels[2].mean) / 3;
}

export async function seriousFaults(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
}

/** Text that pokes out of the screen's sides, other than in a table that scrolls sideways. */
export function clippedText(page) {
  return page.evaluate(() => {
    const scrollsSideways = (element) =>
      !!element &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir=auto]')]
      .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
      .filter((element) => !scrollsSideways(element))
      .map((element) => element.textContent);
  });
}
