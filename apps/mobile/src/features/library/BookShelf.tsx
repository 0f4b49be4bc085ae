import { BOOK_TRAITS, BOOKS, type Book } from '@avregs/edition/format';

import { useOpen } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import { EntryRow } from '../../ui/EntryRow';
import { formatDay } from '../../ui/formatDay';
import { useActiveEdition } from './editions';

const COVERS = {
  REG: { icon: 'document-text', subtitle: '14 CFR and parts of 49 CFR' },
  AIM: { icon: 'book', title: 'Manual (AIM)', subtitle: 'Aeronautical Information Manual' },
  GLOSSARY: { icon: 'chatbubbles', subtitle: 'Pilot/Controller Glossary' },
} as const;

function BookEntry({ book }: { book: Book }) {
  const open = useOpen();
  const edition = useActiveEdition(book);
  return (
    <EntryRow
      title={BOOK_TRAITS[book].name}
      {...COVERS[book]}
      onPress={() => open('Contents', { id: BOOK_TRAITS[book].rootTocId })}
    >
      <AppText kind="small" tone="muted">
        {edition ? `Effective ${formatDay(edition.effectiveDate)}` : ' '}
      </AppText>
    </EntryRow>
  );
}

export const BookShelf = () => BOOKS.map((book) => <BookEntry key={book} book={book} />);
