import { BOOK_TRAITS } from '@avregs/edition/format';
import { View } from 'react-native';

import { readingType } from '../../../theme/readingType';
import { AppText } from '../../../ui/AppText';
import { ChangedChip } from '../../changes/ChangedChip';
import { Breadcrumb } from '../../library/Breadcrumb';
import { useTextScale } from '../../settings/preferences';
import { EditionLine } from '../../updates/ReaderCurrency';
import { FoundTerm } from '../find/FoundTerm';
import type { OpenSection } from '../useSection';
import { OtherBookLinks } from './OtherBookLinks';

export function SectionHead({ section }: { section: OpenSection }) {
  // The heading grows more slowly than the text, so that its longest words still fit a line.
  const { fontSize } = readingType(0.55 + 0.75 * useTextScale());
  const { isAlphabetical } = BOOK_TRAITS[section.book];
  return (
    <View className="gap-1 pb-1">
      <Breadcrumb nodes={section.ancestors} />
      {!isAlphabetical && (
        <AppText kind="strong" tone="muted">
          {section.citation}
        </AppText>
      )}
      <AppText role="heading" kind="heading" style={{ fontSize, lineHeight: fontSize * 1.27 }}>
        {isAlphabetical ? <FoundTerm term={section.heading} /> : section.heading}
      </AppText>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <EditionLine book={section.book} />
        <ChangedChip sectionId={section.id} />
      </View>
      <OtherBookLinks section={section} />
    </View>
  );
}
