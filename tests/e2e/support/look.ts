import AxeBuilder from '@axe-core/playwright';
import sharp from 'sharp';

export const styleOf = (locator, property) =>
  locator.evaluate((element, name) => getComputedStyle(element)[name], property);

/** A picture of the screen once nothing on it moves. */
export async function settledPicture(page) {
  const before = await page.screenshot();
  await page.waitForTimeout(400);
  return before.equals(await page.screenshot()) ? before : settledPicture(page);
}

/** The mean grey of a picture of the screen, from 0 (black) to 255. */
export async function brightnessOf(png) {
  const { channels } = await sharp(png).stats();
  return (channels[0].mean + channels[1].mean + channels[2].mean) / 3;
}

/** The light that a picture of the screen gives off, as mean and peak luminance. White is 1. */
export async function lightOf(png) {
  const pixels = await sharp(png).removeAlpha().raw().toBuffer();
  const linear = Array.from({ length: 256 }, (_, level) =>
    level <= 10 ? level / 255 / 12.92 : ((level / 255 + 0.055) / 1.055) ** 2.4,
  );
  let [sum, peak] = [0, 0];
  for (let at = 0; at < pixels.length; at += 3) {
    const luminance =
      0.2126 * linear[pixels[at]] +
      0.7152 * linear[pixels[at + 1]] +
      0.0722 * linear[pixels[at + 2]];
    sum += luminance;
    peak = Math.max(peak, luminance);
  }
  return { mean: (3 * sum) / pixels.length, peak };
}

/** Gives the window a size, and the safe areas that a device of that size has. */
export async function holdAs(page, { insets, ...size }) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 0, left: 0, right: 0, bottom: 0, ...insets },
  });
  await page.setViewportSize(size);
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
