import { installStore, openDevice } from '../../apps/backend/src/device';
import { fixtureStore } from '../support/shared';

export async function storedSections(idPrefix = '') {
  const db = await openDevice(':memory:');
  await installStore(db, fixtureStore('newer'));
  return db.all(
    `SELECT id, heading, plain AS plainText, html AS bodyHtml
     FROM section JOIN body ON hash = body_hash WHERE instr(id, ?) = 1 ORDER BY book, order_key`,
    [idPrefix],
  );
}
