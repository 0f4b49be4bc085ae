import { eventually } from '../../../../../tests/support/backendProcess';
import {
  glossary,
  publishDrafts,
  regulations,
  rule,
  scratchFolders,
  term,
  tryDrafts,
} from '../../../../../tests/support/drafts';
import { summarise } from '../report';
import { publishedEditions, readLedger, readManifest } from '../store';
import { delayAfterCheck, keepChecking, keepReleasing } from '../upkeep';

const newFolder = scratchFolders();

const kite = (date, meaning = 'A sail.') => [glossary(date, [term('KITE', meaning)])];
const listed = (store) => readManifest(store).editions[0];

/** Lets a loop of the server's upkeep take its first turn. */
async function untilTrue(condition, loop) {
  const stopping = new AbortController();
  const running = loop(stopping.signal);
  await eventually(condition);
  stopping.abort();
  await expect(running).rejects.toMatchObject({ name: 'AbortError' });
}

describe('an edition dated after today', () => {
  test('is withheld, and listed when its day comes with no new build', async () => {
    const store = newFolder();
    const options = { today: '2024-05-01', sourceId: 'mirror' };
    const [current] = await publishDrafts(store, kite('2024-01-01'), options);
    const outcomes = await tryDrafts(store, kite('2024-06-01', 'A toy.'), options);

    expect(outcomes).toMatchObject([{ status: 'withheld' }]);
    expect(listed(store)).toEqual(current);

    await untilTrue(
      () => listed(store).id !== current.id,
      (signal) => keepReleasing(store, signal, {}),
    );
    expect(listed(store)).toMatchObject({
      effectiveDate: '2024-06-01',
      deltas: [{ baseId: current.id }],
    });
  });

  test('is released while a build waits for its source, and stays when that build ends', async () => {
    const store = newFolder();
    const eve = { today: '2024-05-31' };
    await publishDrafts(store, kite('2024-01-01'), eve);
    const [next] = await publishDrafts(store, kite('2024-06-01', 'A toy.'), eve);
    let giveUp;
    const findIssue = () => new Promise((_, reject) => (giveUp = reject));
    const building = tryDrafts(store, [], { ...eve, readers: { GLOSSARY: { findIssue } } });

    await untilTrue(
      () => listed(store).id === next.id,
      (signal) => keepReleasing(store, signal, {}),
    );
    giveUp(new Error('too slow'));
    await building;
    expect(listed(store).id).toBe(next.id);
  });

  test('is dropped when the source takes it back', async () => {
    const store = newFolder();
    await publishDrafts(store, kite('2024-01-01'));
    await publishDrafts(store, kite('2999-01-01', 'A typing error.'));
    expect(publishedEditions(store, 'GLOSSARY')).toHaveLength(1);

    await publishDrafts(store, kite('2024-02-01', 'A toy.'));
    const dates = readLedger(store).editions.map(({ effectiveDate }) => effectiveDate);
    expect(dates).toEqual(['2024-02-01', '2024-01-01']);
  });
});

test.each([
  ['mirror', '2024-05-01'],
  ['folder', '2024-01-01'],
])('a %s that states no date is current through %s', async (sourceId, currentThrough) => {
  const store = newFolder();
  await publishDrafts(store, kite('2024-01-01'), { sourceId, today: '2024-03-01' });
  await publishDrafts(store, kite('2024-01-01'), { sourceId, today: '2024-05-01', ifNew: true });

  expect(listed(store)).toMatchObject({ revision: 1, currentThrough });
});

test('a check downloads only for a new issue, a new builder or a new book to link to', async () => {
  const store = newFolder();
  async function downloads(date, options = {}) {
    const [draft] = kite(date);
    const read = jest.fn(async () => draft);
    const readers = { GLOSSARY: { findIssue: async () => ({ effectiveDate: date }), read } };
    await publishDrafts(store, [], { readers, ifNew: true, ...options });
    return read.mock.calls.length;
  }

  expect(await downloads('2024-01-01')).toBe(1);
  expect(await downloads('2024-01-01')).toBe(0);
  expect(await downloads('2024-02-01')).toBe(1);
  expect(await downloads('2024-02-01')).toBe(0);
  await publishDrafts(store, [regulations('2024-01-01', [rule('901.1', 'Kites.', 'Fly.')])]);
  expect(await downloads('2024-02-01')).toBe(1);
  expect(await downloads('2024-02-01', { builder: 'new tracks' })).toBe(1);
  expect(await downloads('2024-02-01', { builder: 'new tracks' })).toBe(0);
});

test('the FAA’s books are read again weekly, and published only on a difference', async () => {
  const store = newFolder();
  async function check(today, text) {
    const drafts = [
      regulations('2024-01-01', [rule('901.1', 'Kites.', text)]),
      ...kite('2024-01-01', text),
    ];
    return (await tryDrafts(store, drafts, { today, ifNew: true })).map(({ status }) => status);
  }
  await check('2024-03-01', 'A sail.');
  expect(await check('2024-03-08', 'A sail.')).toEqual(['unchanged', 'unchanged']);
  expect(await check('2024-03-14', 'A toy.')).toEqual(['unchanged', 'unchanged']);
  expect(await check('2024-03-15', 'A toy.')).toEqual(['unchanged', 'published']);
});

test('a check that crashes is recorded as failed, and the editions stay', async () => {
  const store = newFolder();
  const [entry] = await publishDrafts(store, kite('2024-01-01'));
  const crash = () => Promise.reject(new Error('out of memory'));

  await untilTrue(
    () => readLedger(store).checks.REG,
    (signal) => keepChecking(store, crash, signal, {}),
  );
  expect(readLedger(store).checks.REG.error).toBe('out of memory');
  expect(listed(store)).toEqual(entry);
});

test('checks come daily, and sooner after a failure', () => {
  const hours = [0, 1, 2, 3, 6, 2000].map((failures) => delayAfterCheck(failures) / 3_600_000);
  expect(hours).toEqual([24, 1, 2, 4, 24, 24]);
});

test('the report shortens hundreds of like lines and keeps the odd one', () => {
  const like = Array.from({ length: 300 }, (_, n) => `Figure not available: kite${n}.png: missing`);

  expect(summarise([...like, '§ 901.1: unknown tag KITE'])).toEqual([
    like[0],
    like[1],
    '  and 298 more like these',
    '§ 901.1: unknown tag KITE',
  ]);
});
