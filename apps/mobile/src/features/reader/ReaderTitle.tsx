import { useStore } from 'zustand';

import { AppText } from '../../ui/AppText';
import { useIsTestContent } from '../library/editions';
import { TEST_CONTENT } from '../library/TestContentNotice';
import { shortCitation } from './citation';
import type { ReadingPlace } from './useReadingPlace';
import type { OpenSection } from './useSection';

export function ReaderTitle({ section, place }: { section: OpenSection; place: ReadingPlace }) {
  const path = useStore(place, (state) => state.path);
  const isTest = useIsTestContent(section.book);
  return (
    <>
      <AppText
        role="heading"
        kind="strong"
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.75}
      >
        {shortCitation(section, path)}
      </AppText>
      <AppText kind="small" tone={isTest ? 'warning' : 'muted'} numberOfLines={1}>
        {isTest ? TEST_CONTENT : section.heading}
      </AppText>
    </>
  );
}
