import { toHref, type LinkTarget } from '@avregs/edition/markup';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppSheet } from '../../../ui/AppSheet';
import { AppText } from '../../../ui/AppText';
import { LabelButton } from '../../../ui/LabelButton';
import { Excerpt } from '../text/Excerpt';
import { useFollowLink } from '../useFollowLink';
import { isDefinition, loadCitedTexts, opensInSheet, type CitedText } from './citedTexts';

interface Props {
  target: LinkTarget;
  openSectionId: string;
  onClose(): void;
}

/** The share of the window that lead-ins may take before the sheet scrolls to the cited words. */
const ROOM_FOR_LEAD_INS = 0.35;

/** Shows a definition or a cited paragraph over the page. Links in it lead on within the sheet. */
export function CitedSheet({ target: first, openSectionId, onClose }: Props) {
  const [later, setLater] = useState<LinkTarget[]>([]);
  const target = later.at(-1) ?? first;
  const follow = useFollowLink();
  const { data } = useQuery({
    queryKey: ['citedTexts', toHref(target)],
    queryFn: async () => ({ texts: await loadCitedTexts(target), defines: isDefinition(target) }),
    placeholderData: keepPreviousData,
  });

  const room = useWindowDimensions().height * ROOM_FOR_LEAD_INS;
  const [citedTop, setCitedTop] = useState<{ of: CitedText; y: number }>();
  const spot = useMemo(
    () => ({ y: citedTop && data?.texts[0] === citedTop.of ? Math.max(0, citedTop.y - room) : 0 }),
    [data, citedTop, room],
  );
  if (!data) return null;

  const leaveFor = (link: LinkTarget) => {
    onClose();
    follow(link);
  };
  const onLink = (link: LinkTarget) =>
    opensInSheet(link, openSectionId) ? setLater([...later, link]) : leaveFor(link);

  const { texts, defines } = data;
  const [main] = texts;
  const title = main?.name ?? 'Not in this edition';
  return (
    <AppSheet
      title={title}
      spot={spot}
      onClose={onClose}
      onBack={later.length > 0 ? () => setLater(later.slice(0, -1)) : undefined}
      pinned={
        main &&
        !defines && (
          <View className="flex-row items-center gap-3 border-b border-line pb-2">
            <AppText kind="small" tone="muted" numberOfLines={2} className="flex-1">
              {main.source}
            </AppText>
            <LabelButton look="secondary" label="Go there" onPress={() => leaveFor(main.link)} />
          </View>
        )
      }
    >
      {texts.map((text) => {
        const { name, source, link, leadIns, own, isCut } = text;
        return (
          <View key={toHref(link)}>
            {defines && (
              <View className="flex-row items-center border-t border-line">
                <AppText role="heading" kind="overline" tone="muted" className="flex-1">
                  {source}
                </AppText>
                <LabelButton
                  look="quiet"
                  label="Open"
                  className="-mr-3"
                  onPress={() => leaveFor(link)}
                />
              </View>
            )}
            {name.toUpperCase() !== title.toUpperCase() && <AppText kind="strong">{name}</AppText>}
            <Excerpt
              bodyHtml={[...leadIns, ...own].map(({ html }) => html).join('\n')}
              markedPath={leadIns.length > 0 ? link.path : undefined}
              onMarkedTop={(y) => setCitedTop({ of: text, y })}
              onLink={onLink}
            />
            {own.length === 0 && !isCut && <AppText tone="muted">It holds no text.</AppText>}
            {isCut && (
              <LabelButton
                look="secondary"
                label="The text goes on: read it all"
                className="mt-3"
                onPress={() => leaveFor(link)}
              />
            )}
          </View>
        );
      })}
    </AppSheet>
  );
}
