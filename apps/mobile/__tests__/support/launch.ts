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
export function launchApp() {
  quitApp();
  jest.resetModules();
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  running = require('@testing-library/react-native/pure');
  running.configure({ asyncUtilTimeout: 20_000 });
  running.render(require('react').createElement(require('../../App').default));
  return running;
}
