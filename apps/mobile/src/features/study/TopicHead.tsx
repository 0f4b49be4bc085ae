import { Pressable } from 'react-native';

import type { Tally } from '../../db/studyRepository';
import { AppIcon } from '../../ui/AppIcon';
import { AppText } from '../../ui/AppText';

interface Props extends Tally {
  topic: string;
  /** How many of its sections have changed since they were studied. */
  changed: number;
  isOpen: boolean;
  onPress(): void;
}

export function TopicHead({ topic, studied, total, changed, isOpen, onPress }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={`Topic: ${topic}, ${studied} of ${total} studied${changed ? `, ${changed} changed` : ''}`}
      aria-expanded={isOpen}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 rounded-xl bg-raised px-3 py-2 active:opacity-70"
    >
      <AppText kind="smallStrong" className="flex-1">
        {topic}
      </AppText>
      {changed > 0 && <AppText kind="smallStrong" tone="warning">{`${changed} changed`}</AppText>}
      <AppText kind="smallStrong" tone={studied === total ? 'success' : 'muted'}>
        {studied}/{total}
      </AppText>
      <AppIcon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
    </Pressable>
  );
}
