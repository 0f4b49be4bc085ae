import { phone } from '../../../../__tests__/support/phone';
import { useEntitlement } from '../../pro/entitlement';
import { usePreferences } from '../preferences';

// Exactly as version 1.0.0 wrote them. Later versions must still read these.
const PREFERENCES =
  '{"state":{"disclaimerAccepted":true,"theme":"dark","textScale":1.5,"activeTrackId":"CFII",' +
  '"voiceId":"voice-2","speechRate":1.25},"version":0}';
const ENTITLEMENT =
  '{"state":{"entitlement":{"pro":true,"productId":"annual","expiresAt":1800000000000,' +
  '"isTrial":true,"lastVerifiedAt":1799000000000}},"version":0}';

it.each([
  ['preferences', usePreferences, PREFERENCES],
  ['entitlement', useEntitlement, ENTITLEMENT],
])('reads the %s that the first release stored', async (name, store, stored) => {
  await phone.storage.setItem(name, stored);
  await store.persist.rehydrate();
  expect(store.getState()).toMatchObject(JSON.parse(stored).state);
});
