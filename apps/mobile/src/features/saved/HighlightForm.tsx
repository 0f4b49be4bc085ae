import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Callout } from '../../ui/Callout';
import { Drawer } from '../../ui/Drawer';
import { TextAction } from '../../ui/TextAction';
import { ColorChoice } from './ColorChoice';
import { NoteField } from './NoteField';
import { Quote } from './Quote';
import { useHighlightDraft, type DraftOptions } from './useHighlightDraft';

const SHORT_QUOTE = 160;

interface Props extends DraftOptions {
  title: string;
  quote: string;
  /** Under the quote. */
  children?: ReactNode;
  onDelete?(): void;
}

export function HighlightForm({ title, quote, children, onDelete, ...options }: Props) {
  const { style, failure, openings, edit, save, dismiss, discard } = useHighlightDraft(options);
  const [isWhole, setWhole] = useState(quote.length <= SHORT_QUOTE);

  return (
    <Drawer key={openings} title={title} onClose={dismiss}>
      <Quote
        text={isWhole ? quote : `${quote.slice(0, SHORT_QUOTE).trimEnd()}…`}
        color={style.color}
      />
      {!isWhole && (
        <TextAction look="quiet" label="Show whole passage" onPress={() => setWhole(true)} />
      )}
      {children}
      <ColorChoice value={style.color} onChange={(color) => edit({ color })} />
      <NoteField note={style.note} onChange={(note) => edit({ note })} />
      {failure && (
        <Callout
          tone="danger"
          icon="alert-circle"
          text={failure}
          action={<TextAction look="quiet" label="Discard" onPress={discard} />}
        />
      )}
      <View className="flex-row gap-2">
        {onDelete && (
          <TextAction look="danger" icon="trash-outline" label="Delete" onPress={onDelete} />
        )}
        <TextAction label="Save" className="flex-1" onPress={save} />
      </View>
    </Drawer>
  );
}
