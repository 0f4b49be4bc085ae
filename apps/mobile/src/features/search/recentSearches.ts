import { messageOf } from '@avregs/edition/errors';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '@avregs/edition/search';
import { useQuery } from '@tanstack/react-query';

import { queryCache } from '../../db/queryCache';
import {
  clearRecentSearches,
  listRecentSearches,
  saveRecentSearch,
} from '../../db/searchRepository';
import { holdTaps } from '../../ui/TapShield';
import { showToast } from '../../ui/toast';

const queryKey = ['recentSearches'];

function refreshAfter(write: Promise<void>, failure: string) {
  write.then(
    () => queryCache.invalidateQueries({ queryKey }),
    (error) => showToast({ text: `${failure} ${messageOf(error)}` }),
  );
}

export const useRecentSearches = () => useQuery({ queryKey, queryFn: listRecentSearches }).data;

export function rememberSearch(typed: string) {
  const query = typed.trim();
  if (query.length < MIN_QUERY_LENGTH || query.length > MAX_QUERY_LENGTH) return;
  refreshAfter(saveRecentSearch(query), 'This search was not added to your recent ones.');
}

export function forgetSearches() {
  holdTaps();
  refreshAfter(clearRecentSearches(), 'Your recent searches were not cleared.');
}
