import { useChange } from '../features/changes/changes';
import { DiffView } from '../features/changes/DiffView';
import { NotInEdition } from '../features/library/NotInEdition';
import { ProOnly } from '../features/pro/ProOnly';
import type { RouteProps } from '../navigation/routes';
import { Page } from '../ui/Page';
import { TopBar } from '../ui/TopBar';

export function DiffScreen({ route }: RouteProps<'Diff'>) {
  const change = useChange(route.params.changeId);
  if (change === null) return <NotInEdition />;
  return (
    <ProOnly feature="changes">
      <Page>
        <TopBar title={change?.citation ?? 'What changed'} />
        {change && <DiffView key={change.id} change={change} />}
      </Page>
    </ProOnly>
  );
}
