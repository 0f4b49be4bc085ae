import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Callout } from '../../ui/Callout';
import { AppSheet } from '../../ui/AppSheet';
import { PillButton } from '../../ui/PillButton';
import { LabelButton } from '../../ui/LabelButton';
import { ColorChoice } from './ColorChoice';
import { NoteField } from './NoteField';
import { Quote } from './Quote';
import { useHighlightDraft, type DraftOptions } from './useHighlightDraft';

const LONG_QUOTE = 200;
const SHORTENED_QUOTE = 110;

interface Props extends DraftOptions {
  title: string;
  quote: string;
  tags?: ReactNode;
  /** A `PillButton` under the quote. */
  link?: ReactNode;
  onDelete?(): void;
}

export function HighlightForm({ title, quote, tags, link, onDelete, ...options }: Props) {
  const { style, failure, openings, edit, save, dismiss, discard } = useHighlightDraft(options);
  const [isWhole, setWhole] = useState(quote.length <= LONG_QUOTE);

  return (
    <AppSheet key={openings} title={title} onClose={dismiss}>
      {tags}
      <Quote
        text={isWhole ? quote : `${quote.slice(0, SHORTENED_QUOTE).trimEnd()}…`}
        color={style.color}
      />
      {(!isWhole || link) && (
        <View className="flex-row flex-wrap gap-2">
          {!isWhole && (
            <PillButton icon="chevron-down" label="Show all" onPress={() => setWhole(true)} />
          )}
          {link}
        </View>
      )}
      {/* Above the colours, so that it stays in view over the keyboard of a small phone. */}
      <NoteField note={style.note} onChange={(note) => edit({ note })} />
      <ColorChoice value={style.color} onChange={(color) => edit({ color })} />
      {failure && (
        <Callout
          tone="danger"
          icon="alert-circle"
          text={failure}
          action={<LabelButton look="quiet" label="Discard" onPress={discard} />}
        />
      )}
      <View className="flex-row gap-2">
        {onDelete && (
          <LabelButton look="danger" icon="trash-outline" label="Delete" onPress={onDelete} />
        )}
        <LabelButton label="Save" className="flex-1" onPress={save} />
      </View>
    </AppSheet>
  );
}
