import { messageOf } from '@avregs/edition/errors';
import type { HighlightStyle } from '@avregs/edition/saved';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { showToast } from '../../ui/toast';
import { refreshSaved } from './savedCache';

export interface DraftOptions {
  initial: HighlightStyle;
  write(style: HighlightStyle): Promise<void>;
  onClose(): void;
}

/** A colour and note being edited. However the sheet goes away, what was entered is saved once. */
export function useHighlightDraft({ initial, write, onClose }: DraftOptions) {
  const [edits, setEdits] = useState<Partial<HighlightStyle>>();
  const [failure, setFailure] = useState<string>();
  const [openings, setOpenings] = useState(0);
  const dismissed = useRef(false);
  const settled = useRef(false);
  const mounted = useRef(true);
  const style = { color: initial.color, note: initial.note, ...edits };

  async function save(): Promise<void> {
    if (settled.current) return;
    settled.current = true;
    try {
      await write({ ...style, note: style.note.trim() });
      void refreshSaved();
      if (mounted.current) onClose();
    } catch (error) {
      settled.current = false;
      const text = `The highlight could not be saved. ${messageOf(error)}`;
      if (!mounted.current) return showToast({ text, action: { label: 'Retry', onPress: save } });
      setFailure(text);
      if (dismissed.current) setOpenings((count) => count + 1);
      dismissed.current = false;
    }
  }

  const saveEdits = useEffectEvent(() => edits && save());
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
      void saveEdits();
    };
  }, []);

  return {
    style,
    failure,
    /** Changes when a dismissed sheet must come back, because its edits could not be saved. */
    openings,
    edit: (change: Partial<HighlightStyle>) => setEdits((before) => ({ ...before, ...change })),
    save,
    dismiss() {
      // A sheet that was unmounted still reports the end of its slide.
      if (!mounted.current) return;
      dismissed.current = true;
      if (edits) void save();
      else onClose();
    },
    discard() {
      settled.current = true;
      onClose();
    },
  };
}
