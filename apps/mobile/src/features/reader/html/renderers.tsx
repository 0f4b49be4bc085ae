import { fromHref } from '@avregs/edition/markup';
import { useContext } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import {
  TNodeChildrenRenderer,
  type CustomBlockRenderer,
  type CustomTextualRenderer,
  type TPhrasing,
  type TText,
} from 'react-native-render-html';

import { usePalette } from '../../../theme/palette';
import { InlineFigure } from '../figure/InlineFigure';
import { LongPressContext } from './Selectable';
import { TextInteractionContext } from './textInteraction';

type SpanProps = TextProps & { tnode: TText | TPhrasing };

function Span({ tnode, style, ...rest }: SpanProps) {
  return (
    <Text style={[tnode.getNativeStyles() as TextStyle, style]} {...rest}>
      {tnode.type === 'text' ? tnode.data : <TNodeChildrenRenderer tnode={tnode} />}
    </Text>
  );
}

function PressableSpan(props: SpanProps) {
  return <Span {...props} onLongPress={useContext(LongPressContext)} />;
}

const Link: CustomTextualRenderer = ({ tnode }) => {
  const { onLink, onWord } = useContext(TextInteractionContext);
  const target = fromHref(tnode.attributes.href ?? '');
  if (!target || !onLink || onWord) return <Span tnode={tnode} />;
  return <PressableSpan tnode={tnode} role="link" onPress={() => onLink(target)} />;
};

const Painted: CustomTextualRenderer = ({ tnode }) => {
  const { onHighlight, onWord } = useContext(TextInteractionContext);
  const id = tnode.attributes['data-highlight'];
  // A link under a highlight stays a link.
  const opens = id && onHighlight && !onWord && tnode.parent?.tagName !== 'a';
  const look = { tnode, testID: tnode.classes[0], style: { color: usePalette().ink } };
  return opens ? <PressableSpan {...look} onPress={() => onHighlight(id)} /> : <Span {...look} />;
};

const Word: CustomTextualRenderer = ({ tnode }) => {
  const { onWord } = useContext(TextInteractionContext);
  const offset = Number(tnode.attributes['data-at']);
  return <Span tnode={tnode} testID="word" onPress={() => onWord?.(offset)} />;
};

const Picture: CustomBlockRenderer = ({ tnode: { attributes } }) => (
  <InlineFigure
    hash={attributes['data-figure'] ?? ''}
    width={Number(attributes.width)}
    height={Number(attributes.height)}
    caption={attributes.alt || 'Figure'}
  />
);

export const RENDERERS = { a: Link, mark: Painted, word: Word, img: Picture };
