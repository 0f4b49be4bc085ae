export const KEYBOARD_DISMISS_MODE = 'on-drag';
