import { readFileSync } from 'node:fs';

import { exhibitName, labelTable, readTable } from '@avregs/edition/markup';

import { describeWithCorpus, sharedPath } from '../../../../../../tests/support/shared';
import { openSource } from '../../openSource';
import { aimReader } from '../aimReader';
import { labelsOf, published, readManual } from './published';

async function excerpt(name, number = name) {
  const html = readFileSync(sharedPath(`samples/faa/live-excerpts/${name}.html`), 'utf8');
  return (await published({ [number]: html }))[number];
}

const headingsOf = ({ blocks }) =>
  labelTable(readTable(blocks.find(({ tag }) => tag === 'table'))).headings.map((levels) =>
    levels.map(({ text }) => text).join(' / '),
  );

const VFR_HEADINGS = ['Airspace', 'Flight Visibility', 'Distance from Clouds'];

describeWithCorpus('excerpts of the live manual', () => {
  test('3-1-4: the weather minimums have their headings, and the number that the text cites', async () => {
    const section = await excerpt('3-1-4');
    expect(headingsOf(section)).toEqual(VFR_HEADINGS);
    expect(section.text).toMatch(/TBL 3-1-1 Basic VFR Weather Minimums\n\[Headings restored/);
    expect(section.html).toContain('<a href="/section/AIM-3-1-4#TBL-3-1-1">TBL 3-1-1</a>');
  });

  test('2-1-8: two rows of headings come back with their spans', async () => {
    const headings = headingsOf(await excerpt('2-1-8'));
    expect(headings[0]).toBe('Lighting System');
    expect(headings[5]).toMatch(/^Intensity Step .* \/ 7 Clicks$/);
  });

  test('7-1-10: words replace pictures of headings, and a link parts from the next word', async () => {
    const section = await excerpt('7-1-10');
    expect(headingsOf(section).slice(1, 3)).toEqual(['Wind', 'Visibility']);
    expect(section.html).not.toContain('<img');
    expect(section.text).toContain('TBL 7-1-5 contains');
    expect(section.text).not.toContain('TBL 7-1-10');
  });

  test('6-2-6: only the signals with a picture of their own show one', async () => {
    const { blocks, report } = await excerpt('6-2-6');
    const shown = blocks.filter(({ html }) => html.includes('<img'));
    expect(shown.map(({ path }) => path)).toEqual([
      'FIG-6-2-1',
      'FIG-6-2-2',
      'FIG-6-2-4',
      'FIG-6-2-12',
    ]);
    expect(blocks[7].text).toMatch(/^FIG 6-2-8 Land Here \[Figure not available/);
    expect(report.filter((line) => line.startsWith('Figure withheld'))).toHaveLength(9);
  });

  test.each([
    ['4-4-10', '4-4-10', 'example 1., note 1., example 2., note 2.'],
    ['5-4-1', '5-4-1', 'example 4., example 5.'],
    [
      '5-2-9',
      '5-2-9',
      '1, 2, 3, 4, 5, 6, 6(a), 6(b), 6(c), note 1., note 2., note 3., note 4., note 5., 7',
    ],
    ['appendix-4', 'App4', '1, 1(a), 1(b), note 1., note 2., note 3., 1(c), 2'],
  ])('%s: the labels are the printed ones', async (name, number, labels) => {
    expect(labelsOf(await excerpt(name, number))).toBe(labels);
  });

  test('2-1-10: a citation split over two links is one link to the subparagraph', async () => {
    expect(
      (await excerpt('2-1-10')).html
        .match(/href="[^"]*"/g)
        .every((href) => href.endsWith('AIM-2-1-10#c"')),
    ).toBe(true);
  });

  test('3-1-5 and 3-2-3: degrees, fractions and run-in headings read as printed', async () => {
    expect((await excerpt('3-1-5')).text).toContain('0° to 179°');
    expect((await excerpt('3-2-3')).text).toMatch(/Flights\. Aircraft.*\nb\. 1 1\/2 miles/);
  });
});

describeWithCorpus('the whole manual as it is served', () => {
  let served, printed;
  const read = async (name) => {
    const source = openSource(sharedPath('corpus', name));
    return readManual(source, await aimReader.findIssue(source));
  };
  beforeAll(async () => ([served, printed] = [await read('as-served'), await read('newer')]));
  const blocksOf = (manual) => Object.values(manual).flatMap(({ blocks }) => blocks);

  test('at least 85% of the captions have their true number, and none a false one', () => {
    const numberOf = ({ tag, text }) =>
      tag === 'p' ? undefined : /^(?:FIG|TBL) [\d-]+/.exec(text)?.[0];
    const truth = blocksOf(printed).map(numberOf);
    const numbered = blocksOf(served).flatMap((block, at) =>
      numberOf(block) ? { block, at } : [],
    );
    expect(numbered.filter(({ block, at }) => numberOf(block) !== truth[at])).toEqual([]);
    expect(numbered.filter(({ block, at }) => exhibitName(block.path) !== truth[at])).toEqual([]);
    expect(numbered.length / truth.filter(Boolean).length).toBeGreaterThan(0.85);
  });

  test('at least 90% of the mentions open the figure or table that they name', () => {
    const html = blocksOf(served)
      .map((block) => block.html.replace(/caption>.*?<\/(fig)?caption/, ''))
      .join();
    const links = [
      ...html.matchAll(/href="\/section\/AIM-([^#"]+)#((?:FIG|TBL)-([\d-]+))">(.*?)<\/a>/g),
    ];
    for (const [, number, path, digits, words] of links) {
      expect(served[number].blocks.map((block) => block.path)).toContain(path);
      expect(words).toContain(digits);
    }
    expect(links.length / html.match(/\b(?:FIG|TBL|Figure|Table) \d+-\d/g).length).toBeGreaterThan(
      0.9,
    );
  });

  test('the table of 3-1-4 is TBL 3-1-1 and says which column is which', () => {
    expect(headingsOf(served['3-1-4'])).toEqual(VFR_HEADINGS);
    expect(served['3-1-4'].text).toContain('TBL 3-1-1 Basic VFR Weather Minimums');
  });
});
