import { useChange } from '../features/changes/changes';
import { FigureViewContext } from '../features/changes/DiffPictures';
import { DiffView } from '../features/changes/DiffView';
import { NotInEdition } from '../features/library/NotInEdition';
import { ProOnly } from '../features/pro/ProOnly';
import { InlineFigure } from '../features/reader/figure/InlineFigure';
import { useRemovesSaved } from '../features/saved/useRemovesSaved';
import type { RouteProps } from '../navigation/routes';
import { Page } from '../ui/Page';
import { TopBar } from '../ui/TopBar';

export function DiffScreen({ route, navigation }: RouteProps<'Diff'>) {
  const change = useChange(route.params.changeId);
  const removesSaved = useRemovesSaved(route.params.changeId);
  if (change === null) return <NotInEdition />;
  if (removesSaved === undefined) return <Page />;
  return (
    <ProOnly feature="changes" isFree={removesSaved}>
      <Page>
        <TopBar title={change?.citation ?? 'What changed'} />
        <FigureViewContext value={InlineFigure}>
          {change && (
            <DiffView
              key={change.id}
              change={change}
              onTurn={(changeId) => navigation.replaceParams({ changeId })}
            />
          )}
        </FigureViewContext>
      </Page>
    </ProOnly>
  );
}
