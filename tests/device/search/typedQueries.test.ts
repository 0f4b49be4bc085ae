import { findHits, findText, search } from '@avregs/edition/search';
import { installStore, openDevice } from '../../../apps/backend/src/device';
import { describeWithCorpus, fixtureStore } from '../../support/shared';

it('takes ligatures and full-width letters as ordinary ones when finding in a text', () => {
  for (const find of [findHits, findText]) {
    expect(find('In flight now', 'ﬂｉght')).toEqual([{ start: 3, end: 9 }]);
  }
});

describeWithCorpus('queries as people type and dictate them', () => {
  let db;
  beforeAll(async () => {
    db = await openDevice(':memory:');
    await installStore(db, fixtureStore('newer'));
  });
  afterAll(() => db.close());

  const placeOf = ({ id, path }) => [id, path].join(' ').trim();
  const places = async (query, options) => (await search(db, query, options)).results.map(placeOf);
  const noticesFor = async (query, options) => (await search(db, query, options)).notices;

  it.each([
    ['61.57(c),', '14CFR-61.57 (c)'],
    ['91.409(b)?', '14CFR-91.409 (b)'],
    ['61.51(e) pic', '14CFR-61.51 (e)'],
    ['what does 91.205(d) say', '14CFR-91.205 (d)'],
    ['９１．２０５（ｃ）', '14CFR-91.205 (c)'],
    ['91.205(b-d)', '14CFR-91.205 (b)'],
    ['121.344a', '14CFR-121.344a'],
    ['ninety one two oh five', '14CFR-91.205'],
    ['5 dash 1 dash 1', 'AIM-5-1-1'],
    ['part ninety one', '14CFR-Part-91'],
    ['subpart B part 91', '14CFR-Part-91-B'],
    ['part 43 appendix a (c)', '14CFR-43-AppA (c)'],
    ['appendix d section 3 part 91', '14CFR-91-AppD (Section 3)'],
    ['section 34 of appendix A to part 135', '14CFR-135-AppA (34)'],
    ['sfar 50-2', '14CFR-91-SFAR50-2'],
    ['ntsb 830', '49CFR-Part-830'],
    ['830.5', '49CFR-830.5'],
    ['49 CFR 830.5(a)', '49CFR-830.5 (a)'],
    ['fig 4-3-2', 'AIM-4-3-3 FIG-4-3-2'],
    ['tbl 4-3-1', 'AIM-4-3-13 TBL-4-3-1'],
  ])('opens %s at %s', async (query, place) => {
    const { results, notices } = await search(db, query);
    expect([placeOf(results[0]), notices]).toEqual([place, []]);
  });

  it('picks the paragraph of a cited section by the other words, and lists each one cited', async () => {
    expect((await places('61.57 night'))[0]).toMatch(/^14CFR-61.57 \(b\)/);
    expect((await places('91.155 vs 91.157')).slice(0, 2)).toEqual([
      '14CFR-91.155',
      '14CFR-91.157',
    ]);
  });

  it.each(['121.5 mhz', 'set the altimeter to 29.92', '1-2-3 rule', 'oxygen under part 91'])(
    'takes the number in %s for no citation',
    async (query) => {
      expect((await places(query))[0]).not.toMatch(/121\.5|29\.92|1-2-3|Part-91/);
    },
  );

  it.each([
    ['91.205 (b) and (c)', '(b)', '(c)'],
    ['61.57(c)(1), (2)', '(c)(1)', '(c)(2)'],
    ['61.51(e) student pilot', '(e)', '(e)(4)'],
  ])('gives %s a second paragraph', async (query, path, second) => {
    expect((await search(db, query)).results[0]).toMatchObject({
      path,
      runnerUp: { path: second },
    });
  });

  it('quotes the rule and not the note above it', async () => {
    for (const query of ['107.29', '61.57', '61.57 zzyzx']) {
      expect((await search(db, query)).results[0].snippet.text).toMatch(/^\(a\) /);
    }
  });

  it('says when a cited paragraph or section is not there, unless a filter hides it', async () => {
    expect((await places('61.57(c)(99)'))[0]).toBe('14CFR-61.57 (c)');
    for (const typed of ['61.57(c)(99)', 'far 61.999', '49 CFR 1544']) {
      expect(await noticesFor(typed)).toEqual([{ kind: 'notFound', typed }]);
    }
    expect(await noticesFor('far 61.57', { filter: 'AIM' })).toEqual([]);
  });

  it.each([
    ['AC 90-66', /90.66/],
    ['order 7110.65', /7110\.65/],
    ['49 USC 44809', /44809/],
  ])('says that %s is not held, above the sections that mention it', async (typed, mention) => {
    const { results, notices } = await search(db, typed);
    expect(notices).toMatchObject([{ kind: 'notHeld', typed }]);
    expect(results.map(({ snippet }) => snippet.text).join()).toMatch(mention);
  });

  it('never takes an advisory circular for the rule of the same number', async () => {
    expect((await places('AC 61-65')).join()).not.toContain('14CFR-61.65');
  });

  it.each([
    ['fule reserve', 'fuel'],
    ['fule a flight plan', 'file'],
    ['weater minimums', 'weather'],
    ['over weater operations', 'water'],
    ['nite currency', 'night'],
    ['parashoot', 'parachute'],
    ['vrf minimums', 'vfr'],
    ['fraseology', 'phraseology'],
  ])('repairs %s with %s, and says so', async (query, word) => {
    expect(await noticesFor(query)).toMatchObject([{ kind: 'repaired', word }]);
  });

  it('says which word it left out, and never repairs an English one or a name', async () => {
    expect(await noticesFor('oxygen for my Oxigen')).toEqual([{ kind: 'leftOut', word: 'oxigen' }]);
    expect(await noticesFor('walrus oxygen')).toEqual([{ kind: 'leftOut', word: 'walrus' }]);
  });

  it('reads text pasted from a PDF like any other', async () => {
    expect(await search(db, 'ﬂight ｒｅｖｉｅｗ certiﬁ\u00adcate')).toEqual(
      await search(db, 'flight review certificate'),
    );
  });
});
