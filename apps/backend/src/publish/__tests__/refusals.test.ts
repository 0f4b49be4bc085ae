import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import {
  glossary,
  manual,
  publishDrafts,
  regulations,
  rule,
  scratchFolders,
  term,
  topic,
  tryDrafts,
} from '../../../../../tests/support/drafts';
import { queryEdition } from '../readEdition';
import { readLedger, readManifest } from '../store';

const newFolder = scratchFolders();
const GUARDED = { allowMassRemoval: false };
const OFFICIAL = { sourceId: 'official' };

const times = (count, make) => Array.from({ length: count }, (_, place) => make(place + 1));
const rules = (count) => times(count, (n) => rule(`901.${n}`, `Kite ${n}.`, `Rule ${n}.`));
const terms = (count) => times(count, (n) => term(`KITE ${n}`, `Sail ${n}.`));

async function storeOf(draft, options = {}) {
  const store = newFolder();
  await publishDrafts(store, [draft], options);
  return store;
}

async function expectRefusal(store, draft, reason, options = {}) {
  const before = readManifest(store);
  const [outcome] = await tryDrafts(store, [draft], options);
  expect(outcome).toMatchObject({ status: 'failed', error: expect.stringMatching(reason) });
  expect(readManifest(store)).toEqual(before);
  expect(readLedger(store).checks[draft.book].error).toBe(outcome.error);
}

test('refuses an older date, also against a reissue that published nothing', async () => {
  const store = await storeOf(regulations('2024-02-01', rules(2)));
  await expectRefusal(store, regulations('2024-01-31', rules(3)), /2024-01-31 is older/);

  await publishDrafts(store, [regulations('2024-04-01', rules(2))]);
  await expectRefusal(store, regulations('2024-03-01', rules(3)), /older than .* 2024-04-01/);
});

test('a store that has lost its ledger carries on from its manifest', async () => {
  const store = await storeOf(regulations('2024-02-01', rules(2)));
  rmSync(path.join(store, 'ledger.json'));

  await expectRefusal(store, regulations('2024-01-01', rules(3)), /older/);
  const [entry] = await publishDrafts(store, [regulations('2024-03-01', rules(3))]);
  expect(entry.deltas).toHaveLength(1);
});

test('refuses an id used twice, and a book with no sections', async () => {
  const twice = regulations('2024-01-01', [...rules(2), ...rules(1)]);
  await expectRefusal(newFolder(), twice, /14CFR-901.1 is used twice/);
  await expectRefusal(newFolder(), regulations('2024-01-01', []), /no sections/);
});

describe('removal', () => {
  const replacing = (count, make) =>
    regulations('2024-02-01', [...times(count, make), ...rules(20).slice(count)]);
  const twenty = () => storeOf(regulations('2024-01-01', rules(20)));

  test('a tenth may go, and more only when the operator says so', async () => {
    const store = await twenty();
    const shorter = (count) => [regulations('2024-02-01', rules(count))];
    await expectRefusal(store, shorter(17)[0], /3 of 20 .* --allow-mass-removal/, GUARDED);

    expect(await tryDrafts(store, shorter(18), GUARDED)).toMatchObject([{ status: 'published' }]);
    expect(await tryDrafts(store, shorter(2))).toMatchObject([{ status: 'published' }]);
  });

  test.each([
    ['reserved', (n) => rule(`901.${n}`, '[Reserved]')],
    ['emptied', (n) => rule(`901.${n}`, `Kite ${n}.`)],
    ['replaced by others', (n) => rule(`901.10${n}`, 'Balloons.', 'New.')],
  ])('counts sections that were %s', async (_how, make) => {
    await expectRefusal(await twenty(), replacing(3, make), /3 of 20/, GUARDED);
  });

  test('does not count renumbered sections', async () => {
    const moved = replacing(10, (n) => rule(`901.10${n}`, `Kite ${n}.`, `Rule ${n}.`));
    expect(await tryDrafts(await twenty(), [moved], GUARDED)).toMatchObject([
      { status: 'published' },
    ]);
  });
});

describe('official content', () => {
  test('must reach the floors', async () => {
    await expectRefusal(newFolder(), glossary('2024-01-01', terms(1199)), /floor/, OFFICIAL);
  });

  test('replaces test content of any date, and is never replaced by it', async () => {
    const store = await storeOf(glossary('2025-01-01', terms(3)));
    const [entry] = await publishDrafts(store, [glossary('2024-01-01', terms(1200))], OFFICIAL);
    expect(entry).toMatchObject({ sourceId: 'official', revision: 1, deltas: [] });

    await expectRefusal(store, glossary('2025-06-01', terms(1201)), /holds official content/);
    await expectRefusal(store, regulations('2025-06-01', rules(1)), /holds official content/);
  });

  test('a new AIM with the old text is taken for stale pages', async () => {
    const picture = { url: 'https://www.faa.gov/kite.png', alt: 'A kite' };
    const figure = { kind: 'figure', depth: 0, caption: [], picture };
    const topics = times(300, (n) => topic(`1-1-${n}`, `Kite ${n}`, `Advice ${n}.`, figure));
    const store = await storeOf(manual('2024-01-01', topics), OFFICIAL);

    await expectRefusal(store, manual('2024-06-01', topics), /stale/, OFFICIAL);
  });
});

test('one refused book holds back no other, whose links go to its last good edition', async () => {
  const store = await storeOf(regulations('2024-02-01', rules(2)));
  const heldFile = path.join(store, readManifest(store).editions[0].url);
  const heldBytes = readFileSync(heldFile);

  const outcomes = await tryDrafts(store, [
    regulations('2024-01-01', rules(1)),
    manual('2024-03-01', [topic('1-1-1', 'Kites', 'See 14 CFR section 901.2.')]),
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual(['failed', 'published']);
  expect(readManifest(store).editions.map(({ book }) => book)).toEqual(['REG', 'AIM']);
  expect(readFileSync(heldFile).equals(heldBytes)).toBe(true);
  expect([...queryEdition(store, outcomes[1].edition, 'SELECT * FROM reference')]).toEqual([
    { from_id: 'AIM-1-1-1', to_id: '14CFR-901.2' },
  ]);
});
