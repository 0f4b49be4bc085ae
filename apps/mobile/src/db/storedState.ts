import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod/mini';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/**
 * A small store kept in AsyncStorage; change it with `useStored.setState`. Every field of `schema`
 * must `catch` to its default, so that a damaged value costs only itself.
 */
export function createStoredState<State extends object>(
  name: string,
  schema: z.ZodMiniType<State>,
) {
  const useLoaded = create(() => false);
  const useStored = create<State>()(
    persist(() => schema.parse({}), {
      name,
      storage: createJSONStorage(() => AsyncStorage),
      merge: (stored, defaults) => schema.safeParse(stored).data ?? defaults,
      // Also called when the stored text is not JSON, which leaves the defaults in place.
      onRehydrateStorage: () => () => useLoaded.setState(true),
    }),
  );
  return { useStored, useLoaded };
}
