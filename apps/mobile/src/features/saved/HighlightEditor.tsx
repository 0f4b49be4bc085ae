import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { findHighlight, restyleHighlight, type Highlight } from '../../db/savedRepository';
import { useOpen } from '../../navigation/routes';
import { PillButton } from '../../ui/PillButton';
import { deleteWithUndo } from './deletions';
import { HighlightForm } from './HighlightForm';
import { SAVED_KEY } from './savedCache';
import { StatusTags } from './StatusTags';
import { useOpenSaved } from './useOpenSaved';
import { useSavedName } from './useSavedName';

interface Props {
  id: string;
  /** Set outside the reader, where the highlight's section is not already on screen. */
  offersSection?: boolean;
  onClose(): void;
}

export function HighlightEditor({ id, ...props }: Props) {
  const { data: highlight } = useQuery({
    queryKey: [SAVED_KEY, 'highlight', id],
    queryFn: async () => (await findHighlight(id)) ?? null,
    // The form takes its note once, so it must never start from a cached one.
    gcTime: 0,
  });
  return highlight ? <LoadedEditor highlight={highlight} {...props} /> : null;
}

function LoadedEditor({
  highlight,
  offersSection,
  onClose,
}: Omit<Props, 'id'> & { highlight: Highlight }) {
  const open = useOpen();
  const openerFor = useOpenSaved();
  const name = useSavedName(highlight);
  const { id, amendmentId } = highlight;
  const openSection = openerFor(highlight, highlight.orphaned ? undefined : highlight.start);
  const closeAnd = (action: () => void) => () => {
    onClose();
    action();
  };

  return (
    <HighlightForm
      title={name}
      quote={highlight.quote}
      initial={highlight}
      write={(style) => restyleHighlight(id, style)}
      onDelete={closeAnd(() => deleteWithUndo(id, 'Highlight', name))}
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
