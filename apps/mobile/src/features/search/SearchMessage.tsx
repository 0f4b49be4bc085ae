import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { CenteredMessage } from '../../ui/CenteredMessage';

/** Stays at the top of the page, where the keyboard doesn't cover it. */
export function SearchMessage(props: ComponentProps<typeof CenteredMessage>) {
  return (
    <View>
      <CenteredMessage {...props} />
    </View>
  );
}
