import { isEditorial, type ChangeExtent } from '@avregs/edition/changes';
import { BOOKS } from '@avregs/edition/format';

import { installEntries, openDevice } from '../device';
import { publishedEditions } from '../publish/store';

interface ChangeLine {
  sectionId: string;
  kind: string;
  extent: ChangeExtent;
  movedFrom: string | null;
}

/** Updates a blank device from each book's previous edition to its newest, as the app would. */
export async function runChanges(storeDir: string): Promise<void> {
  const books = BOOKS.map((book) => publishedEditions(storeDir, book).slice(0, 2).reverse());
  const pairs = books.filter((editions) => editions.length === 2);
  if (books.flat().length === 0) throw new Error(`${storeDir} holds no editions. Run build first.`);
  const db = await openDevice(':memory:');
  for (const side of [0, 1]) {
    await installEntries(
      db,
      storeDir,
      pairs.flatMap((pair) => pair[side] ?? []),
    );
  }
  const changes = await db.all<ChangeLine>(
    `SELECT section_id AS sectionId, kind, extent, moved_from AS movedFrom FROM change_record
     ORDER BY pair_id, order_key`,
  );
  await db.close();
  for (const { movedFrom, extent, ...change } of changes) {
    const editorial = isEditorial(extent) || undefined;
    console.log(JSON.stringify({ ...change, movedFrom: movedFrom ?? undefined, editorial }));
  }
}
