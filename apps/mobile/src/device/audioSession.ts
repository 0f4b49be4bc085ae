import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import silence from '../../assets/silence.wav';

export interface NowPlaying {
  title: string;
  artist: string;
}

export interface AudioSession {
  play(nowPlaying: NowPlaying): void;
  pause(): void;
  close(): void;
}

export const allowBackgroundAudio = () =>
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });

interface Loop {
  player: AudioPlayer;
  isOnLockScreen: boolean;
  /** Unset between sessions. */
  onChange?(isPlaying: boolean): void;
}

/**
 * On iOS expo-audio adds its lock-screen handlers at each activation and never removes them, so
 * after a second one a headset's button would pause and play at once. There one loop is activated
 * once, and serves every session.
 */
let keptLoop: Loop | undefined;

function createLoop(): Loop {
  const player = createAudioPlayer(silence);
  const loop: Loop = { player, isOnLockScreen: false };
  let wasPlaying = false;
  player.loop = true;

  // An event may be older than the last press, so the player is asked. On each system, this is the
  // answer that holds while the loop is buffering.
  const isPlaying = () => (Platform.OS === 'ios' ? !player.paused : player.currentStatus.playing);

  player.addListener('playbackStatusUpdate', () => {
    if (isPlaying() === wasPlaying) return;
    wasPlaying = !wasPlaying;
    if (loop.onChange) loop.onChange(wasPlaying);
    else if (wasPlaying) player.pause();
  });
  return loop;
}

/**
 * The speech engine can't keep the app running behind a locked screen, and hears of no call. A
 * player can, so one loops silence beside it, and `onChange` tells when it starts and stops.
 */
export function openAudioSession(onChange: (isPlaying: boolean) => void): AudioSession {
  const loop = Platform.OS === 'ios' ? (keptLoop ??= createLoop()) : createLoop();
  const { player } = loop;
  loop.onChange = onChange;

  return {
    play(nowPlaying) {
      player.play();
      if (loop.isOnLockScreen) player.updateLockScreenMetadata(nowPlaying);
      else player.setActiveForLockScreen(true, nowPlaying, { isLiveStream: true });
      loop.isOnLockScreen = true;
    },
    pause: () => player.pause(),
    close() {
      loop.onChange = undefined;
      player.pause();
      if (loop === keptLoop)
        return player.updateLockScreenMetadata({ title: 'Not reading aloud', artist: '' });
      player.removeAllListeners('playbackStatusUpdate');
      player.clearLockScreenControls();
      player.remove();
      player.release();
    },
  };
}
