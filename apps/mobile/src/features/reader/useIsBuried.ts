import { Platform } from 'react-native';

import { useIsUnder } from '../../navigation/panes';

/** A swipe back uncovers the screen below. A browser hides it, and it then measures nothing. */
const KEPT_BELOW_THE_TOP = Platform.OS === 'web' ? 0 : 1;

/** Whether this screen lies too deep in its stack to be seen. */
export const useIsBuried = () => useIsUnder(KEPT_BELOW_THE_TOP + 1);
