import Sqlite from 'better-sqlite3';

import { SCHEMA_VERSION, upgradeSchema } from '..';
import { search } from '../../search';
import { queuedDatabase } from '../../sql';
import { expectUserData, FROZEN_VERSIONS, frozenBytes } from './frozen';

/** Every number is bound as a float, as on iOS. */
function inMemory(bytes, beforeStatement = () => {}) {
  const sqlite = new Sqlite(bytes);
  const db = queuedDatabase({
    async all(sql, params) {
      beforeStatement(sql);
      const statement = sqlite.prepare(sql);
      return statement.reader ? statement.all(params) : (statement.run(params), []);
    },
    async exec(script) {
      beforeStatement(script);
      sqlite.exec(script);
    },
  });
  return { db, bytes: () => sqlite.serialize() };
}

async function opened(bytes) {
  const { db } = inMemory(bytes);
  await upgradeSchema(db);
  return db;
}

const schemaOf = (db) => db.all('SELECT type, name, sql FROM sqlite_schema ORDER BY type, name');

it('has a frozen database of today’s version', () => {
  expect(FROZEN_VERSIONS.at(-1)).toBe(SCHEMA_VERSION);
});

describe.each(FROZEN_VERSIONS)('a database of version %i', (version) => {
  it('is brought to exactly the schema of a new install', async () => {
    const [old, fresh] = [await opened(frozenBytes(version)), await opened(':memory:')];
    expect(await schemaOf(old)).toEqual(await schemaOf(fresh));
  });

  it('opens with every kind of user data, and can be searched', async () => {
    const db = await opened(frozenBytes(version));
    await expectUserData(db);
    expect((await search(db, 'steady wind')).results[0].id).toBe('14CFR-901.1');
  });
});

it('leaves the old database as it was if the upgrade stops at any statement', async () => {
  const statements = jest.fn();
  await upgradeSchema(inMemory(frozenBytes(1), statements).db);
  expect(statements.mock.calls.length).toBeGreaterThan(10);
  for (const stopAt of statements.mock.calls.keys()) {
    let count = 0;
    const { db, bytes } = inMemory(frozenBytes(1), () => {
      if (count++ === stopAt) throw new Error('Stopped');
    });
    await expect(upgradeSchema(db)).rejects.toThrow('Stopped');
    expect(bytes().equals(frozenBytes(1))).toBe(true);
  }
});

it('refuses a database from a newer app, and leaves it as it is', async () => {
  const { db, bytes } = inMemory(frozenBytes(SCHEMA_VERSION));
  await db.exec('PRAGMA user_version = 999');
  const before = bytes();
  await expect(upgradeSchema(db)).rejects.toThrow(/newer version of the app/);
  expect(bytes().equals(before)).toBe(true);
});
