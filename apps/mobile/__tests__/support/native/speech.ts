import { isAndroid, nativeModule, nativeTurn } from './nativeModule';

const ANDROID_LIMIT = 4000;

const voice = (identifier, name, language) => ({ identifier, name, language, quality: 'Default' });

const installedVoices = () =>
  isAndroid
    ? ['de-DE-language', 'en-gb-x-gba-local', 'en-us-x-sfg-network', 'en-us-x-sfg-local'].map(
        (id) => voice(id, id, `${id.slice(0, 2)}-${id.slice(3, 5).toUpperCase()}`),
      )
    : [
        voice('com.apple.voice.compact.de-DE.Anna', 'Anna', 'de-DE'),
        voice('com.apple.voice.compact.en-GB.Daniel', 'Daniel', 'en-GB'),
        voice('com.apple.voice.compact.en-US.Samantha', 'Samantha', 'en-US'),
      ];

let module;

async function send(event, { id }) {
  await nativeTurn();
  module.emit(`Exponent.speaking${event}`, { id });
}

/** The phone's speech engine. An utterance lasts until the test ends it. */
export const speech = {
  voices: installedVoices(),
  /** `{ text, speed, voice }` of the utterance being spoken, then of those waiting. */
  queue: [],
  /** Those that were spoken to their end. */
  heard: [],

  /** On Android the engine ends with the activity, and only a new native module starts another. */
  isShutDown: false,

  async finishUtterance() {
    const utterance = speech.queue.shift();
    speech.heard.push(utterance);
    await send('Done', utterance);
  },

  failUtterance: () => send('Error', speech.queue.shift()),

  reset: () => Object.assign(speech, { voices: installedVoices(), queue: [], heard: [] }),
};

/** iOS gets half the rate, on a scale where 0.5 is normal and 1 is about five times that. */
const speedOf = (rate) => (isAndroid || rate <= 1 ? rate : 1 + (rate / 2 - 0.5) * 8);

export function speechModule() {
  speech.isShutDown = false;
  module = nativeModule({
    maxSpeechInputLength: isAndroid ? ANDROID_LIMIT : undefined,
    getVoices: async () =>
      speech.isShutDown ? Promise.reject(new Error('Unable to get voices')) : speech.voices,

    /** A refusal sends no event, and expo-speech drops the promise: the text is just not spoken. */
    speak(id, text, options) {
      if (speech.isShutDown) return;
      const isKnown = speech.voices.some(({ identifier }) => identifier === options.voice);
      if (isAndroid ? text.length > ANDROID_LIMIT : options.voice && !isKnown) return;
      speech.queue.push({
        id,
        text,
        speed: speedOf(options.rate),
        voice: isKnown ? options.voice : undefined,
      });
    },

    /** Android reports each one stopped. iOS may report the one it cut short as finished. */
    async stop() {
      const dropped = speech.queue.splice(0);
      if (isAndroid) dropped.forEach((utterance) => send('Stopped', utterance));
      else if (dropped.length > 0) send('Done', dropped[0]);
    },
  });
  return module;
}
