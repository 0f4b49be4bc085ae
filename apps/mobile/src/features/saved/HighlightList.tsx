import { useState } from 'react';

import { listHighlights } from '../../db/savedRepository';
import { AppText } from '../../ui/AppText';
import { PageList } from '../../ui/PageList';
import { HighlightEditor } from './HighlightEditor';
import { NothingSaved } from './NothingSaved';
import { Quote } from './Quote';
import { SavedRow } from './SavedRow';
import { useSavedRows } from './useSavedRows';

export function HighlightList() {
  const highlights = useSavedRows(['highlights'], listHighlights);
  const [editedId, setEditedId] = useState<string>();

  if (!highlights) return null;
  if (highlights.length === 0) {
    return <NothingSaved detail="To highlight a passage, press and hold it." />;
  }
  return (
    <>
      <PageList
        data={highlights}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SavedRow item={item} noun="Highlight" onPress={() => setEditedId(item.id)}>
            <Quote text={item.quote} color={item.color} lines={3} />
            {item.note !== '' && (
              <AppText numberOfLines={3} className="italic">
                {item.note}
              </AppText>
            )}
          </SavedRow>
        )}
      />
      {editedId && (
        <HighlightEditor
          key={editedId}
          id={editedId}
          offersSection
          onClose={() => setEditedId(undefined)}
        />
      )}
    </>
  );
}
