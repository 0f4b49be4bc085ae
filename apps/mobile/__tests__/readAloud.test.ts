import { quitApp, reopenWindow } from './support/launch';
import { phone } from './support/phone';
import { installApp, openApp } from './support/user';

const { audio, speech } = phone;
const SECTION = 'avregs://section/14CFR-9000.21';
const speaking = () => speech.queue[0]?.text;

// The first launch also compiles the whole app.
jest.setTimeout(240_000);
beforeEach(phone.erase);
afterEach(() => {
  jest.useRealTimers();
  quitApp();
});

test('check 10: read-aloud', async () => {
  const app = await installApp(SECTION);
  await app.press('Read aloud');
  await app.choose(/Lifetime/);
  expect(speaking()).toBeUndefined();
  await app.press(/^Buy for/);
  await app.find('button', { name: 'Pause' });
  expect(speaking()).toBe('section 9000 point 21, Searching by words.');

  // The screen locks, and with it every JavaScript timer stops.
  jest.useFakeTimers();
  for (let sentence = 0; sentence < 5; sentence += 1) {
    expect(audio.keepsAppAwake).toBe(true);
    await app.perform(speech.finishUtterance);
  }
  const sentence = speaking();
  expect(sentence).toMatch(/^Type a section number/);

  await app.perform(audio.startCall);
  expect(speaking()).toBeUndefined();
  // Once the screen is unlocked, the page catches up with the voice.
  for (let task = 0; task < 5; task += 1) await app.perform(jest.runOnlyPendingTimers);
  jest.useRealTimers();
  await app.see(/^Type a section number/);
  await app.find('button', { name: 'Play' });
  await app.perform(audio.endCall);
  expect(speaking()).toBe(sentence);

  await app.press('Speed 1×');
  expect(speech.queue[0]).toMatchObject({ text: sentence, speed: 1.25 });
  await app.press('Skip back');
  expect(speaking()).toMatch(/^section 9000 point 21/);
  await app.press('Pause');
  expect([speaking(), audio.keepsAppAwake]).toEqual([undefined, false]);
  await app.press('Stop reading aloud');
  expect([app.isShown('1.25×'), audio.keepsAppAwake]).toEqual([false, false]);

  await app.press('Read aloud');
  await app.press('Back');
  expect(speaking()).toMatch(/^section 9000 point 21/);
  await app.closeWindow();
  expect([speaking(), audio.keepsAppAwake]).toEqual([undefined, false]);

  await openApp(SECTION, reopenWindow).press('Read aloud');
  expect(speaking()).toMatch(/^section 9000 point 21/);
});

test('Settings offers the English voices that work offline, and says when one has gone', async () => {
  let app = await installApp();
  await app.openTab('Settings');
  await app.press(/System default/);
  expect(app.isShown(/Anna|Voice 3/)).toBe(false);
  await app.choose(/British English/);
  expect(speech.queue[0].voice).toMatch(/en-gb/i);

  speech.voices = speech.voices.filter(({ language }) => language !== 'en-GB');
  app = openApp('avregs://settings');
  await app.see(/no longer installed/);

  speech.voices = [];
  await openApp('avregs://settings').see('No voice available; install one in system settings.');
});
