import { ChangeList } from '../features/changes/ChangeList';
import { useChanges, usePairs } from '../features/changes/changes';
import { ProOnly } from '../features/pro/ProOnly';
import { CenteredMessage } from '../ui/CenteredMessage';
import { Page } from '../ui/Page';
import { TopBar } from '../ui/TopBar';

export function ChangesScreen() {
  const [pairs, changes] = [usePairs(), useChanges()];
  return (
    <ProOnly feature="changes">
      <Page>
        <TopBar title="What changed" />
        {changes?.length === 0 && (
          <CenteredMessage
            icon="git-compare"
            title="No changes yet"
            detail="After an update, each section that was added, amended or removed is listed here."
          />
        )}
        {pairs && !!changes?.length && <ChangeList pairs={pairs} changes={changes} />}
      </Page>
    </ProOnly>
  );
}
