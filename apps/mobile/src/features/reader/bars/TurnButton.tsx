import { traitsOf } from '@avregs/edition/format';
import { Pressable, View } from 'react-native';

import type { SectionName } from '../../../db/sectionRepository';
import { AppText } from '../../../ui/AppText';
import { useOwnWidth } from '../../../ui/useOwnWidth';
import { useIsShort } from '../../../ui/windowShape';

interface Props {
  side: 'Previous' | 'Next';
  /** Unset at the end of the book. */
  to?: SectionName;
  onPress(to: SectionName): void;
}

/** The widths from which the name gets longer. */
const ROOM_FOR = { citation: 88, heading: 170 };

function nameOf({ id, citation, heading }: SectionName, width: number): string {
  if (traitsOf(id).isAlphabetical) return heading;
  if (width >= ROOM_FOR.heading) return `${citation} ${heading}`;
  const brief = citation.replace(/^Part \d+, |^\d+ CFR |^AIM (?!\d)/, '');
  return width >= ROOM_FOR.citation
    ? brief
    : brief.replace(/^(?:§+|AIM) /, '').replace('Appendix', 'App.');
}

/** Words and no arrow, which would be taken for Back. */
export function TurnButton({ side, to, onPress }: Props) {
  const { width, ...container } = useOwnWidth();
  const isInColumn = useIsShort();
  const end = side === 'Next' ? 'items-end' : 'items-start';
  const text = { numberOfLines: 1, maxFontSizeMultiplier: 1.2, className: 'max-w-full' };
  return (
    <View {...container} className={isInColumn ? 'w-full' : 'min-w-14 flex-1'}>
      <Pressable
        role="button"
        aria-label={`${side} section`}
        accessibilityHint={to && `${to.citation} ${to.heading}`}
        disabled={!to}
        onPress={() => to && onPress(to)}
        className={`h-11 justify-center rounded-xl px-1 active:bg-raised ${isInColumn ? 'items-center' : end} ${to ? 'opacity-100' : 'opacity-40'}`}
      >
        <AppText kind="tab" tone="muted" {...text}>
          {side}
        </AppText>
        <AppText kind="smallStrong" tone="accent" {...text}>
          {to ? nameOf(to, width) : 'None'}
        </AppText>
      </Pressable>
    </View>
  );
}
