import { messageOf } from '@avregs/edition/errors';
import type { Voice } from 'expo-speech';
import { create } from 'zustand';

import { findSection, type SectionName } from '../../db/sectionRepository';
import {
  allowBackgroundAudio,
  openAudioSession,
  type AudioSession,
} from '../../device/audioSession';
import { engineRate } from '../../device/speechEngine';
import type { ReaderParams } from '../../navigation/routes';
import { showToast } from '../../ui/toast';
import { usePreferences } from '../settings/preferences';
import { neighboursOf } from '../study/neighbours';
import { useUpdates } from '../updates/updates';
import { recite, type Delivery, type Recital } from './recital';
import { sectionScript } from './script/sectionScript';
import { findVoice, listEnglishVoices, NO_VOICE } from './voices';

/** Where a reading starts, and the track that it then follows. */
export type Cue = Pick<ReaderParams, 'id' | 'offset' | 'track'>;

interface Loaded extends SectionName, Pick<Cue, 'track'> {
  previousId?: string;
  nextId?: string;
}

/** `offset` is the place in `plainText` of the paragraph or table row being heard. */
export const usePlayer = create<{ section?: Loaded; offset: number; isPlaying: boolean }>(() => ({
  offset: 0,
  isPlaying: false,
}));

let recital: Recital | undefined;
let session: AudioSession | undefined;
let voices: Voice[] = [];
/** Counts presses, so that a section which is still loading gives way to a later one. */
let request = 0;
/** Kept so that a new speed, which also counts as a press, does not undo a skip. */
let loadingCue: Cue | undefined;

/** Stops the voice and leaves the session as it is: after a call, the system restarts that. */
function hush() {
  request += 1;
  loadingCue = undefined;
  void recital?.hush();
  usePlayer.setState({ isPlaying: false });
}

export function pause(): void {
  hush();
  session?.pause();
}

export function stop(): void {
  hush();
  session?.close();
  session = recital = undefined;
  usePlayer.setState({ section: undefined });
}

function pauseWith(cause: string) {
  pause();
  showToast({ text: `Reading aloud stopped. ${cause}` });
}

function followSystem(isPlaying: boolean) {
  if (isPlaying === usePlayer.getState().isPlaying) return;
  if (isPlaying) void resume();
  else hush();
}

function delivery(): Delivery {
  const { voiceId, speechRate } = usePreferences.getState();
  return { voice: findVoice(voices, voiceId)?.identifier, rate: engineRate(speechRate) };
}

async function load({ id, track, offset }: Cue) {
  const found = await findSection(id);
  if (!found) throw new Error('That section is not in this edition.');
  const { previous, next } = await neighboursOf(found, track);
  const { citation, heading } = found;
  return {
    section: { id, track, citation, heading, previousId: previous?.id, nextId: next?.id },
    recital: recite(sectionScript(found, offset), {
      onPiece: (piece) => usePlayer.setState({ offset: piece.offset }),
      onEnd: () => (next ? void play({ id: next.id, track }) : stop()),
      onError: () => pauseWith('The voice failed; try another in Settings.'),
    }),
  };
}

/** With no cue, it goes on with the section that is loaded. */
async function start(cue = loadingCue) {
  const thisRequest = ++request;
  loadingCue = cue;
  try {
    const [loaded, found] = await Promise.all([
      cue && load(cue),
      listEnglishVoices(),
      session ?? allowBackgroundAudio(),
    ]);
    if (thisRequest !== request) return;
    loadingCue = undefined;
    voices = found;
    if (voices.length === 0) {
      pause();
      return showToast({ text: NO_VOICE });
    }
    const section = loaded?.section ?? usePlayer.getState().section;
    if (!section) return;
    if (loaded) void recital?.hush();
    recital = loaded?.recital ?? recital;
    usePlayer.setState({ section, isPlaying: true, ...(cue && { offset: cue.offset ?? 0 }) });
    session ??= openAudioSession(followSystem);
    // Also after Play on the lock screen, where Android takes no audio focus and would miss a call.
    session.play({ title: section.heading, artist: section.citation });
    await recital?.speak(delivery());
  } catch (error) {
    if (thisRequest === request) pauseWith(messageOf(error));
  }
}

export const play = (cue: Cue) => start(cue);

export const resume = () => start();

/** Says a line in the chosen voice, unless a section is already being heard in it. */
export async function previewVoice(): Promise<void> {
  voices = await listEnglishVoices();
  if (usePlayer.getState().isPlaying) return;
  await recite([{ text: 'Sections will be read in this voice.', offset: 0 }].values()).speak(
    delivery(),
  );
}

usePreferences.subscribe((now, before) => {
  const soundsDifferent = now.voiceId !== before.voiceId || now.speechRate !== before.speechRate;
  if (soundsDifferent && usePlayer.getState().isPlaying) void resume();
});

// After an update the loaded text may no longer be the rule.
useUpdates.subscribe(({ activity }) => activity === 'applying' && stop());
