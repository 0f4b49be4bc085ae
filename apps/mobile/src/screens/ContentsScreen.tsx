import { useContents } from '../features/library/contents';
import { ContentsView } from '../features/library/ContentsView';
import { NotInEdition } from '../features/library/NotInEdition';
import { Excerpt } from '../features/reader/text/Excerpt';
import type { RouteProps } from '../navigation/routes';
import { Page } from '../ui/Page';

export function ContentsScreen({
  route,
}: {
  route: Pick<RouteProps<'Contents'>['route'], 'params'>;
}) {
  const contents = useContents(route.params.id);
  if (contents === null) return <NotInEdition />;
  if (!contents) return <Page />;
  const { id, notesHtml } = contents;
  return (
    <ContentsView
      key={id}
      contents={contents}
      notes={!!notesHtml && <Excerpt bodyHtml={notesHtml} />}
    />
  );
}
