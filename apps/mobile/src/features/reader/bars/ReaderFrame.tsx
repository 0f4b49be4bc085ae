import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SectionName } from '../../../db/sectionRepository';
import { BottomDock } from '../../../ui/BottomDock';
import { Page } from '../../../ui/Page';
import { usePane } from '../../../ui/Pane';
import { TopBar } from '../../../ui/TopBar';
import { useIsShort } from '../../../ui/windowShape';
import { KeepAwake } from '../../settings/KeepAwake';
import { ReadAloudBar } from '../../speech/ReadAloudBar';
import { StudiedButton } from '../../study/StudiedButton';

interface Props {
  section: SectionName;
  title: ReactNode;
  tools: ReactNode;
  controls: ReactNode;
  /** Set while text is selected. */
  selectionBar: ReactNode;
  children: ReactNode;
}

/** The bars around the text. A short window has none below it: they move to the top and the side. */
export function ReaderFrame({ section, title, tools, controls, selectionBar, children }: Props) {
  const isShort = useIsShort();
  const { right, bottom } = usePane().insets;
  const studied = <StudiedButton section={section} />;
  return (
    <Page>
      <TopBar title={title}>
        {isShort && (
          <>
            <ReadAloudBar className="min-w-56 flex-[1.6]" />
            {studied}
          </>
        )}
        {tools}
      </TopBar>
      <View className="flex-1 flex-row">
        <View className="flex-1">
          {children}
          {isShort && selectionBar && <BottomDock>{selectionBar}</BottomDock>}
        </View>
        {isShort && (
          <View
            className="border-l border-line bg-surface"
            style={{ marginRight: -right, paddingRight: right, paddingBottom: bottom }}
          >
            {controls}
          </View>
        )}
      </View>
      {!isShort && (
        <BottomDock>
          <ReadAloudBar />
          {!selectionBar && studied}
          {selectionBar || controls}
        </BottomDock>
      )}
      <KeepAwake />
    </Page>
  );
}
