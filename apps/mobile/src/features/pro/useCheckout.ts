import { messageOf } from '@avregs/edition/errors';
import { useEffect, useState } from 'react';

import { formatDay } from '../../ui/formatDay';
import { holdTaps } from '../../ui/TapShield';
import { showToast } from '../../ui/toast';
import { isRunning } from './access';
import type { BillingResult, ProductId } from './billing';
import { useEntitlement } from './entitlement';
import { billing } from './localBilling';

type Call = (signal: AbortSignal) => Promise<BillingResult>;

interface Notice {
  tone: 'warning' | 'danger';
  text: string;
}

const CANCELLED: Notice = { tone: 'warning', text: 'Cancelled. Your plan is unchanged.' };

function noticeOf(result: BillingResult): Notice {
  switch (result.status) {
    case 'success': {
      const { pro, expiresAt, isTrial } = result.entitlement;
      const last = isTrial ? 'free trial' : 'plan';
      const ending = pro && expiresAt ? ` Your ${last} ended on ${formatDay(expiresAt)}.` : '';
      return { tone: 'warning', text: `No active purchase was found.${ending}` };
    }
    case 'cancelled':
      return CANCELLED;
    case 'pending':
      return {
        tone: 'warning',
        text: 'Your purchase is pending. Pro unlocks once it is approved.',
      };
    case 'error':
      return { tone: 'danger', text: `That did not go through. ${result.message}` };
  }
}

/** Buying and restoring, with what to show meanwhile and afterwards. */
export function useCheckout(onUnlocked?: () => void) {
  const [waiting, setWaiting] = useState<AbortController>();
  const [notice, setNotice] = useState<Notice>();

  // Cancelling and leaving the screen both end the wait.
  useEffect(() => () => waiting?.abort(), [waiting]);

  async function run(call: Call, successText: string) {
    const wait = new AbortController();
    // Cancel takes the place of Restore, and then gives way to whatever comes next.
    holdTaps();
    setWaiting(wait);
    setNotice(undefined);
    const result = await call(wait.signal).catch((error: unknown): BillingResult => ({
      status: 'error',
      message: messageOf(error),
    }));

    // The store may have charged before it heard of a cancel, so a success always counts.
    const unlocked = result.status === 'success' && isRunning(result.entitlement, Date.now());
    if (unlocked) {
      useEntitlement.setState({ entitlement: result.entitlement });
      setNotice(undefined);
      showToast({ text: successText });
    }
    if (wait.signal.aborted) return;
    holdTaps();
    setWaiting(undefined);
    if (unlocked) onUnlocked?.();
    else setNotice(noticeOf(result));
  }

  return {
    isWaiting: waiting !== undefined,
    notice,
    buy: (id: ProductId) => run((signal) => billing.purchase(id, signal), 'Pro is unlocked.'),
    restore: () => run((signal) => billing.restore(signal), 'Your purchase is restored.'),
    cancel() {
      holdTaps();
      setWaiting(undefined);
      setNotice(CANCELLED);
    },
  };
}
