import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import { usePalette, type ColorRole } from '../theme/palette';

export type AppIconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: AppIconName;
  size?: number;
  tone?: ColorRole;
}

/** Decoration only: the control around it carries the label. */
export function AppIcon({ name, size = 20, tone = 'muted' }: Props) {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
