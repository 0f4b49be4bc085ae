import type { AudioSession } from './audioSession';

// A browser keeps speaking in a hidden tab, and has no calls to pause for.
export async function allowBackgroundAudio(): Promise<void> {}

export const openAudioSession = (): AudioSession => ({ play() {}, pause() {}, close() {} });
