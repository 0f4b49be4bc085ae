import type { TrackId } from '@avregs/edition/format';
import { StackActions, useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback } from 'react';

import type { ProFeature } from '../features/pro/access';

export interface ReaderParams {
  id: string;
  /** The paragraph to open at. */
  path?: string;
  /** A place in `plainText` to open at. It wins over `path`. */
  offset?: number;
  /** A search whose hits are marked. */
  query?: string;
  /** That search as the user typed it, before repairs and equivalents. */
  typed?: string;
  /** The study track that Previous, Next and reading aloud follow, in place of the book. */
  track?: TrackId;
}

export type LibraryRoutes = {
  Shelf: undefined;
  Contents: { id: string };
};

export type TabRoutes = {
  Library: NavigatorScreenParams<LibraryRoutes> | undefined;
  Search: undefined;
  Study: undefined;
  Saved: undefined;
  Settings: undefined;
};

export type AppRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Contents: LibraryRoutes['Contents'];
  Reader: ReaderParams;
  /** Search, opened over a reader. */
  Lookup: undefined;
  Figure: { hash: string; width: number; height: number; caption: string };
  Changes: undefined;
  Diff: { changeId: number };
  Paywall: { feature?: ProFeature } | undefined;
};

export type RouteProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;

/** Pushes a screen on the nearest stack that has it, so that Back returns to the same spot. */
export function useOpen() {
  const navigation = useNavigation();
  return useCallback(
    <Name extends keyof AppRoutes>(name: Name, params?: AppRoutes[Name]) =>
      navigation.dispatch(StackActions.push(name, params)),
    [navigation],
  );
}
