import { setImmediate } from 'node:timers';

export const isAndroid = process.env.EXPO_OS === 'android';

export const nativeModule = (members) => Object.assign(new globalThis.expo.NativeModule(), members);

/** Native code answers on a later turn, and goes on doing so when JavaScript's timers stand still. */
export const nativeTurn = () => new Promise((resolve) => setImmediate(resolve));

/** Lets a chain of native calls run to its end. */
export async function nativeTurns() {
  for (let turn = 0; turn < 100; turn += 1) await nativeTurn();
}
