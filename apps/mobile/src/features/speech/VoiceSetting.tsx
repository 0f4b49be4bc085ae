import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Callout } from '../../ui/Callout';
import { AppSheet } from '../../ui/AppSheet';
import { EntryRow } from '../../ui/EntryRow';
import { AppIcon } from '../../ui/AppIcon';
import { usePreferences } from '../settings/preferences';
import { previewVoice } from './player';
import { useVoiceChoices } from './useVoiceChoices';
import { findVoice, NO_VOICE } from './voices';

const SYSTEM_VOICE = {
  identifier: null,
  name: 'System default',
  detail: 'Your phone’s own choice',
};

function choose(voiceId: string | null) {
  usePreferences.setState({ voiceId });
  void previewVoice();
}

export function VoiceSetting() {
  const [isChoosing, setChoosing] = useState(false);
  const voiceId = usePreferences((preferences) => preferences.voiceId);
  const voices = useVoiceChoices();
  if (voices?.length === 0) return <Callout tone="warning" icon="volume-mute" text={NO_VOICE} />;

  const current = findVoice(voices ?? [], voiceId) ?? SYSTEM_VOICE;
  const isGone = current.identifier !== voiceId;
  const status = isGone ? 'System default, as your voice is no longer installed' : current.name;
  return (
    <>
      <EntryRow
        icon="volume-high"
        title="Voice"
        subtitle={voices ? status : 'Looking for voices…'}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && voices && (
        <AppSheet title="Voice" onClose={() => setChoosing(false)}>
          <View role="radiogroup" aria-label="Voice">
            {[SYSTEM_VOICE, ...voices].map(({ identifier, name, detail }) => (
              <Pressable
                key={identifier}
                role="radio"
                aria-checked={identifier === current.identifier}
                onPress={() => choose(identifier)}
                className="min-h-12 flex-row items-center gap-3 rounded-xl py-2 active:bg-raised"
              >
                <View className="flex-1">
                  <AppText kind="strong">{name}</AppText>
                  <AppText kind="small" tone="muted">
                    {detail}
                  </AppText>
                </View>
                {identifier === current.identifier && (
                  <AppIcon name="checkmark" size={22} tone="accent" />
                )}
              </Pressable>
            ))}
          </View>
        </AppSheet>
      )}
    </>
  );
}
