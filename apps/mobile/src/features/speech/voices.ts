import type { Voice } from 'expo-speech';

import { installedVoices } from '../../device/installedVoices';

export const NO_VOICE = 'No voice available; install one in system settings.';

/** Any other would mispronounce every word. An engine that fails has none to offer. */
export async function listEnglishVoices(): Promise<Voice[]> {
  const voices = await installedVoices().catch(() => []);
  return voices
    .filter(({ language }) => /^en\b/i.test(language.replace('_', '-')))
    .sort((a, b) => a.language.localeCompare(b.language) || a.name.localeCompare(b.name));
}

/** Undefined, for the system's choice, once the voice is gone: iOS would say nothing at all. */
export const findVoice = <Named extends Pick<Voice, 'identifier'>>(
  voices: Named[],
  voiceId: string | null,
) => voices.find(({ identifier }) => identifier === voiceId);
