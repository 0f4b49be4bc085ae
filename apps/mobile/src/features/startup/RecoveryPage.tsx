import { AppText } from '../../ui/AppText';
import { CenteredMessage } from '../../ui/CenteredMessage';
import { Page } from '../../ui/Page';
import { PageScroll } from '../../ui/PageScroll';
import { TextAction } from '../../ui/TextAction';
import { repairContent, startApp } from './startup';

export function RecoveryPage({ cause }: { cause: string }) {
  return (
    <Page>
      <PageScroll>
        <CenteredMessage icon="construct" title="The library could not be opened" detail={cause} />
        <AppText kind="small" tone="muted" className="pb-2 text-center">
          Reinstalling needs no network, and keeps your bookmarks, highlights and study progress.
        </AppText>
        <TextAction label="Try again" onPress={startApp} />
        <TextAction label="Reinstall content" look="secondary" onPress={repairContent} />
      </PageScroll>
    </Page>
  );
}
