import { shortCitation } from '@avregs/edition/citations';
import type { LinkTarget } from '@avregs/edition/markup';
import { useContext, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { AppIcon } from '../../../ui/AppIcon';
import { AppSheet } from '../../../ui/AppSheet';
import { AppText } from '../../../ui/AppText';
import { TextInteractionContext } from '../html/textInteraction';
import { LEAD_IN_BAR_HEIGHT } from '../place/landing';
import { indexAt } from '../place/offsets';
import type { ReaderPlace } from '../place/readerPlace';
import { TableCard } from '../table/TableCard';
import type { TopCell } from '../table/topCell';
import type { OpenSection } from '../useSection';
import { Excerpt } from './Excerpt';
import { PinnedBar } from './PinnedBar';

interface Props {
  section: OpenSection;
  place: ReaderPlace;
}

/** The paragraph at `offset`, or a table's `top` row, under every sentence that leads to it. */
function LeadInSheet(props: Props & { offset: number; top?: TopCell; onClose(): void }) {
  const { section, place, offset, top, onClose } = props;
  const { onLink } = useContext(TextInteractionContext);
  const own = section.blocks[indexAt(section.blocks, offset)];
  const blocks = [...place.leadInsAt(offset), ...(own?.tag === 'p' ? [own] : [])];
  const leaveFor = (target: LinkTarget) => {
    onClose();
    onLink?.(target);
  };
  return (
    <AppSheet title={shortCitation(section, place.pathAt(offset))} onClose={onClose}>
      <Excerpt bodyHtml={blocks.map(({ html }) => html).join('\n')} onLink={leaveFor} />
      {top && <TableCard record={top.record} layout={top.layout} />}
    </AppSheet>
  );
}

/** Over the top of the text: the start of the sentence that the top paragraph continues. */
export function LeadInBar({ section, place }: Props) {
  const nearest = useStore(place, ({ shown, passingTable }) => {
    const isCovered = !!passingTable && passingTable.bottom > LEAD_IN_BAR_HEIGHT + 1;
    return shown && !isCovered ? place.leadInsAt(shown.start).at(-1) : undefined;
  });
  const [opened, setOpened] = useState<{ offset: number; top?: TopCell }>();
  return (
    <>
      <PinnedBar
        place={place}
        onPress={(top) => setOpened({ offset: top.record[0].row.start, top })}
      />
      {nearest && (
        <Pressable
          role="button"
          aria-label="Show what leads to this paragraph"
          onPress={() => setOpened({ offset: place.getState().shown?.start ?? 0 })}
          className="absolute inset-x-0 top-0 h-11 active:opacity-80"
        >
          <View
            testID="lead-in"
            className="flex-row items-center gap-2 border-b border-line bg-raised px-4"
            style={{ height: LEAD_IN_BAR_HEIGHT }}
          >
            <AppText kind="small" numberOfLines={1} maxFontSizeMultiplier={1.5} className="flex-1">
              {nearest.text}
            </AppText>
            <AppIcon name="chevron-down" size={16} tone="accent" />
          </View>
        </Pressable>
      )}
      {opened && (
        <LeadInSheet
          section={section}
          place={place}
          {...opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
