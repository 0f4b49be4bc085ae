import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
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

/**
 * The speech engine can't keep the app running behind a locked screen, and hears of no call. A
 * player can, so one loops silence beside it, and `onChange` tells when it starts and stops.
 */
export function openAudioSession(onChange: (isPlaying: boolean) => void): AudioSession {
  const player = createAudioPlayer(silence);
  let wasPlaying = false;
  let isOnLockScreen = false;
  player.loop = true;

  // An event may be older than the last press, so the player is asked. On each system, this is the
  // answer that holds while the loop is buffering.
  const isPlaying = () => (Platform.OS === 'ios' ? !player.paused : player.currentStatus.playing);

  const listener = player.addListener('playbackStatusUpdate', () => {
    if (isPlaying() === wasPlaying) return;
    wasPlaying = !wasPlaying;
    onChange(wasPlaying);
  });

  return {
    play(nowPlaying) {
      player.play();
      if (isOnLockScreen) player.updateLockScreenMetadata(nowPlaying);
      else player.setActiveForLockScreen(true, nowPlaying, { isLiveStream: true });
      isOnLockScreen = true;
    },
    pause: () => player.pause(),
    close() {
      listener.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
    },
  };
}
