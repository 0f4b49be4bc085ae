import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDeleted } from './deletions';
import { SAVED_KEY } from './savedCache';

/** Reads rows, leaving out those that the user has just deleted. Undefined while loading. */
export function useSavedRows<Row extends { id: string }>(
  key: string[],
  read: () => Promise<Row[]>,
): Row[] | undefined {
  const { data } = useQuery({ queryKey: [SAVED_KEY, ...key], queryFn: read });
  const { deleted } = useDeleted();
  return useMemo(() => data?.filter(({ id }) => !deleted.has(id)), [data, deleted]);
}
