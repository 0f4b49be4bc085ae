import { View } from 'react-native';

import { useRecentSearches } from '../features/search/recentSearches';
import { SearchView } from '../features/search/SearchView';
import { Page } from '../ui/Page';
import { usePageColumn } from '../ui/pageColumn';
import { TopBar } from '../ui/TopBar';

export function LookupScreen() {
  const recent = useRecentSearches();
  const { margin } = usePageColumn();
  if (!recent) return <Page />;
  return (
    <SearchView
      lastQuery={recent[0] ?? ''}
      renderHead={(field, filters) => (
        <>
          <TopBar title={<View className="py-1 pr-2">{field}</View>} />
          <View className="py-2" style={{ paddingHorizontal: margin }}>
            {filters}
          </View>
        </>
      )}
    />
  );
}
