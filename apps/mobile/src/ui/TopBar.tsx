import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { usePane } from './Pane';
import { ToolButton } from './ToolButton';

interface Props {
  title: ReactNode;
  /** `ToolButton`s at the right end. */
  children?: ReactNode;
}

/** The top of a screen that was pushed over another. */
export function TopBar({ title, children }: Props) {
  const navigation = useNavigation();
  const { left, right } = usePane().insets;
  return (
    <View
      className="min-h-12 flex-row items-center border-b border-line"
      style={{
        marginLeft: -left,
        marginRight: -right,
        paddingLeft: left + 4,
        paddingRight: right + 4,
      }}
    >
      <ToolButton
        icon="chevron-back"
        label="Back"
        onPress={() => navigation.dispatch(StackActions.pop())}
      />
      <View className="flex-1 px-1">
        {typeof title === 'string' ? (
          <AppText role="heading" kind="strong" numberOfLines={1}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}
