import { getAvailableVoicesAsync, type Voice } from 'expo-speech';
import { Platform } from 'react-native';

/** Android takes this for a bare language code, and falls back to the phone's own on any other. */
export const ENGLISH = Platform.OS === 'android' ? 'en' : 'en-US';

export async function installedVoices(): Promise<Voice[]> {
  const voices = await getAvailableVoicesAsync();
  // Android also lists voices that are silent without a connection.
  return voices.filter(({ identifier }) => !identifier.endsWith('-network'));
}
