import { useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

/** The width of the view that is given `ref` and `onLayout`. It is known before the first frame. */
export function useOwnWidth() {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(0);
  useLayoutEffect(() => setWidth(Math.round(ref.current?.getBoundingClientRect().width ?? 0)), []);
  const onLayout = (event: LayoutChangeEvent) =>
    setWidth(Math.round(event.nativeEvent.layout.width));
  return { width, ref, onLayout };
}
