import { Pressable, View } from 'react-native';

import { useReturnToReader } from '../../navigation/useReturnToReader';
import { AppText } from '../../ui/AppText';
import { holdTaps } from '../../ui/TapShield';
import { ToolButton } from '../../ui/ToolButton';
import { useProGate } from '../pro/useProGate';
import { pause, play, resume, stop, usePlayer } from './player';
import { SpeedButton } from './SpeedButton';

/** `className` replaces the spacing and the line that part it from the next bar of a dock. */
export function ReadAloudBar({ className = 'border-b border-line py-1' }) {
  const returnToReader = useReturnToReader();
  const withPro = useProGate();
  const { section, isPlaying } = usePlayer();
  if (!section) return null;

  const { id, track, citation, heading, previousId, nextId } = section;
  const skipTo = (target?: string) =>
    target && withPro('readAloud', () => play({ id: target, track }));
  const close = () => {
    holdTaps();
    stop();
  };
  return (
    <View
      role="toolbar"
      aria-label="Read-aloud controls"
      className={`flex-row items-center ${className}`}
    >
      <Pressable
        role="button"
        onPress={() => returnToReader({ id, track, offset: usePlayer.getState().offset })}
        className="min-h-11 flex-1 justify-center rounded-xl pl-2 active:bg-raised"
      >
        <AppText kind="smallStrong" tone="accent" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {citation}
        </AppText>
        <AppText kind="small" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {heading}
        </AppText>
      </Pressable>
      <ToolButton
        icon="play-skip-back"
        label="Skip back"
        disabled={!previousId}
        onPress={() => skipTo(previousId)}
      />
      <ToolButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        active
        onPress={() => (isPlaying ? pause() : withPro('readAloud', resume))}
      />
      <ToolButton
        icon="play-skip-forward"
        label="Skip forward"
        disabled={!nextId}
        onPress={() => skipTo(nextId)}
      />
      <SpeedButton />
      <ToolButton icon="close" label="Stop reading aloud" onPress={close} />
    </View>
  );
}
