import { millisecondsInDay } from 'date-fns/constants';

import type { Entitlement } from './billing';

const GRACE_MS = 7 * millisecondsInDay;

/** How many of each a user may have without Pro. Reading, search and updates are never limited. */
export const FREE_LIMITS = { bookmarks: 10, highlights: 0, study: 0, readAloud: 0, changes: 0 };

export type ProFeature = keyof typeof FREE_LIMITS;

export type Standing =
  | { kind: 'free' | 'lapsed' | 'lifetime' }
  | { kind: 'trial' | 'subscribed' | 'grace'; until: number };

export function standingOf(entitlement: Entitlement, now: number): Standing {
  const { pro, productId, expiresAt, isTrial } = entitlement;
  if (!pro) return { kind: productId ? 'lapsed' : 'free' };
  if (expiresAt === null) return { kind: 'lifetime' };
  if (now < expiresAt) return { kind: isTrial ? 'trial' : 'subscribed', until: expiresAt };
  const until = expiresAt + GRACE_MS;
  return now < until ? { kind: 'grace', until } : { kind: 'lapsed' };
}

export function hasPro(entitlement: Entitlement, now: number): boolean {
  const { kind } = standingOf(entitlement, now);
  return kind !== 'free' && kind !== 'lapsed';
}

/** Unlike `hasPro`, this leaves out the days of grace. */
export const isRunning = (entitlement: Entitlement, now: number) =>
  hasPro(entitlement, now) && standingOf(entitlement, now).kind !== 'grace';

/** Whether a user who has `used` of a feature may have one more. Seeing and deleting never ask. */
export const allows = (entitlement: Entitlement, now: number, feature: ProFeature, used: number) =>
  hasPro(entitlement, now) || used < FREE_LIMITS[feature];
