import { samePictures, type DiffCell, type StoredPicture } from '@avregs/edition/changes';
import { useQuery } from '@tanstack/react-query';
import { createContext, useContext, type ComponentType } from 'react';
import { View } from 'react-native';

import { hasFigure } from '../../db/changesRepository';
import type { AppRoutes } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import { Tag } from '../../ui/Tag';
import type { Side } from './MarkedText';

/** Draws a figure. The screen gives the reader's, since the reader itself imports this feature. */
export const FigureViewContext = createContext<ComponentType<AppRoutes['Figure']>>(() => null);

const TAGS = {
  before: { text: 'Old figure', tone: 'danger' },
  after: { text: 'New figure', tone: 'success' },
} as const;

function Picture({ picture, caption }: { picture: StoredPicture; caption: string }) {
  const FigureView = useContext(FigureViewContext);
  const { hash, width, height } = picture;
  const isHeld = useQuery({ queryKey: ['hasFigure', hash], queryFn: () => hasFigure(hash) }).data;
  if (isHeld === false) return <AppText tone="muted">[Figure no longer on this device]</AppText>;
  return <FigureView hash={hash} width={width} height={height} caption={caption} />;
}

export function DiffPictures({ cell, side }: { cell: DiffCell; side: Side }) {
  const isChanged = !samePictures(cell.before?.pictures ?? [], cell.after?.pictures ?? []);
  const both = isChanged ? (['before', 'after'] as const) : (['after'] as const);
  return (side === 'both' ? both : [side]).map((each) => {
    const { text = '', pictures = [] } = cell[each] ?? {};
    if (pictures.length === 0) return null;
    const caption = [isChanged && TAGS[each].text, text].filter(Boolean).join(': ') || 'Figure';
    return (
      <View key={each} className="gap-1 pt-2">
        {isChanged && <Tag {...TAGS[each]} />}
        {pictures.map((picture, at) =>
          picture ? (
            <Picture key={at} picture={picture} caption={caption} />
          ) : (
            <AppText key={at} tone="muted">
              [Figure not available]
            </AppText>
          ),
        )}
      </View>
    );
  });
}
