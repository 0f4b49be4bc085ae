import { Platform } from 'react-native';

/** Tells a screen reader which row is open. In a browser a button can't be `aria-selected`. */
export const selectedProps = (selected?: boolean) =>
  selected && { [Platform.OS === 'web' ? 'aria-current' : 'aria-selected']: true };
