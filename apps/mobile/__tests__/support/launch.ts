import { phone } from './phone';

let running;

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
  running.render(require('react').createElement(require('../../App').default));
  return running;
}
