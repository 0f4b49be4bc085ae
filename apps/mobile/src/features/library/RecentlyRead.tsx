import { traitsOf } from '@avregs/edition/format';
import { useQuery } from '@tanstack/react-query';

import {
  findReadingOffset,
  listRecentlyRead,
  type ReadingPlace,
} from '../../db/readingPlaceRepository';
import { useTextBeside } from '../../navigation/panes';
import { useOpen } from '../../navigation/routes';
import { EntryRow } from '../../ui/EntryRow';
import { GroupTitle } from '../../ui/GroupTitle';

export const RECENTLY_READ_KEY = ['recentlyRead'];

/** A term that was looked up along the way is no place to continue from. */
function useRecentlyRead() {
  const { data: places = [] } = useQuery({
    queryKey: RECENTLY_READ_KEY,
    queryFn: listRecentlyRead,
  });
  const latest = places.find(({ id }) => !traitsOf(id).isAlphabetical);
  return { latest, earlier: places.filter((place) => place !== latest).slice(0, 5) };
}

function PlaceRow({ place, isLatest }: { place: ReadingPlace; isLatest?: boolean }) {
  const { id, citation, heading, offset } = place;
  const open = useOpen();
  // Just after Back, this row can be older than the place that the reader has stored.
  const resume = async () =>
    open('Reader', { id, offset: await findReadingOffset(id).catch(() => offset) });
  return (
    <EntryRow
      icon={isLatest ? 'time' : undefined}
      lead={isLatest ? `Continue · ${citation}` : citation}
      title={heading}
      titleLines={2}
      selected={useTextBeside()?.id === id}
      onPress={resume}
    />
  );
}

export function WhereToContinue() {
  const { latest } = useRecentlyRead();
  return latest && <PlaceRow place={latest} isLatest />;
}

export function RecentlyRead() {
  const { earlier } = useRecentlyRead();
  if (earlier.length === 0) return null;
  return (
    <>
      <GroupTitle title="Recently read" />
      {earlier.map((place) => (
        <PlaceRow key={place.id} place={place} />
      ))}
    </>
  );
}
