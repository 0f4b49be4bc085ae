import { ToolButton } from '../../ui/ToolButton';
import { useProGate } from '../pro/useProGate';
import { pause, play, resume, usePlayer, type Cue } from './player';

interface Props {
  sectionId: string;
  /** Where the reader stands. */
  here(): Cue;
  isInView(offset: number): boolean;
}

export function ReadAloudButton({ sectionId, here, isInView }: Props) {
  const withPro = useProGate();
  const isLoaded = usePlayer(({ section }) => section?.id === sectionId);
  const isHeard = usePlayer(({ isPlaying }) => isPlaying) && isLoaded;
  const start = () => (isLoaded && isInView(usePlayer.getState().offset) ? resume() : play(here()));

  return (
    <ToolButton
      icon={isHeard ? 'headset' : 'headset-outline'}
      label={isHeard ? 'Pause reading aloud' : 'Read aloud'}
      active={isHeard}
      onPress={() => (isHeard ? pause() : withPro('readAloud', start))}
    />
  );
}
