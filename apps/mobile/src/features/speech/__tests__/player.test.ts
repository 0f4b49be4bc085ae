import { describeWithCorpus, fixtureStore } from '../../../../../../tests/support/shared';
import { nativeTurns } from '../../../../__tests__/support/native/nativeModule';
import { phone } from '../../../../__tests__/support/phone';
import { database } from '../../../db/database';
import { findSection } from '../../../db/sectionRepository';
import { useToast } from '../../../ui/toast';
import { usePreferences } from '../../settings/preferences';
import { startApp } from '../../startup/startup';
import { applyUpdate } from '../../updates/updates';
import { pause, play, resume, stop, usePlayer } from '../player';
import { sectionScript } from '../script/sectionScript';

const { audio, speech } = phone;
const FIRST = '14CFR-9000.1';

const scriptOf = async (id) => [...sectionScript(await findSection(id))].map(({ text }) => text);
const speaking = () => speech.queue[0]?.text;
const heard = () => speech.heard.map(({ text }) => text);
const toast = () => useToast.getState().toast?.text;

async function listen(utterances) {
  for (let count = 0; count < utterances; count += 1) await speech.finishUtterance();
  await nativeTurns();
}

beforeAll(startApp);
// A locked Android phone runs no JavaScript timer, so none runs in these tests.
beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  stop();
  await audio.endCall();
  await nativeTurns();
  speech.reset();
  usePreferences.setState({ voiceId: null, speechRate: 1 });
  jest.useRealTimers();
});

test('reading goes on to the next section, past reserved numbers', async () => {
  const script = await scriptOf('14CFR-9000.3');
  await play({ id: '14CFR-9000.3' });
  await listen(script.length);
  expect(heard()).toEqual(script);
  expect(speaking()).toBe('section 9000 point 11, Finding your place.');
  expect(audio.player.lockScreen).toEqual({ title: 'Finding your place.', artist: '§ 9000.11' });
});

test('the end of the book gives the audio back to the system', async () => {
  await play({ id: '14CFR-9001.3' });
  await listen((await scriptOf('14CFR-9001.3')).length);
  expect(usePlayer.getState()).toMatchObject({ section: undefined, isPlaying: false });
  expect(audio.keepsAppAwake).toBe(false);
  if (audio.player) await audio.pressOnLockScreen('play');
  expect([audio.keepsAppAwake, speaking()]).toEqual([false, undefined]);
});

test('a headset’s button pauses every reading, however many came before', async () => {
  for (let reading = 0; reading < 2; reading += 1) {
    await play({ id: FIRST });
    await listen(1);
    await audio.pressHeadsetButton();
    expect(speaking()).toBeUndefined();
    stop();
  }
});

test('a new speed or voice takes over at the current sentence', async () => {
  await play({ id: FIRST });
  await listen(1);
  const text = speaking();
  const voice = speech.voices.at(-1).identifier;
  usePreferences.setState({ speechRate: 1.5, voiceId: voice });
  await nativeTurns();
  expect(speech.queue[0]).toMatchObject({ text, speed: 1.5, voice });
});

test('a new speed does not undo a skip that is still loading', async () => {
  await play({ id: FIRST });
  void play({ id: '14CFR-9000.21' });
  usePreferences.setState({ speechRate: 1.5 });
  await nativeTurns();
  expect(speaking()).toMatch(/^section 9000 point 21/);
});

test('a stored voice that has gone gives way to the system’s', async () => {
  usePreferences.setState({ voiceId: 'uninstalled' });
  await play({ id: FIRST });
  expect(speaking()).toMatch(/^section 9000 point 1,/);
});

test('with no English voice, the user is told and nothing starts', async () => {
  speech.voices = speech.voices.slice(0, 1);
  await play({ id: FIRST });
  expect(toast()).toBe('No voice available; install one in system settings.');
  expect([usePlayer.getState().section, audio.keepsAppAwake]).toEqual([undefined, false]);
});

test('a sentence that the engine fails on is not skipped', async () => {
  await play({ id: FIRST });
  await listen(1);
  const text = speaking();
  await speech.failUtterance();
  expect(toast()).toMatch(/The voice failed/);
  expect(speech.queue).toEqual([]);
  await resume();
  expect(speaking()).toBe(text);
});

test('of quick presses, only the last counts', async () => {
  await Promise.all([play({ id: FIRST }), play({ id: '14CFR-9000.21' })]);
  pause();
  void resume();
  await nativeTurns();
  const script = await scriptOf('14CFR-9000.21');
  expect(speech.queue.map(({ text }) => text)).toEqual(script.slice(0, speech.queue.length));
  expect(usePlayer.getState().isPlaying).toBe(true);

  void play({ id: FIRST });
  stop();
  await nativeTurns();
  expect([speaking(), audio.keepsAppAwake]).toEqual([undefined, false]);
});

test('the lock screen pauses and plays, and a call after that still pauses', async () => {
  await play({ id: FIRST });
  await listen(1);
  const text = speaking();
  await audio.pressOnLockScreen('pause');
  expect(speaking()).toBeUndefined();
  await audio.pressOnLockScreen('play');
  await nativeTurns();
  expect(speaking()).toBe(text);
  await audio.startCall();
  expect(speaking()).toBeUndefined();
});

test('the end of a call does not start a reading that the user had paused', async () => {
  await play({ id: FIRST });
  await listen(1);
  pause();
  await audio.startCall();
  await audio.endCall();
  await nativeTurns();
  expect(speaking()).toBeUndefined();
});

test('applying an update stops the old text', async () => {
  jest.useRealTimers();
  await play({ id: FIRST });
  await applyUpdate();
  expect([speaking(), usePlayer.getState().section]).toEqual([undefined, undefined]);
});

describeWithCorpus('a long section', () => {
  beforeAll(async () => {
    await database.close();
    phone.disk.format();
    phone.installBuild(fixtureStore('newer'));
    phone.build.editions = phone.build.editions.filter(({ book }) => book === 'REG');
    await startApp();
  });

  test('is spoken once and in order, and play resumes at the sentence that pause cut', async () => {
    const script = await scriptOf('14CFR-61.51');
    expect(script.join(' ').length).toBeGreaterThan(8000);
    await play({ id: '14CFR-61.51' });
    await listen(40);
    pause();
    await nativeTurns();
    expect(speaking()).toBeUndefined();
    await resume();
    expect(speaking()).toBe(script[40]);
    await listen(script.length - 40);
    expect(heard()).toEqual(script);
  });
});
