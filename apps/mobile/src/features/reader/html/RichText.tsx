import { unescapeHtml, type HtmlSpan } from '@avregs/edition/markup';
import { memo, useContext } from 'react';
import { Text } from 'react-native';
import { TChildrenRenderer, useAmbientTRenderEngine } from 'react-native-render-html';

import { paintHtml } from './paint';
import { TextInteractionContext } from './textInteraction';
import { useTextStyles, type TextKind } from './textStyles';

const Formatted = memo(function Formatted({ html, kind }: { html: string; kind: TextKind }) {
  const styled = html.replaceAll('<a href="/term/', '<a class="term" href="/term/');
  const page = useAmbientTRenderEngine().buildTTree(`<div class="${kind}">${styled}</div>`);
  // Starting below <html>, <body> and <div> saves three native views for each passage.
  return <TChildrenRenderer tchildren={page.children[0]?.children[0]?.children ?? []} />;
});

export function RichText({ passage, kind }: { passage: HtmlSpan; kind: TextKind }) {
  const { marks, onWord } = useContext(TextInteractionContext);
  const style = useTextStyles()[kind];
  const html = paintHtml(passage, marks, !!onWord);
  // Most table cells hold no markup, and a large table has hundreds of them.
  if (!html.includes('<')) return <Text style={style}>{unescapeHtml(html)}</Text>;
  return <Formatted html={html} kind={kind} />;
}
