import { Pressable } from 'react-native';

import { AppText } from '../../ui/AppText';
import { SPEECH_RATES, usePreferences } from '../settings/preferences';

/** Each press gives the next of the four speeds. */
export function SpeedButton() {
  const rate = usePreferences((preferences) => preferences.speechRate);
  const next = SPEECH_RATES[SPEECH_RATES.indexOf(rate) + 1] ?? SPEECH_RATES[0];
  return (
    <Pressable
      role="button"
      aria-label={`Speed ${rate}×`}
      onPress={() => usePreferences.setState({ speechRate: next })}
      className="h-11 min-w-11 items-center justify-center rounded-xl active:bg-raised"
    >
      <AppText kind="smallStrong" maxFontSizeMultiplier={1.2}>
        {rate}×
      </AppText>
    </Pressable>
  );
}
