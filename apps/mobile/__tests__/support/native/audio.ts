import { isAndroid, nativeModule, nativeTurn } from './nativeModule';

/** The system's side of expo-audio. */
export const audio = {
  mode: {},
  player: undefined,
  /** Android tells only the holder of the audio focus about a call. */
  hasFocus: false,
  isInCall: false,
  /** On iOS each activation adds a set of lock-screen handlers, and none is ever removed. */
  handlerSets: 0,

  /** Whether the system lets the app go on running with the screen locked. */
  get keepsAppAwake() {
    const { mode, player } = audio;
    const hasService = !isAndroid || player?.lockScreen !== undefined;
    return Boolean(mode.shouldPlayInBackground && player?.playing && player.loop && hasService);
  },

  async startCall() {
    const isTold = audio.mode.interruptionMode === 'doNotMix' && (!isAndroid || audio.hasFocus);
    audio.isInCall = true;
    audio.hasFocus = false;
    if (!isTold || !audio.player?.playing) return;
    audio.player.wasInterrupted = true;
    await audio.player.become(false);
  },

  /** Both systems restart a player that they paused, even one that the app has since paused. */
  async endCall() {
    audio.isInCall = false;
    if (!audio.player?.wasInterrupted) return;
    audio.player.wasInterrupted = false;
    audio.hasFocus = true;
    await audio.player.become(true);
  },

  /** The lock screen works the player directly, which asks for no focus. */
  pressOnLockScreen: (button) => audio.player.become(button === 'play'),

  async pressHeadsetButton() {
    const toggle = () => audio.player.become(!audio.player.playing);
    await Promise.all(Array.from({ length: audio.handlerSets }, toggle));
  },

  reset: () =>
    Object.assign(audio, {
      mode: {},
      player: undefined,
      hasFocus: false,
      isInCall: false,
      handlerSets: 0,
    }),
};

class AudioPlayer extends globalThis.expo.SharedObject {
  playing = false;
  loop = false;

  constructor() {
    super();
    audio.player = this;
    // Both report a player that is still loading as not playing.
    this.report();
  }

  get paused() {
    return !this.playing;
  }

  get currentStatus() {
    return { playing: this.playing };
  }

  async report() {
    const status = this.currentStatus;
    await nativeTurn();
    this.emit('playbackStatusUpdate', status);
  }

  async become(playing) {
    if (playing === this.playing) return;
    if (!playing) audio.hasFocus = false;
    this.playing = playing;
    await this.report();
  }

  play() {
    if (audio.isInCall && !isAndroid) throw new Error('Session activation failed');
    audio.hasFocus = !audio.isInCall;
    this.become(true);
  }

  pause() {
    this.become(false);
  }

  setActiveForLockScreen(isActive, metadata) {
    if (isActive) audio.handlerSets = isAndroid ? 1 : audio.handlerSets + 1;
    this.lockScreen = isActive ? metadata : undefined;
  }

  updateLockScreenMetadata(metadata) {
    this.lockScreen &&= metadata;
  }

  clearLockScreenControls() {
    this.lockScreen = undefined;
  }

  remove() {
    if (audio.player === this) audio.player = undefined;
  }

  release() {
    this.removeAllListeners('playbackStatusUpdate');
  }
}

export const audioModule = () =>
  nativeModule({
    AudioPlayer,
    AudioRecorder: class {},
    setAudioModeAsync: async (mode) => void (audio.mode = mode),
  });
