import { readBlocks } from '@avregs/edition/markup';
import fc from 'fast-check';

import { findHits, search } from '@avregs/edition/search';
import { installStore, openDevice } from '../../../apps/backend/src/device';
import { describeWithCorpus, fixtureStore } from '../../support/shared';
import { quoteAt } from '../../../packages/edition/src/search/quote';

describeWithCorpus('search of the corpus', () => {
  let db;
  beforeAll(async () => {
    db = await openDevice(':memory:');
    await installStore(db, fixtureStore('newer'));
  });
  afterAll(() => db.close());

  const results = async (query) => (await search(db, query)).results;
  const top = async (query, count = 1) =>
    (await results(query)).slice(0, count).map(({ id }) => id);
  const bold = ({ snippet }) =>
    snippet.bold.map(({ start, end }) => snippet.text.slice(start, end));
  const bodyOf = (id) =>
    db.get('SELECT plain, html FROM section JOIN body ON hash = body_hash WHERE id = ?', [id]);

  it('finds lost communications in both books, with something bold', async () => {
    const found = (await results('lost communications')).slice(0, 3);
    for (const id of ['14CFR-91.185', 'AIM-6-4-1']) {
      expect(bold(found.find((result) => result.id === id))).not.toEqual([]);
    }
  });

  it('prefers the much-used rule unless the query names another audience', async () => {
    expect(await top('cloud clearance', 3)).toContain('14CFR-91.155');
    expect(await top('vfr visibility')).toEqual(['14CFR-91.155']);
    expect(await top('ultralight visibility')).toEqual(['14CFR-103.23']);
    expect((await top('135 rest'))[0]).toMatch(/^14CFR-135\./);
  });

  it('keeps the glossary below the rule for a question, and above it for a meaning', async () => {
    expect((await top('can I fly VFR at night', 3)).join()).not.toContain('PCG:');
    expect(await top('what does roger mean')).toEqual(['PCG:ROGER']);
  });

  it.each([
    ['oxigen', 'oxygen'],
    ['flight reveiw', 'review'],
    ['fuelreserve', 'fuel reserve'],
    ['whale', undefined],
    ['flour bombing', undefined],
    ['aerobati', undefined],
  ])('repairs %s to %s', async (query, repaired) => {
    const { notices } = await search(db, query);
    expect(notices.find(({ kind }) => kind === 'repaired')?.word).toBe(repaired);
  });

  it.each([
    ['14500', '14,500'],
    ['adsb', 'ADS-B'],
    ['oxyg', 'oxygen'],
  ])('finds %s written as %s', async (query, written) => {
    expect((await results(query)).flatMap(bold)).toContain(written);
  });

  it.each([
    ['far 61.57(c)', '14CFR-61.57', '(c)'],
    ['14 CFR 91.205b', '14CFR-91.205', '(b)'],
    ['aim 7-1-6a', 'AIM-7-1-6', 'a'],
    ['atomatoflames', '14CFR-91.205', '(b)'],
    ['definition of night', '14CFR-1.1', '(Night)'],
  ])('opens %s at its paragraph', async (query, id, path) => {
    const result = (await results(query)).slice(0, 2).find((one) => one.id === id);
    const block = readBlocks((await bodyOf(id)).html).findLast((b) => b.start <= result.offset);
    expect([result.path, block.path]).toEqual([path, path]);
  });

  it.each([
    ['what is the speed limit under class B', '14CFR-91.117', '(c)', '200 knots'],
    ['can my kid sit on my lap', '14CFR-91.107', '(a)(3)(i)', 'second birthday'],
    ['can I change the oil on my own plane', '14CFR-43-AppA', '(c)', 'Preventive maintenance'],
    ['how long is my written test good for', '14CFR-61.39', '(a)(1)', '24-calendar-month'],
    ['how fast can I fly in a holding pattern', 'AIM-5-3-8', 'j2', '\t230'],
    ['what counts as cross country time', '14CFR-61.1', '(b)(Cross-country time)', 'a landing'],
    ['class g night visibility', '14CFR-91.155', '(a)', 'other than helicopters:\nNight'],
    ['cloud clearance class E', '14CFR-91.155', '(a)', '…\nClass E:'],
    ['flashing red light gun', '14CFR-91.125', '', 'do not land'],
    ['minimum safe altitudes', '14CFR-91.119', '', '(a) Anywhere'],
    ['medical duration', '14CFR-61.23', '(d)', 'expires'],
  ])('quotes the answer to %s, and opens there', async (query, id, path, words) => {
    const [first] = await results(query);
    expect([first.id, (first.path ?? '').slice(0, path.length)]).toEqual([id, path]);
    expect(first.snippet.text).toContain(words);
    const { plain } = await bodyOf(id);
    expect(first.snippet.text).toContain(plain.slice(first.offset, first.offset + 12));
  });

  it('shows only words of the section, in their order, for paragraphs all through the books', async () => {
    const bodies = await db.all(
      `SELECT plain, html FROM body WHERE key % 40 = 0 AND html NOT LIKE '%<table%'`,
    );
    const spaced = (text) => text.replace(/\s+/g, ' ').trim();
    for (const { plain, html } of bodies) {
      const whole = spaced(plain);
      const blocks = readBlocks(html);
      for (const { start } of blocks.slice(0, 30)) {
        let at = 0;
        for (const piece of quoteAt(blocks, start).snippet.text.split('…')) {
          at = whole.indexOf(spaced(piece), at);
          expect([piece, at >= 0]).toEqual([piece, true]);
        }
      }
    }
  });

  it('takes a story of 1,000 characters, and what somebody said in it', async () => {
    const story = 'So my buddy said "no big deal" and I was wondering about it all weekend. ';
    const question = 'Above what altitude do my passengers need oxygen?';
    const { results: found, notices } = await search(db, story.repeat(13) + question);
    expect(found[0].id).toBe('14CFR-91.211');
    expect(notices.map(({ kind }) => kind)).not.toContain('phraseNotFound');
  });

  it('gives a half-typed number its completions, and a reserved one its range', async () => {
    expect(await top('91.1', 3)).toEqual(['14CFR-91.1', '14CFR-91.11', '14CFR-91.13']);
    expect(await top('91.44')).toEqual(['14CFR-91.27-91.99']);
    expect(await top('121.344a')).toEqual(['14CFR-121.344a']);
    expect((await results('part 61'))[0]).toMatchObject({ kind: 'toc', id: '14CFR-Part-61' });
  });

  it('points into the cell of a table, where the reader finds the same hit', async () => {
    const result = (await results('"clear of clouds" 91.155'))[0];
    const { plain, html } = await bodyOf(result.id);
    expect(readBlocks(html).findLast(({ start }) => start <= result.offset).tag).toBe('table');
    const row = plain.slice(result.offset, plain.indexOf('\n', result.offset));
    expect(findHits(row, result.hitQuery)).not.toEqual([]);
  });

  it('finds a section of any part by a sentence pasted from it', async () => {
    for (const id of ['14CFR-25.807', '14CFR-151.21', '14CFR-417.107', 'AIM-7-6-7']) {
      const sentence = /[A-Z][a-z ,]{90,180}/.exec((await bodyOf(id)).plain)?.[0] ?? '';
      const words = sentence.slice(0, sentence.lastIndexOf(' '));
      expect(await top(words, 3)).toContain(id);
      expect(await top(`"${words}"`, 3)).toContain(id);
    }
  });

  it('suggests glossary terms when nothing matches, and says why it refuses', async () => {
    const { results: none, suggestions } = await search(db, 'wlko');
    expect([none, suggestions[0]]).toEqual([[], 'wilco']);
    expect((await search(db, ' a ')).message).toMatch(/at least 2/);
    expect((await search(db, 'a'.repeat(1001))).message).toMatch(/1,?000 characters/);
  });

  it.each(['first', 'second', 'third'])('quotes the %s-class row for either age', async (name) => {
    for (const [side, row] of [
      ['over', 'Age 40 or older'],
      ['under', 'Under age 40'],
    ]) {
      const [{ snippet }] = await results(`${name} class medical ${side} 40`);
      expect(snippet.text).toContain(`A ${name}-class`);
      expect(snippet.text).toContain(row);
    }
  });

  it.each(['14 CFR 91.103(a)', '49 CFR 830.5', 'title 14 part 91 subpart B', 'AIM chapter 5'])(
    'has a snippet to print for every result while %s is typed',
    async (query) => {
      for (let length = 2; length <= query.length; length += 1) {
        const found = await results(query.slice(0, length));
        expect(found.filter(({ snippet }) => typeof snippet.text !== 'string')).toEqual([]);
      }
    },
  );

  it('takes any input as text, and keeps bold ranges inside the snippet', async () => {
    const syntax = `91.103 pilot's AND OR NOT NEAR( " “ * ^ : - ( ) { ' ; % \\ \0 ½ İ 😀 ́ x b the far part 135 how`;
    const pieces = fc.array(fc.constantFrom(' ', ' ', ...syntax.split(' ')), { maxLength: 25 });
    const query = fc.oneof(
      pieces.map((all) => all.join('')),
      pieces.map((all) => all.join(' ')),
      fc.string({ unit: 'binary' }),
    );
    const filter = fc.constantFrom('ALL', 'REG', 'AIM', 'GLOSSARY');
    const property = fc.asyncProperty(query, filter, async (text, book) => {
      for (const result of (await search(db, text, { filter: book })).results) {
        expect(['ALL', result.book]).toContain(book);
        expect(bold(result)).not.toContain('');
      }
    });
    const examples = syntax.split(' ').map((piece) => [piece + piece, 'ALL']);
    await fc.assert(property, { seed: 1, numRuns: 300, examples });
  });
});
