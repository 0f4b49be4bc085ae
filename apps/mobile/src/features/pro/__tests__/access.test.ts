import { allows, standingOf } from '../access';
import { NO_ENTITLEMENT } from '../billing';

const DAY = 24 * 60 * 60 * 1000;
const EXPIRY = 1000 * DAY;
const monthly = { ...NO_ENTITLEMENT, pro: true, productId: 'monthly', expiresAt: EXPIRY };
const lifetime = { ...NO_ENTITLEMENT, pro: true, productId: 'lifetime' };

test.each([
  ['never bought', NO_ENTITLEMENT, 0, 'free'],
  ['before expiry', monthly, EXPIRY - 1, 'subscribed'],
  ['in a trial', { ...monthly, isTrial: true }, EXPIRY - 1, 'trial'],
  ['at expiry', monthly, EXPIRY, 'grace'],
  ['at the last moment of grace', monthly, EXPIRY + 7 * DAY - 1, 'grace'],
  ['after 7 days of grace', monthly, EXPIRY + 7 * DAY, 'lapsed'],
  ['revoked before expiry', { ...monthly, pro: false }, 0, 'lapsed'],
  ['lifetime, a century on', lifetime, 36_500 * DAY, 'lifetime'],
])('%s', (_name, entitlement, now, kind) => {
  expect(standingOf(entitlement, now).kind).toBe(kind);
  const isPro = kind !== 'free' && kind !== 'lapsed';
  for (const feature of ['highlights', 'study', 'readAloud', 'changes']) {
    expect(allows(entitlement, now, feature, 0)).toBe(isPro);
  }
  expect(allows(entitlement, now, 'bookmarks', 9)).toBe(true);
  expect(allows(entitlement, now, 'bookmarks', 10)).toBe(isPro);
});
