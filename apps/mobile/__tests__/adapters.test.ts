import { readdirSync } from 'node:fs';

import { openDatabaseAsync } from 'expo-sqlite';

import { database } from '../src/db/database';
import { databaseFiles } from '../src/device/sqlite';
import { startApp, useStartup } from '../src/features/startup/startup';
import { isAndroid } from './support/native/nativeModule';
import { phone } from './support/phone';

const USE_FTS = "CREATE VIRTUAL TABLE words USING fts5(text); INSERT INTO words VALUES ('lift')";

test('a connection that has used FTS5 closes without the crash of a default one', async () => {
  const byDefault = await openDatabaseAsync('default.db');
  await byDefault.execAsync(USE_FTS);
  await expect(byDefault.closeAsync()).rejects.toThrow('double free');

  const ours = await databaseFiles.open(`${databaseFiles.folder}/ours.db`);
  await ours.exec(USE_FTS);
  await expect(ours.close()).resolves.toBeUndefined();
});

test('iOS binds whole numbers as doubles, and bytes come back as they went in', async () => {
  const bytes = new Uint8Array([0, 255]);
  const row = await database.get('SELECT typeof(?) AS type, ? AS bytes', [1, bytes]);
  expect(row).toEqual({ type: isAndroid ? 'integer' : 'real', bytes });
});

test('the bundled books install and leave no copy in the cache', async () => {
  await startApp();
  expect(useStartup.getState()).toEqual({ phase: 'ready' });
  expect(await database.all('SELECT DISTINCT book FROM section')).toHaveLength(3);
  expect(readdirSync(phone.disk.cache)).toEqual([]);
});
