import { useKeepAwake } from 'expo-keep-awake';

import { LabelSwitch } from '../../ui/LabelSwitch';
import { usePreferences } from './preferences';

const useKeepsAwake = () => usePreferences((preferences) => preferences.keepsAwake);

export function KeepAwakeSetting() {
  return (
    <LabelSwitch
      label="Keep screen awake"
      detail="While a section is open"
      value={useKeepsAwake()}
      onChange={(keepsAwake) => usePreferences.setState({ keepsAwake })}
    />
  );
}

function WakeLock() {
  // A browser may have refused the lock, and Android may have destroyed the activity that held it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen on for as long as it is mounted, if the user asked for that. */
export const KeepAwake = () => useKeepsAwake() && <WakeLock />;
