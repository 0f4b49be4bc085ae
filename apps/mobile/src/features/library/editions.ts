import { OFFICIAL_SOURCE, type Book } from '@avregs/edition/format';
import { findEdition } from '@avregs/edition/install';
import { useQuery } from '@tanstack/react-query';

import { listEditions } from '../../db/editionRepository';

export const EDITIONS_KEY = ['editions'];

export const useEditions = () =>
  useQuery({ queryKey: EDITIONS_KEY, queryFn: listEditions }).data ?? [];

export const useActiveEdition = (book: Book) => findEdition(useEditions(), book, 'active');

/** Whether the book, or any book if none is named, came from anywhere but the official sites. */
export function useIsTestContent(book?: Book): boolean {
  return useEditions().some(
    (edition) =>
      edition.status === 'active' &&
      edition.sourceId !== OFFICIAL_SOURCE &&
      (book ?? edition.book) === edition.book,
  );
}
