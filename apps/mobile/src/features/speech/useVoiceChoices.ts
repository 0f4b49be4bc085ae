import type { Voice } from 'expo-speech';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { listEnglishVoices } from './voices';

export interface VoiceChoice {
  identifier: string;
  name: string;
  detail: string;
}

const ACCENTS: Record<string, string> = {
  AU: 'Australian',
  CA: 'Canadian',
  GB: 'British',
  IE: 'Irish',
  IN: 'Indian',
  NG: 'Nigerian',
  NZ: 'New Zealand',
  US: 'American',
  ZA: 'South African',
};

/** Android's names are codes, such as en-us-x-sfg-local. */
const IS_CODE = /^en[-_]/i;

function toChoice({ identifier, name, language, quality }: Voice, index: number): VoiceChoice {
  const accent = ACCENTS[language.slice(3).toUpperCase()];
  return {
    identifier,
    name: IS_CODE.test(name) ? `Voice ${index + 1}` : name,
    detail: `${accent ?? ''} English${quality === 'Enhanced' ? ', enhanced' : ''}`.trim(),
  };
}

/** Undefined until the engine answers. It is asked again on a return from the system's settings. */
export function useVoiceChoices(): VoiceChoice[] | undefined {
  const [voices, setVoices] = useState<Voice[]>();
  useEffect(() => {
    const refresh = () => void listEnglishVoices().then(setVoices);
    refresh();
    const listener = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refresh(),
    );
    return () => listener.remove();
  }, []);
  return voices?.map(toChoice);
}
