import type { Section } from '../../../db/sectionRepository';
import { formatDay } from '../../../ui/formatDay';
import { useActiveEdition, useIsTestContent } from '../../library/editions';
import { commonPath, fullCitation } from '../citation';
import { pieceIndexAt, type Piece } from '../text/pieces';
import type { Selection } from './selection';

/** The selected text as it is copied or shared: with its citation and the edition's date. */
export function useQuotation(section: Section, pieces: Piece[], { start, end }: Selection): string {
  const edition = useActiveEdition(section.book);
  const pathAt = (offset: number) => pieces[pieceIndexAt(pieces, offset)]?.path ?? '';
  const credit = [
    fullCitation(section, commonPath(pathAt(start), pathAt(end - 1))),
    edition && `edition of ${formatDay(edition.effectiveDate)}`,
    useIsTestContent(section.book) && 'test content, not for flight',
  ];
  return `${section.plainText.slice(start, end).trim()}\n\n— ${credit.filter(Boolean).join(', ')}`;
}
