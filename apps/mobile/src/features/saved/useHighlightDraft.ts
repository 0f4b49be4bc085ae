import { messageOf } from '@avregs/edition/errors';
import type { HighlightStyle } from '@avregs/edition/saved';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { holdTaps } from '../../ui/TapShield';
import { showToast } from '../../ui/toast';
import { refreshSaved } from './savedCache';

export interface DraftOptions {
  initial: HighlightStyle;
  write(style: HighlightStyle): Promise<void>;
  onClose(): void;
}

/** A colour and note being edited. However the sheet or the app goes away, what was entered is kept. */
export function useHighlightDraft({ initial, write, onClose }: DraftOptions) {
  const [edited, setEdited] = useState<HighlightStyle>();
  const [failure, setFailure] = useState<string>();
  const [openings, setOpenings] = useState(0);
  const dismissed = useRef(false);
  const settled = useRef(false);
  const mounted = useRef(true);
  // A sheet gets its handlers a render late, so they cannot go by the state.
  const latest = useRef({ color: initial.color, note: initial.note });

  async function save(): Promise<void> {
    if (settled.current) return;
    settled.current = true;
    try {
      await write({ ...latest.current, note: latest.current.note.trim() });
      void refreshSaved();
      if (!mounted.current) return;
      if (!dismissed.current) holdTaps();
      onClose();
    } catch (error) {
      settled.current = false;
      const text = `The highlight could not be saved. ${messageOf(error)}`;
      if (!mounted.current) return showToast({ text, action: { label: 'Retry', onPress: save } });
      setFailure(text);
      if (dismissed.current) setOpenings((count) => count + 1);
      dismissed.current = false;
    }
  }

  const saveEdits = useEffectEvent(() => edited && save());
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
      void saveEdits();
    };
  }, []);

  return {
    style: edited ?? initial,
    failure,
    /** Changes when a dismissed sheet must come back, because its edits could not be saved. */
    openings,
    edit(change: Partial<HighlightStyle>) {
      latest.current = { ...latest.current, ...change };
      setEdited(latest.current);
      // The app may be closed at any moment. A fault shows when the user saves.
      write(latest.current).catch(() => undefined);
    },
    save,
    dismiss() {
      // A sheet that was unmounted still reports the end of its slide.
      if (!mounted.current) return;
      dismissed.current = true;
      if (edited) void save();
      else onClose();
    },
    discard() {
      settled.current = true;
      onClose();
    },
  };
}
