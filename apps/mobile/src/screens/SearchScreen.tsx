import { SearchView } from '../features/search/SearchView';
import { TabTitle } from '../ui/TabTitle';

export function SearchScreen() {
  return (
    <SearchView
      renderHead={(field, filters) => (
        <TabTitle title="Search">
          {field}
          {filters}
        </TabTitle>
      )}
    />
  );
}
