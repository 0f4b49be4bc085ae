import { launchApp } from './launch';
import { isAndroid, nativeTurns } from './native/nativeModule';
import { phone } from './phone';

/** Launches the app, by a link if one is given, and works it as a user does. */
export function openApp(link = undefined, launch = launchApp) {
  const { act, fireEvent, screen, waitFor } = launch(link);

  /** Does something outside the app, or on its screen, and lets all that follows from it happen. */
  const perform = (action) =>
    act(async () => {
      await action();
      await nativeTurns();
    });

  async function tap(role, name) {
    const [control] = await screen.findAllByRole(role, { name, disabled: false });
    await perform(() => fireEvent.press(control));
  }

  return {
    perform,
    /** As when Android destroys the activity and keeps the process. */
    closeWindow: () =>
      perform(() => {
        phone.speech.isShutDown = isAndroid;
        screen.unmount();
      }),
    /** Sends the app to the background. */
    leave: () =>
      perform(() => {
        const { calls } = require('react-native').AppState.addEventListener.mock;
        for (const [event, listener] of calls) if (event === 'change') listener('background');
      }),
    until: waitFor,
    press: (name) => tap('button', name),
    choose: (name) => tap('radio', name),
    openTab: (name) => tap('tab', name),
    see: async (text) => (await screen.findAllByText(text))[0],
    isShown: (text) => screen.queryAllByText(text).length > 0,
    find: (role, options) => screen.findByRole(role, options),
    /** Testing Library gives Android's switch no role. */
    labelled: (label) => screen.findByLabelText(label),
    type: async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text),
  };
}

/** A first launch, up to the Library or the screen that the link names. */
export async function installApp(link = undefined) {
  const app = openApp(link);
  await app.press('I understand');
  await app.see(/Test content/i);
  return app;
}
