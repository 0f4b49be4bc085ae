import { bodyHashFrom, bodyHashInput, type EditionRows } from '@avregs/edition/format';

import { sha256OfText } from '../device/sha256';
import { assertIntact } from './damage';
import { database } from './database';

/** Failing storage can alter a long text unnoticed by SQLite, so each is checked as it is read. */
export async function readBody(hash: string) {
  const body = await database.get<EditionRows['body'][number]>(
    'SELECT * FROM body WHERE hash = ?',
    [hash],
  );
  assertIntact(body !== undefined);
  assertIntact(bodyHashFrom(await sha256OfText(bodyHashInput(body))) === hash);
  return { bodyHtml: body.html, plainText: body.plain };
}
