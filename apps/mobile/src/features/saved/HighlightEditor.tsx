import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { findHighlight, restyleHighlight } from '../../db/savedRepository';
import { useOpen } from '../../navigation/routes';
import { PillButton } from '../../ui/PillButton';
import { deleteWithUndo } from './deletions';
import { HighlightForm } from './HighlightForm';
import { SAVED_KEY } from './savedCache';
import { StatusTags } from './StatusTags';
import { useOpenSaved } from './useOpenSaved';

interface Props {
  id: string;
  /** Set outside the reader, where the highlight's section is not already on screen. */
  offersSection?: boolean;
  onClose(): void;
}

export function HighlightEditor({ id, offersSection, onClose }: Props) {
  const open = useOpen();
  const openerFor = useOpenSaved();
  const { data: highlight } = useQuery({
    queryKey: [SAVED_KEY, 'highlight', id],
    queryFn: async () => (await findHighlight(id)) ?? null,
    // The form takes its note once, so it must never start from a cached one.
    gcTime: 0,
  });
  if (!highlight) return null;

  const { amendmentId } = highlight;
  const openSection = openerFor(highlight, highlight.orphaned ? undefined : highlight.start);
  const closeAnd = (action: () => void) => () => {
    onClose();
    action();
  };

  return (
    <HighlightForm
      title={highlight.citation}
      quote={highlight.quote}
      initial={highlight}
      write={(style) => restyleHighlight(id, style)}
      onDelete={closeAnd(() => deleteWithUndo(id, 'Highlight'))}
      onClose={onClose}
      tags={
        <>
          <StatusTags item={highlight} />
          {amendmentId !== null && (
            <View className="flex-row">
              <PillButton
                icon="git-compare"
                label="See what changed"
                onPress={closeAnd(() => open('Diff', { changeId: amendmentId }))}
              />
            </View>
          )}
        </>
      }
      link={
        offersSection &&
        openSection && (
          <PillButton
            icon={highlight.present ? 'book-outline' : 'git-compare'}
            label={highlight.present ? 'Open in text' : 'See what was removed'}
            onPress={closeAnd(openSection)}
          />
        )
      }
    />
  );
}
