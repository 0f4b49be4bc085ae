import { useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

/** Longer than a slow double tap. */
const HOLD_MS = 500;

const useHold = create<{ hold?: object }>(() => ({}));

/** Call as a tap puts another control under the finger, so that a second tap falls on nothing. */
export const holdTaps = () => useHold.setState({ hold: {} });

export function TapShield() {
  const { hold } = useHold();
  useEffect(() => {
    if (!hold) return;
    const timer = setTimeout(() => useHold.setState({ hold: undefined }), HOLD_MS);
    return () => clearTimeout(timer);
  }, [hold]);
  // Phones leave out a view that draws nothing, unless told not to.
  return hold ? <View collapsable={false} className="absolute inset-0" /> : null;
}
