import type { ManifestEntry } from '@avregs/edition/format';

import type { Linkable } from '../links';
import { toBodyHtml } from '../markup/toBodyHtml';
import { groupsOf, sectionsOf, type BookDraft } from '../sources/draft';
import { queryEdition, storedSections } from './readEdition';

export function linkableOfDraft({ root }: BookDraft): Linkable {
  return {
    sections: sectionsOf(root).map(({ id, heading, blocks }) => ({
      id,
      heading,
      bodyHtml: toBodyHtml(blocks),
    })),
    tocIds: groupsOf(root).map(({ id }) => id),
  };
}

export function linkableOfEdition(storeDir: string, entry: ManifestEntry): Linkable {
  const toc = queryEdition<{ id: string }>(storeDir, entry, 'SELECT id FROM toc');
  return {
    sections: Array.from(storedSections(storeDir, entry), ({ id, heading, bodyHtml }) => ({
      id,
      heading,
      bodyHtml,
    })),
    tocIds: Array.from(toc, ({ id }) => id),
  };
}

export function joinLinkables(books: Linkable[]): Linkable {
  return {
    sections: books.flatMap(({ sections }) => sections),
    tocIds: books.flatMap(({ tocIds }) => tocIds),
  };
}
