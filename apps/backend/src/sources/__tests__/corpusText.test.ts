import { readBlocks } from '@avregs/edition/markup';

import { describeWithCorpus, fixtureStore } from '../../../../../tests/support/shared';
import { storedSections } from '../../publish/readEdition';
import { publishedEditions } from '../../publish/store';

describeWithCorpus('the published regulations', () => {
  const bodies = new Map();
  beforeAll(() => {
    const store = fixtureStore('newer');
    const [edition] = publishedEditions(store, 'REG');
    for (const { id, bodyHtml } of storedSections(store, edition)) bodies.set(id, bodyHtml);
  });

  test('nine in ten labelled paragraphs of the appendices and SFARs have a path', () => {
    const labelled = [...bodies]
      .flatMap(([id, html]) => (/-(?:App|SFAR)/.test(id) ? readBlocks(html) : []))
      .filter(({ html }) => html.includes('<span class="label">'));
    expect(labelled.filter(({ path }) => path).length / labelled.length).toBeGreaterThan(0.9);
  });

  test.each([
    ['14CFR-91.157', '/section/14CFR-91-AppD#(Section 3)'],
    ['14CFR-43.3', '/section/14CFR-43-AppA#(c)'],
    ['14CFR-135.227', '/section/14CFR-135-AppA#(34)'],
    ['14CFR-121.343', '/toc/49CFR-Part-830'],
  ])('%s links to %s', (id, href) => {
    expect(bodies.get(id)).toContain(`href="${href}"`);
  });
});
