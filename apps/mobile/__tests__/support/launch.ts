import { phone } from './phone';

let running;

const renderApp = () =>
  running.render(require('react').createElement(require('../../App').default));

export function quitApp() {
  running?.cleanup();
  running = undefined;
  phone.endProcess();
}

/**
 * Starts the app in a new process on the same phone, and returns that process's Testing Library.
 * Modules imported before it belong to an earlier process, so `require` any that a test needs.
 */
export function launchApp(link = null) {
  quitApp();
  jest.resetModules();
  // Answers from native code arrive at any time, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  require('react-native').Linking.getInitialURL.mockResolvedValue(link);
  running = require('@testing-library/react-native/pure');
  running.configure({ asyncUtilTimeout: 40_000 });
  renderApp();
  return running;
}

/** Opens a second window in the same process, which starts afresh only if the app asks to reload. */
export function reopenWindow(link) {
  const reload = (globalThis.expo.reloadAppAsync = jest.fn());
  renderApp();
  return reload.mock.calls.length > 0 ? launchApp(link) : running;
}
