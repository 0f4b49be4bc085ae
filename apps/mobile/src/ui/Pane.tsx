import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** How much of the window lies to each side of the pane. */
const BesideContext = createContext({ left: 0, right: 0 });

interface Props {
  left?: number;
  right?: number;
  children: ReactNode;
}

/** Tells `children` that a rail or another pane takes this much more of the window's sides. */
export function Pane({ left = 0, right = 0, children }: Props) {
  const outer = useContext(BesideContext);
  const beside = useMemo(
    () => ({ left: outer.left + left, right: outer.right + right }),
    [outer, left, right],
  );
  return <BesideContext value={beside}>{children}</BesideContext>;
}

/** The safe area's `insets` that fall within this pane, and the `width` between them. */
export function usePane() {
  const beside = useContext(BesideContext);
  const { top, bottom, ...sides } = useSafeAreaInsets();
  const left = Math.max(0, sides.left - beside.left);
  const right = Math.max(0, sides.right - beside.right);
  const width = useWindowDimensions().width - beside.left - beside.right - left - right;
  return { width, beside, insets: { top, bottom, left, right } };
}
