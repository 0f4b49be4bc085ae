import { readdirSync } from 'node:fs';

import { quitApp } from './support/launch';
import { phone } from './support/phone';
import { installApp } from './support/user';

// The first launch also compiles the whole app.
jest.setTimeout(240_000);
beforeEach(phone.erase);
afterEach(quitApp);

test('a new phone gets the old one’s saved items from a file, and refuses a bad one', async () => {
  let app = await installApp('avregs://section/14CFR-9000.21');
  await app.press('Bookmark');
  await app.press('Back');
  await app.openTab('Settings');
  await app.press('Export');
  const exported = phone.drive.file;

  quitApp();
  await phone.erase();
  app = await installApp();
  await app.openTab('Saved');
  await app.see(/Nothing saved yet/);
  await app.openTab('Settings');
  for (const [file, message] of [
    [exported.subarray(0, -9), /Nothing was imported.*cut off/],
    [Buffer.from([0xff, 0xd8, 0xff, 0]), /not an export/],
    [Buffer.alloc(51e6), /larger than/],
    [exported, /Added 1 bookmark, 0 highlights/],
    [exported, /already here/],
  ]) {
    phone.drive.file = file;
    await app.press('Import');
    await app.see(message);
  }
  expect(readdirSync(phone.disk.cache)).toEqual([]);
  await app.openTab('Saved');
  await app.see(/Searching by words/);
});
