/** Headless Chromium has no voice. This engine speaks until the test ends the utterance. */
export function installEngine() {
  const queue = [];
  const voices = [
    { voiceURI: 'amber', name: 'Amber', lang: 'en-US' },
    { voiceURI: 'basil', name: 'Basil', lang: 'en-GB' },
  ];
  window.SpeechSynthesisUtterance = class {};
  const engine = {
    queue,
    getVoices: () => voices,
    speak: (utterance) => queue.push(utterance),
    cancel: () => queue.splice(0).forEach((utterance) => utterance.onerror({})),
  };
  Object.defineProperty(window, 'speechSynthesis', { value: engine });
}
