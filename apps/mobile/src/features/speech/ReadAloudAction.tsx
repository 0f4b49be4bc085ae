import { GlyphAction } from '../../ui/GlyphAction';
import { useProGate } from '../pro/useProGate';
import { pause, play, resume, usePlayer } from './player';

export function ReadAloudAction({ sectionId }: { sectionId: string }) {
  const passes = useProGate();
  const isLoaded = usePlayer(({ section }) => section?.id === sectionId);
  const isHeard = usePlayer(({ isPlaying }) => isPlaying) && isLoaded;

  function onPress() {
    if (isHeard) pause();
    else if (passes('readAloud')) void (isLoaded ? resume() : play(sectionId));
  }

  return (
    <GlyphAction
      icon={isHeard ? 'headset' : 'headset-outline'}
      label={isHeard ? 'Pause reading aloud' : 'Read aloud'}
      active={isHeard}
      onPress={onPress}
    />
  );
}
