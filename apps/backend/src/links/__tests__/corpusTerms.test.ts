import { describeWithCorpus, fixtureStore } from '../../../../../tests/support/shared';
import { storedSections } from '../../publish/readEdition';
import { readLedger } from '../../publish/store';

describeWithCorpus('the terms of the corpus', () => {
  let links;
  beforeAll(() => {
    const store = fixtureStore('newer');
    const sections = readLedger(store).editions.flatMap((one) => [...storedSections(store, one)]);
    links = sections.flatMap(({ id, bodyHtml }) =>
      Array.from(
        bodyHtml.matchAll(/href="\/(?:term|section)\/PCG:([^"]*)">(.*?)<\/a>/g),
        (match) => ({
          id,
          entry: match[1],
          words: match[2],
        }),
      ),
    );
  });
  const entriesIn = (id) => links.filter((link) => link.id === id).map(({ entry }) => entry);

  it.each([
    ['14CFR-61.87', /^MODEL AIRCRAFT/],
    ['AIM-1-1-9', /^(?:LDA|LANDING DISTANCE)/],
    ['AIM-7-1-29', /^(?:GS|GROUND STOP)/],
    ['AIM-1-2-1', /^(?:TF$|TERRAIN FOLLOWING)/],
    ['AIM-7-1-20', /^UNFROZEN/],
    ['AIM-4-1-8', /^CONTACT APPROACH/],
    ['AIM-4-5-5', /^(?:SDF|SIMPLIFIED DIRECTIONAL|MINIMUM IFR)/],
    ['14CFR-25.107', /^(?:VMC|VISUAL METEOROLOGICAL)/],
  ])('%s does not open %s', (id, wrong) => {
    expect(entriesIn(id)).not.toEqual([]);
    expect(entriesIn(id).filter((entry) => wrong.test(entry))).toEqual([]);
  });

  it.each([
    ['UAS', 'UNMANNED AIRCRAFT SYSTEM (UAS)'],
    ['Class B airspace', 'CONTROLLED AIRSPACE#CLASS B'],
    ['ADS-B Out', 'AUTOMATIC DEPENDENT SURVEILLANCE-BROADCAST OUT (ADS-B OUT)'],
  ])('"%s" always opens %s', (words, entry) => {
    const opened = links.filter((link) => link.words === words).map((link) => link.entry);
    expect([...new Set(opened)]).toEqual([entry]);
  });

  it('leads from ADS-B to its In and Out entries', () => {
    const entries = entriesIn('PCG:AUTOMATIC DEPENDENT SURVEILLANCE-BROADCAST (ADS-B)').join();
    expect(entries).toMatch(/\(ADS-B IN\).*\(ADS-B OUT\)/);
  });
});
