import { TRACK_NAMES, type TrackId } from '@avregs/edition/format';
import { useMemo, useState } from 'react';
import { Pressable, View } from 'react-native';

import { useTextBeside } from '../../navigation/panes';
import { useOpen } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import { CenteredMessage } from '../../ui/CenteredMessage';
import { EntryRow } from '../../ui/EntryRow';
import { PageList } from '../../ui/PageList';
import { PageScroll } from '../../ui/PageScroll';
import { LabelButton } from '../../ui/LabelButton';
import { Tag } from '../../ui/Tag';
import { isSection, nextUnstudied, tally, topicRows, type TopicRow } from './progress';
import { StudiedIcon } from './StudiedIcon';
import { TopicHead } from './TopicHead';
import { useTrackSections } from './tracks';
import { TrackSummary } from './TrackSummary';
import { useSetStudied } from './useSetStudied';

export function TrackView({ trackId, onSwitch }: { trackId: TrackId; onSwitch(): void }) {
  const open = useOpen();
  const setStudied = useSetStudied();
  const sections = useTrackSections(trackId);
  const rows = useMemo(() => topicRows(sections ?? []), [sections]);
  const [openTopics, setOpenTopics] = useState<Record<string, boolean>>({});
  const besideId = useTextBeside()?.id;
  const name = TRACK_NAMES[trackId];
  const openSection = (id: string) => open('Reader', { id, track: trackId });

  if (!sections) return null;
  if (sections.length === 0) {
    return (
      <PageScroll>
        <CenteredMessage
          icon="school-outline"
          title={`No ${name} sections in this edition`}
          detail="The track fills in once the full regulations and manual are installed. Check for updates in Settings."
        >
          <LabelButton look="secondary" label="Switch track" onPress={onSwitch} />
        </CenteredMessage>
      </PageScroll>
    );
  }

  function renderRow({ item: row }: { item: TopicRow }) {
    if (!isSection(row)) {
      const isOpen = !!openTopics[row.topic];
      const toggle = () => setOpenTopics((topics) => ({ ...topics, [row.topic]: !isOpen }));
      const changed = rows.filter(
        (each) => isSection(each) && each.topic === row.topic && each.changedSince,
      );
      return <TopicHead {...row} changed={changed.length} isOpen={isOpen} onPress={toggle} />;
    }
    const { id, citation, heading, studied, changedSince } = row;
    return (
      <View>
        <EntryRow
          lead={citation}
          title={heading}
          trailing={<View className="w-8" />}
          selected={id === besideId}
          onPress={() => openSection(id)}
        >
          {!!changedSince && <Tag tone="warning" text="Changed since you studied it" />}
        </EntryRow>
        {/* Laid over the row's end, since a button must not hold another control. */}
        <Pressable
          role="checkbox"
          aria-label={`${citation} studied`}
          aria-checked={!!studied}
          onPress={() => setStudied(trackId, id, !studied)}
          className="absolute bottom-0 right-0 top-0 w-14 items-center justify-center active:opacity-50"
        >
          <StudiedIcon isStudied={!!studied} />
        </Pressable>
      </View>
    );
  }

  return (
    <PageList
      data={rows.filter((row) => !isSection(row) || openTopics[row.topic])}
      renderItem={renderRow}
      keyExtractor={(row) => (isSection(row) ? row.id : row.topic)}
      getItemType={(row) => (isSection(row) ? 'section' : 'topic')}
      ListHeaderComponent={
        <TrackSummary
          name={name}
          progress={tally(sections)}
          next={nextUnstudied(rows)}
          onOpen={openSection}
          onSwitch={onSwitch}
        />
      }
      ListFooterComponent={
        <AppText kind="small" tone="muted" className="px-1 pt-4">
          This list is not the FAA’s. It covers the regulations and the manual only; your instructor
          and the test standards decide when you are ready.
        </AppText>
      }
    />
  );
}
