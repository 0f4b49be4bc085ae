/** The browser build takes any scroll for a drag, even one that ends after its list has gone. */
export const KEYBOARD_DISMISS_MODE = 'none';
