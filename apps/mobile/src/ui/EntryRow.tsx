import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { AppIcon, type AppIconName } from './AppIcon';
import { IconTile } from './IconTile';
import { selectedProps } from './selectedProps';

interface Props {
  title: string;
  onPress(): void;
  /** A citation or number above the title. */
  lead?: string;
  /** Cuts a longer title short. */
  titleLines?: number;
  subtitle?: string;
  icon?: AppIconName;
  /** Takes the chevron's place. Not for controls: a button must not hold another. */
  trailing?: ReactNode;
  /** Sets the title in the muted tone, as for a reserved section. */
  dimmed?: boolean;
  /** Its text is open in the pane beside the list. */
  selected?: boolean;
  children?: ReactNode;
}

export function EntryRow({
  title,
  onPress,
  lead,
  titleLines,
  subtitle,
  icon,
  trailing,
  dimmed,
  selected,
  children,
}: Props) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      {...selectedProps(selected)}
      className={`min-h-12 flex-row items-center gap-3 rounded-xl border p-3 active:bg-raised ${selected ? 'border-accentFill bg-accentSoft' : 'border-line bg-surface'}`}
    >
      {icon && <IconTile name={icon} />}
      <View className="flex-1 gap-0.5">
        {!!lead && (
          <AppText kind="smallStrong" tone={dimmed ? 'muted' : 'accent'}>
            {lead}
          </AppText>
        )}
        <AppText
          kind={dimmed ? 'body' : 'strong'}
          tone={dimmed ? 'muted' : 'ink'}
          numberOfLines={titleLines}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText kind="small" tone="muted">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing ?? <AppIcon name="chevron-forward" size={18} />}
    </Pressable>
  );
}
