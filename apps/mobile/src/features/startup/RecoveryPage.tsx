import { useDamageFound } from '../../db/damage';
import { Callout } from '../../ui/Callout';
import { CenteredMessage } from '../../ui/CenteredMessage';
import { LabelButton } from '../../ui/LabelButton';
import { Page } from '../../ui/Page';
import { PageScroll } from '../../ui/PageScroll';
import { repairLibrary, startApp } from './startup';

export function RecoveryPage({ cause }: { cause?: string }) {
  const isDamaged = useDamageFound();
  return (
    <Page>
      {isDamaged ? (
        <PageScroll>
          <CenteredMessage
            icon="construct"
            title="The library is damaged"
            detail="Part of it can no longer be read from this device’s storage. A repair needs no network. It installs the books again and carries over your bookmarks, highlights and study progress."
          />
          {cause !== undefined && <Callout tone="danger" icon="alert-circle" text={cause} />}
          <LabelButton label="Repair" onPress={repairLibrary} />
          <LabelButton label="Not now" look="secondary" onPress={startApp} />
        </PageScroll>
      ) : (
        <PageScroll>
          <CenteredMessage
            icon="alert-circle"
            title={cause ? 'The library could not be opened' : 'Something went wrong'}
            detail={cause ?? 'Nothing that you saved is lost.'}
          />
          <LabelButton label="Try again" onPress={startApp} />
        </PageScroll>
      )}
    </Page>
  );
}
