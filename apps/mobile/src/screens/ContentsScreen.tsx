import { BOOK_TRAITS } from '@avregs/edition/format';
import { View } from 'react-native';

import { Breadcrumb, shortName } from '../features/library/Breadcrumb';
import { useContents } from '../features/library/contents';
import { ContentsEntry } from '../features/library/ContentsEntry';
import { LetterGrid } from '../features/library/LetterGrid';
import { NotInEdition } from '../features/library/NotInEdition';
import { Excerpt } from '../features/reader/text/Excerpt';
import type { RouteProps } from '../navigation/routes';
import { AppText } from '../ui/AppText';
import { Page } from '../ui/Page';
import { PageList } from '../ui/PageList';
import { TopBar } from '../ui/TopBar';

export function ContentsScreen({
  route,
}: {
  route: Pick<RouteProps<'Contents'>['route'], 'params'>;
}) {
  const contents = useContents(route.params.id);
  if (contents === null) return <NotInEdition />;
  if (!contents) return <Page />;

  const { id, title, ancestors, rows, notesHtml } = contents;
  const isAlphabet = id === BOOK_TRAITS.GLOSSARY.rootTocId;
  return (
    <Page>
      <TopBar title={shortName(contents)} />
      <PageList
        data={isAlphabet ? [] : rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => (row.isHeading ? 'heading' : row.kind)}
        renderItem={({ item }) => <ContentsEntry row={item} />}
        ListHeaderComponent={
          <View className={ancestors.length > 0 ? 'pb-3' : 'pb-3 pt-4'}>
            <Breadcrumb nodes={ancestors} />
            {!!title && (
              <AppText role="heading" kind="heading">
                {title}
              </AppText>
            )}
          </View>
        }
        ListFooterComponent={
          isAlphabet ? <LetterGrid letters={rows} /> : <Excerpt bodyHtml={notesHtml} />
        }
      />
    </Page>
  );
}
