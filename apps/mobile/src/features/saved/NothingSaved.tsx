import { CenteredMessage } from '../../ui/CenteredMessage';
import { PageScroll } from '../../ui/PageScroll';

export function NothingSaved({ detail }: { detail?: string }) {
  return (
    <PageScroll>
      <CenteredMessage
        icon="bookmark-outline"
        title="Nothing saved yet. Tap the bookmark icon in any section."
        detail={detail}
      />
    </PageScroll>
  );
}
