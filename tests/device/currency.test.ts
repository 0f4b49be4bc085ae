import {
  activateReadyEditions,
  confirmCurrent,
  currencyOf,
  listEditions,
  markAttempt,
  markLaterFormat,
} from '@avregs/edition/install';

import { storeAndDevice } from '../support/device';
import { regulations, rule, scratchFolders } from '../support/drafts';

const newFolder = scratchFolders();
const edition = (date) => ({
  ...regulations(date, [rule('901.1', 'Kites.', `As of ${date}.`)]),
  currentThrough: date,
});

async function deviceOfJanuary() {
  const device = await storeAndDevice(newFolder);
  const first = await device.update(edition('2020-01-01'));
  const stateOn = async (day) => currencyOf(await listEditions(device.db), 'REG', day).state;
  return { ...device, first, stateOn };
}

test('a book is trusted for 30 days after it was last confirmed', async () => {
  const { stateOn } = await deviceOfJanuary();
  expect([await stateOn('2020-01-31'), await stateOn('2020-02-01')]).toEqual([
    'current',
    'unconfirmed',
  ]);
});

test('it is out of date from the first word of a newer edition until that is applied', async () => {
  const { db, publish, stage, stateOn } = await deviceOfJanuary();
  const newer = await publish(edition('2020-01-10'));
  for (const step of [
    () => markAttempt(db, newer, 'downloading'),
    () => markAttempt(db, newer, 'failed'),
    () => stage(newer),
  ]) {
    await step();
    expect(await stateOn('2020-01-11')).toBe('outdated');
  }
  await activateReadyEditions(db);
  expect(await stateOn('2020-01-11')).toBe('current');
});

test('an edition in between leaves it out of date', async () => {
  const { db, publish, stage, stateOn } = await deviceOfJanuary();
  const between = await publish(edition('2020-01-05'));
  await markAttempt(db, await publish(edition('2020-01-10')), 'failed');
  await stage(between);
  await activateReadyEditions(db);
  expect(await stateOn('2020-01-11')).toBe('outdated');
});

test('only a fresh manifest can withdraw the newer edition', async () => {
  const { db, first, publish, stateOn } = await deviceOfJanuary();
  await markAttempt(db, await publish(edition('2020-01-10')), 'failed');
  await confirmCurrent(db, first);
  expect(await stateOn('2020-01-11')).toBe('outdated');
  await confirmCurrent(db, { ...first, currentThrough: '2020-01-11' });
  expect(await stateOn('2020-01-11')).toBe('current');
});

test('an edition in a later format makes it out of date', async () => {
  const { db, first, stateOn } = await deviceOfJanuary();
  await markLaterFormat(db, 'REG', first.format + 1);
  expect(await stateOn('2020-01-02')).toBe('outdated');
});
