import { ToolButton } from '../../ui/ToolButton';
import { useProGate } from '../pro/useProGate';
import { pause, play, resume, usePlayer } from './player';

export function ReadAloudButton({ sectionId }: { sectionId: string }) {
  const passes = useProGate();
  const isLoaded = usePlayer(({ section }) => section?.id === sectionId);
  const isHeard = usePlayer(({ isPlaying }) => isPlaying) && isLoaded;

  function onPress() {
    if (isHeard) pause();
    else if (passes('readAloud')) void (isLoaded ? resume() : play(sectionId));
  }

  return (
    <ToolButton
      icon={isHeard ? 'headset' : 'headset-outline'}
      label={isHeard ? 'Pause reading aloud' : 'Read aloud'}
      active={isHeard}
      onPress={onPress}
    />
  );
}
