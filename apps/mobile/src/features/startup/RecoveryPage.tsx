import { AppText } from '../../ui/AppText';
import { CenteredMessage } from '../../ui/CenteredMessage';
import { Page } from '../../ui/Page';
import { PageScroll } from '../../ui/PageScroll';
import { LabelButton } from '../../ui/LabelButton';
import { repairContent, startApp } from './startup';

export function RecoveryPage({ cause }: { cause: string }) {
  return (
    <Page>
      <PageScroll>
        <CenteredMessage icon="construct" title="The library could not be opened" detail={cause} />
        <AppText kind="small" tone="muted" className="pb-2 text-center">
          Reinstalling needs no network, and keeps your bookmarks, highlights and study progress.
        </AppText>
        <LabelButton label="Try again" onPress={startApp} />
        <LabelButton label="Reinstall content" look="secondary" onPress={repairContent} />
      </PageScroll>
    </Page>
  );
}
