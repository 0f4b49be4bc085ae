import { CenteredMessage } from '../../ui/CenteredMessage';
import { Page } from '../../ui/Page';
import { TopBar } from '../../ui/TopBar';

export function NotInEdition() {
  return (
    <Page>
      <TopBar title="Not found" />
      <CenteredMessage
        icon="help"
        title="Not in this edition"
        detail="It may have been removed or renumbered. Go back and search for its subject."
      />
    </Page>
  );
}
