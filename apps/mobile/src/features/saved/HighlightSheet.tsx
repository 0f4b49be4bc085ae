import { anchorAt } from '@avregs/edition/anchors';

import { addHighlight } from '../../db/savedRepository';
import { HighlightEditor } from './HighlightEditor';
import { HighlightForm } from './HighlightForm';

export type HighlightSubject =
  { highlightId: string } | { sectionId: string; plainText: string; start: number; end: number };

interface Props {
  subject: HighlightSubject;
  onClose(): void;
}

export function HighlightSheet({ subject, onClose }: Props) {
  if ('highlightId' in subject) {
    const id = subject.highlightId;
    return <HighlightEditor key={id} id={id} onClose={onClose} />;
  }
  const { sectionId, plainText, start, end } = subject;
  return (
    <HighlightForm
      title="New highlight"
      quote={plainText.slice(start, end)}
      initial={{ color: 'yellow', note: '' }}
      write={(style) =>
        addHighlight({ sectionId, start, end, ...anchorAt(plainText, start, end), ...style })
      }
      onClose={onClose}
    />
  );
}
