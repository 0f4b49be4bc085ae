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

const checked = new Set<string>();

/** For a text that is quoted again and again: once a launch is enough. */
export async function checkBodyOf(sectionId: string): Promise<void> {
  const section = await database.get<{ hash: string }>(
    'SELECT body_hash AS hash FROM section WHERE id = ?',
    [sectionId],
  );
  if (!section || checked.has(section.hash)) return;
  await readBody(section.hash);
  checked.add(section.hash);
}
