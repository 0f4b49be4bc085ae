import type { RepairReport } from '@avregs/edition/repair';

import { Callout } from '../../ui/Callout';
import { CenteredMessage } from '../../ui/CenteredMessage';
import { LabelButton } from '../../ui/LabelButton';
import { Page } from '../../ui/Page';
import { PageScroll } from '../../ui/PageScroll';
import { describeLoss, describeSetback } from './repairWording';
import { leaveReport } from './startup';

/** Follows a repair, and the first launch on a phone that was restored from a backup. */
export function RebuiltPage({ report: { losses, setbacks } }: { report: RepairReport }) {
  return (
    <Page>
      <PageScroll>
        <CenteredMessage
          icon="checkmark-circle"
          title="Your library is ready"
          detail={
            losses.length === 0
              ? 'Everything that you saved was carried over.'
              : 'What you saved was carried over, except as listed here.'
          }
        />
        {losses.map((loss) => (
          <Callout key={loss.table} tone="danger" icon="alert-circle" text={describeLoss(loss)} />
        ))}
        {setbacks.map((setback) => (
          <Callout key={setback.book} tone="warning" icon="time" text={describeSetback(setback)} />
        ))}
        <LabelButton label="Continue" onPress={leaveReport} />
      </PageScroll>
    </Page>
  );
}
