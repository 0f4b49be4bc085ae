import { View } from 'react-native';

import { useRecentSearches } from '../features/search/recentSearches';
import { SearchView } from '../features/search/SearchView';
import { Page } from '../ui/Page';
import { usePageColumn } from '../ui/pageColumn';
import { TopBar } from '../ui/TopBar';
import { useIsShort } from '../ui/windowShape';

export function LookupScreen() {
  const recent = useRecentSearches();
  const { margin } = usePageColumn();
  const isShort = useIsShort();
  if (!recent) return <Page />;
  return (
    <SearchView
      lastQuery={recent[0] ?? ''}
      renderHead={(field, filters) => (
        <>
          <TopBar title={<View className="py-1 pr-2">{field}</View>}>
            {isShort && <View className="w-1/2 max-w-sm">{filters}</View>}
          </TopBar>
          <View className={isShort ? 'py-1' : 'py-2'} style={{ paddingHorizontal: margin }}>
            {!isShort && filters}
          </View>
        </>
      )}
    />
  );
}
