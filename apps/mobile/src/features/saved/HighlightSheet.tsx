import { anchorAt } from '@avregs/edition/anchors';
import type { HighlightStyle } from '@avregs/edition/saved';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';

import { saveHighlight } from '../../db/savedRepository';
import { finishDeletions } from './deletions';
import { HighlightEditor } from './HighlightEditor';
import { HighlightForm } from './HighlightForm';
import { useSectionHighlights } from './useSectionHighlights';

interface SelectedWords {
  sectionId: string;
  plainText: string;
  start: number;
  end: number;
}

export type HighlightSubject = { highlightId: string } | SelectedWords;

function PassageSheet({
  sectionId,
  plainText,
  start,
  end,
  onClose,
}: SelectedWords & { onClose(): void }) {
  const highlights = useSectionHighlights(sectionId);
  const [existing] = useState(highlights.find((each) => each.start === start && each.end === end));
  const [id] = useState(() => randomUUID());
  const anchor = useMemo(() => anchorAt(plainText, start, end), [plainText, start, end]);
  if (existing) return <HighlightEditor id={existing.id} onClose={onClose} />;

  function write(style: HighlightStyle) {
    // An Undo could otherwise put a second highlight on these very words.
    void finishDeletions();
    return saveHighlight({ id, sectionId, start, end, ...anchor, ...style });
  }

  return (
    <HighlightForm
      title="New highlight"
      quote={anchor.quote}
      initial={{ color: 'yellow', note: '' }}
      write={write}
      onClose={onClose}
    />
  );
}

interface Props {
  subject: HighlightSubject;
  onClose(): void;
}

export function HighlightSheet({ subject, onClose }: Props) {
  if ('sectionId' in subject) return <PassageSheet {...subject} onClose={onClose} />;
  return <HighlightEditor key={subject.highlightId} id={subject.highlightId} onClose={onClose} />;
}
