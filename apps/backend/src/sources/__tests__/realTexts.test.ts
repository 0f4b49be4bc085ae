import { readdirSync, readFileSync } from 'node:fs';

import { describeWithCorpus, sharedPath } from '../../../../../tests/support/shared';
import { readPage } from '../aim/readPage';
import { sectionsOf } from '../draft';
import { readTitle } from '../ecfr/readTitle';
import { faaDialect } from '../faa/dialect';
import { loadContent } from '../faa/loadPage';
import { readLetter } from '../glossary/readLetter';
import { READERS } from '../readers';

const file = (path) => readFileSync(sharedPath(path));
const failOnReport = (line) => expect(line).toMatch(/not Title 14/);
const readXml = (bytes) => sectionsOf(readTitle('https://www.ecfr.gov/', bytes, failOnReport));

async function readSample(name, selector, parse) {
  const url = `https://www.faa.gov/${name}`;
  const source = { id: 'test', read: async () => file(`samples/faa/${name}`) };
  return parse(await loadContent(source, url, selector), faaDialect(url, failOnReport));
}

describeWithCorpus('the texts as the government serves them', () => {
  test("part 91's paragraph paths are eCFR's own", () => {
    const title = file('corpus/newer/ecfr/api/versioner/v1/full/2025-08-14/title-14.xml');
    const start = title.indexOf('<DIV5 N="91"');
    const part = title.subarray(start, title.indexOf('</DIV5>', start) + '</DIV5>'.length);
    const paths = readXml(part).map(({ id, blocks }) => [
      id.replace('14CFR-', ''),
      blocks.flatMap((block) => block.path ?? []),
    ]);
    const oracle = JSON.parse(String(file('corpus/oracles/part91-paragraph-ids.json')));
    expect(Object.fromEntries(paths)).toMatchObject(oracle);
  });

  test('every section of every eCFR reply is read', () => {
    for (const name of readdirSync(sharedPath('samples/ecfr'))) {
      const xml = file(`samples/ecfr/${name}`);
      expect(readXml(xml)).toHaveLength(String(xml).match(/<DIV[89] /g).length);
    }
  });

  test.each([
    ['chap4_section_1', 7],
    ['chap0_section_0', 0],
    ['appendix_1', 0],
    ['appendix_3', 0],
  ])('the AIM page %s has %i numbered paragraphs', async (name, count) => {
    const { paragraphs, opening } = await readSample(`aim_html/${name}.html`, 'main', readPage);
    expect([paragraphs.length, opening.length > 0]).toEqual([count, count === 0]);
  });

  test.each(['b', 'k', 'o'])('every glossary entry under %s is found', async (letter) => {
    const name = `pcg_html/glossary-${letter}.html`;
    const { entries } = await readSample(name, 'article.pcg-content', readLetter);
    const marked = String(file(`samples/faa/${name}`)).match(/glossary-term-entry/g);
    expect(entries).toHaveLength(marked.length);
  });

  test.each(['AIM', 'GLOSSARY'])('the edition of the %s is found', async (book) => {
    const read = async (url) =>
      file(`samples/faa/${url.split('atpubs/')[1] ?? 'publications.html'}`);
    const issue = await READERS[book].findIssue({ id: 'test', read });
    expect(issue).toEqual({ effectiveDate: '2026-07-09' });
  });
});
