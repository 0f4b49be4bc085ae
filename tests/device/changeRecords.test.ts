import { unsealGist } from '@avregs/edition/changes';

import { storeAndDevice } from '../support/device';
import { group, manual, regulations, rule, scratchFolders, topic } from '../support/drafts';

const newFolder = scratchFolders();

const CASES = [
  ['style', 'See Part 901.', 'See part 901.'],
  ['style', 'Use a non-rigid kite for a 30-day test.', 'Use a nonrigid kite for a 30 day test.'],
  ['style', 'AIM Paragraph 9-1-1, Kites', 'AIM, Para 9-1-1, Kites.'],
  ['style', 'Obey § 902.1 and § 902.9(a).', 'Obey § 902.2 and § 902.9(b).'],
  ['style', 'Obey §§ 902.5 and 902.1.', 'Obey §§ 902.5 and 902.2.'],
  ['text', 'Obey §§ 902.5 and 902.1.', 'Obey §§ 902.5 or 902.2.'],
  ['text', 'Obey § 902.1.', 'Obey § 902.9.'],
  ['text', 'Obey § 902.1 above 100 feet.', 'Obey § 902.2 above 200 feet.'],
  ['text', 'Tune to 902.1 at once.', 'Tune to 902.2 at once.'],
  ['text', 'A Pilot may fly.', 'A pilot may not fly.'],
  ['text', 'A pilot must land.', 'A pilot may land.'],
  ['text', 'Stop at -5 degrees.', 'Stop at 5 degrees.'],
  ['text', 'Wait 1-2 hours.', 'Wait 12 hours.'],
  ['text', 'Send at 5 mW.', 'Send at 5 MW.'],
  ['text', 'Under paragraph (a) only.', 'Under paragraph (A) only.'],
  ['text', 'Kites, which are lit, may fly.', 'Kites which are lit may fly.'],
];
const MOVED = 'Launch pads stand on bare earth, far from dry grass and from all onlookers.';

async function recordsAfter(before, after) {
  const { db, update } = await storeAndDevice(newFolder);
  await update(before);
  await update(after);
  const rows = await db.all('SELECT * FROM change_record');
  return Object.fromEntries(rows.map((row) => [row.section_id, row]));
}

const gistOf = ({ gist, gist_checksum }) =>
  unsealGist(gist, gist_checksum)
    ?.map(({ changed, before, after }) => (changed ? `[${before}>${after}]` : after))
    .join('');

describe('while § 902.1 becomes § 902.2, and § 902.9(a) becomes (b)', () => {
  let records;
  beforeAll(async () => {
    const rules = (side) =>
      CASES.map((texts, at) => rule(`901.${at + 1}`, `Case ${at}.`, texts[side]));
    records = await recordsAfter(
      regulations('2020-01-01', [
        ...rules(1),
        rule('902.1', 'Pads.', MOVED),
        rule('902.9', 'Tails.', '(a) Tails are red.'),
      ]),
      regulations('2020-01-02', [
        ...rules(2),
        rule('902.2', 'Pads.', MOVED),
        rule('902.9', 'Tails.', '(a) Use one.', '(b) Tails are red.'),
      ]),
    );
  });

  test.each(CASES.map((texts, at) => [...texts, at]))(
    '%s: "%s" to "%s" (%i)',
    (extent, _old, _new, at) => {
      expect(records[`14CFR-901.${at + 1}`].extent).toBe(extent);
    },
  );
});

test('the gist is the first change of substance, and is never shown altered', async () => {
  const edition = (date, ...body) => manual(date, [topic('1-1-1', 'Kites', ...body)]);
  const { 'AIM-1-1-1': record } = await recordsAfter(
    edition(
      '2020-01-01',
      'See Part 901.',
      'Under Part 901 a kite that is flown near a road stays under 100 feet.',
    ),
    edition(
      '2020-01-02',
      'See part 901.',
      'Under part 901 a kite that is flown near a road stays under 200 feet.',
    ),
  );
  expect(gistOf(record)).toBe('…is flown near a road stays under [100 >200 ]feet.');
  expect(gistOf({ ...record, gist: record.gist.replace('200', '900') })).toBeUndefined();
});

test('a part that is new to our selection is no change, but a rule added to it later is', async () => {
  const { update, changes } = await storeAndDevice(newFolder);
  const edition = (day, ...numbers) => {
    const rules = numbers.map((number) => ({
      ...rule(number, 'Reports.', `Report ${number}.`),
      id: `49CFR-${number}`,
    }));
    const draft = regulations(`2020-01-0${day}`, [rule('901.1', 'Kites.', MOVED)]);
    if (rules.length > 0)
      draft.root.children.push(group('49CFR-Part-9001', 'Part 9001', rules, 9001));
    return draft;
  };
  await update(edition(1));
  await update(edition(2, '9001.1'));
  expect(await changes()).toEqual([]);
  await update(edition(3, '9001.1', '9001.2'));
  expect(await changes()).toEqual(['added 49CFR-9001.2']);
});
