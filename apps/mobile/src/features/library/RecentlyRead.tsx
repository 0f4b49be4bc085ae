import { useQuery } from '@tanstack/react-query';

import { listRecentlyRead } from '../../db/readingPlaceRepository';
import { useOpen } from '../../navigation/routes';
import { EntryRow } from '../../ui/EntryRow';
import { GroupTitle } from '../../ui/GroupTitle';

export const RECENTLY_READ_KEY = ['recentlyRead'];

export function RecentlyRead() {
  const open = useOpen();
  const { data: places = [] } = useQuery({
    queryKey: RECENTLY_READ_KEY,
    queryFn: () => listRecentlyRead(5),
  });
  if (places.length === 0) return null;

  return (
    <>
      <GroupTitle title="Recently read" />
      {places.map(({ id, citation, heading, offset }) => (
        <EntryRow
          key={id}
          lead={citation}
          title={heading}
          onPress={() => open('Reader', { id, offset })}
        />
      ))}
    </>
  );
}
