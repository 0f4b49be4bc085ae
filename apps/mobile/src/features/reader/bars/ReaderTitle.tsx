import { useStore } from 'zustand';

import { AppText } from '../../../ui/AppText';
import { useIsTestContent } from '../../library/editions';
import { TEST_CONTENT } from '../../library/TestContentNotice';
import { shortCitation } from '../citation';
import type { ReaderPlace } from '../place/readerPlace';
import type { OpenSection } from '../useSection';

/** A path six levels deep must still fit a small phone. */
const LONG_TITLE = 22;

export function ReaderTitle({ section, place }: { section: OpenSection; place: ReaderPlace }) {
  const title = useStore(place, ({ path }) => shortCitation(section, path));
  const isTest = useIsTestContent(section.book);
  return (
    <>
      <AppText
        role="heading"
        kind={title.length > LONG_TITLE ? 'smallStrong' : 'strong'}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.75}
      >
        {title}
      </AppText>
      <AppText kind="small" tone={isTest ? 'warning' : 'muted'} numberOfLines={1}>
        {isTest ? TEST_CONTENT : section.heading}
      </AppText>
    </>
  );
}
