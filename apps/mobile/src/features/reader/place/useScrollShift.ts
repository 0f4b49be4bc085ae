import type { FlashListRef } from '@shopify/flash-list';
import { useState, type RefObject } from 'react';
import { Platform, View } from 'react-native';

/** Beyond the end of any list, where a phone takes the marker for the first view in sight. */
const MARKER_TOP = 1_000_000;

/**
 * Moves a list's scroll position in the same frame as its rows, without stopping a fling. FlashList
 * does this the same way, but not when a row turns out a screen taller than it had estimated.
 *
 * A phone's `maintainVisibleContentPosition` scrolls by as much as the list's first child moves, so
 * that child is an empty marker. `listProps` and `scrollProps` set this up.
 */
export function useScrollShift<Row>(list: RefObject<FlashListRef<Row> | null>) {
  const [top, setTop] = useState(MARKER_TOP);
  const withoutItsOwn = { maintainVisibleContentPosition: { disabled: true } };
  if (Platform.OS === 'web') {
    return {
      listProps: withoutItsOwn,
      shift: (from: number, by: number) =>
        list.current?.scrollToOffset({ offset: from + by, animated: false }),
    };
  }
  return {
    listProps: {
      ...withoutItsOwn,
      ListHeaderComponent: View,
      ListHeaderComponentStyle: { position: 'absolute', top } as const,
    },
    scrollProps: { maintainVisibleContentPosition: { minIndexForVisible: 0 } },
    shift: (_from: number, by: number) => setTop((before) => before + by),
  };
}
