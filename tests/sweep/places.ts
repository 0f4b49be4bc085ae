import path from 'node:path';

import { readBlocks, readTable } from '@avregs/edition/markup';
import { findHits } from '@avregs/edition/search';
import fc from 'fast-check';

export const IN_PAGE = { path: path.join(__dirname, 'inPage.js') };

const SIZES = [
  { width: 320, height: 568 },
  { width: 360, height: 740 },
  { width: 393, height: 852 },
  { width: 820, height: 1180 },
];
export const SCREENS = [1, 2].flatMap((textScale) => SIZES.map((size) => ({ size, textScale })));

export const CURRENT_HIT = '[data-testid=currentHit]';

/** Relaunches the installed app on another screen. */
export async function useScreen(app, { size, textScale }) {
  await app.page.setViewportSize(size);
  await app.page.evaluate((scale) => {
    const stored = JSON.parse(localStorage.preferences);
    stored.state.textScale = scale;
    localStorage.preferences = JSON.stringify(stored);
  }, textScale);
  await app.openSection('14CFR-91.103');
}

const paragraphAt = ({ id }, { path, start, text }) => ({
  id,
  params: { path },
  words: text.slice(0, 40),
  within: `[data-testid="piece:${start}"]`,
});

/** The `pick`th run of up to three words in a paragraph or cell. */
function wordsIn({ start, text }, pick) {
  const runs = [...text.matchAll(/(?<!\S)\w+(?: \w+){0,2}(?!\S)/g)];
  const run = runs[pick % runs.length];
  return run && { words: run[0], offset: start + run.index };
}

/** As a highlight or the reading place opens it. */
function offsetIn({ id, plainText }, span, pick) {
  const { words, offset } = wordsIn(span, pick) ?? {};
  const isUnique = words && plainText.indexOf(words) === plainText.lastIndexOf(words);
  return isUnique && { id, params: { offset }, words };
}

/** As a search result opens it. */
export function hitIn({ id, plainText }, span, pick) {
  const { words, offset } = wordsIn(span, pick) ?? {};
  const query = `"${words}"`;
  const isHit = words && findHits(plainText, query).some(({ start }) => start === offset);
  return isHit && { id, params: { offset, query }, within: CURRENT_HIT };
}

/** `count` cited paragraphs, and an eighth as many of each other way to a place. */
export function samplePlaces(sections, count, seed) {
  const blocks = sections.flatMap((section) =>
    readBlocks(section.bodyHtml).map((span) => ({ section, span })),
  );
  const prose = blocks.filter(({ span }) => span.tag !== 'table');
  const cited = prose.filter(({ span }) => span.path && span.text);
  const cells = blocks
    .filter(({ span }) => span.tag === 'table')
    .flatMap(({ section, span }) =>
      // A few from each table, or the largest would crowd out the rest.
      fc
        .sample(fc.constantFrom(...readTable(span).cells), { numRuns: 12, seed, unbiased: true })
        .map((cell) => ({ section, span: cell })),
    );

  const draw = (kind, pool, toPlace, numRuns) => {
    const places = fc
      .tuple(fc.nat(pool.length - 1), fc.nat())
      .map(([index, pick]) => toPlace(pool[index].section, pool[index].span, pick))
      .filter(Boolean);
    return fc
      .sample(places, { numRuns, seed: seed++, unbiased: true })
      .map((place) => ({ kind, ...place }));
  };
  return [
    ...draw('paragraphs', cited, paragraphAt, count),
    ...draw('hits in prose', prose, hitIn, count / 8),
    ...draw('offsets in prose', prose, offsetIn, count / 8),
    ...draw('hits in cells', cells, hitIn, count / 8),
    ...draw('offsets in cells', cells, offsetIn, count / 8),
  ];
}

/** Deals the places out to the screens, opens each, and gives what was wrong. */
export async function sweepPlaces(app, places, onFault = (_fault) => {}) {
  const faults = [];
  for (const [turn, screen] of SCREENS.entries()) {
    await useScreen(app, screen);
    for (const place of places.filter((_, index) => index % SCREENS.length === turn)) {
      const fault = await app.page
        .evaluate((one) => globalThis.sweepPlace(one), place)
        .catch(String);
      if (!fault) continue;
      const where = `${screen.size.width} pt, ${screen.textScale * 100}%`;
      faults.push(`${place.id} ${JSON.stringify(place.params)} at ${where}: ${fault}`);
      await onFault(faults.at(-1));
    }
  }
  return faults;
}
