import { View } from 'react-native';
import { useStore } from 'zustand';

import { PillButton } from '../../../ui/PillButton';
import type { ReaderPlace } from './readerPlace';

/** Offers the place where the user left off, while it is out of sight and they have not read on. */
export function ResumeButton({ place, offset }: { place: ReaderPlace; offset: number }) {
  const isOffered = useStore(
    place,
    ({ shown, hasReadOn }) => !!shown && !hasReadOn && (offset < shown.start || offset > shown.end),
  );
  if (offset === 0 || !isOffered) return null;
  const path = place.pathAt(offset);
  return (
    <View className="absolute bottom-3 max-w-[90%] self-center rounded-xl border border-accentFill">
      <PillButton
        active
        icon="return-down-forward"
        label={path ? `Resume at ${path}` : 'Resume where you left off'}
        onPress={() => place.goTo(offset)}
      />
    </View>
  );
}
