import { messageOf } from '@avregs/edition/errors';
import { useEffect, useState } from 'react';

import { showToast } from '../../ui/toast';
import { hasPro } from './access';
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
    case 'success':
      return { tone: 'warning', text: 'No active purchase was found.' };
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
    setWaiting(wait);
    setNotice(undefined);
    const result = await call(wait.signal).catch((error: unknown): BillingResult => ({
      status: 'error',
      message: messageOf(error),
    }));

    // The store may have charged before it heard of a cancel, so a success always counts.
    const unlocked = result.status === 'success' && hasPro(result.entitlement, Date.now());
    if (unlocked) {
      useEntitlement.setState({ entitlement: result.entitlement });
      setNotice(undefined);
      showToast({ text: successText });
    }
    if (wait.signal.aborted) return;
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
      setWaiting(undefined);
      setNotice(CANCELLED);
    },
  };
}
