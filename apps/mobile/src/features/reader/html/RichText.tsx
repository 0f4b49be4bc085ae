import { unescapeHtml, type HtmlSpan } from '@avregs/edition/markup';
import { useContext, useMemo } from 'react';
import { Text } from 'react-native';
import {
  TChildrenRenderer,
  useAmbientTRenderEngine,
  type TRenderEngine,
} from 'react-native-render-html';

import { paintHtml } from './paint';
import { TextInteractionContext } from './textInteraction';
import { useTextStyles, type TextKind } from './textStyles';
import { useLineReports } from './useLineReports';

/** The runs of text, and the pictures between them. */
function partsOf(html: string, kind: TextKind, engine: TRenderEngine) {
  // Most table cells hold no markup, and a large table has hundreds of them.
  if (!html.includes('<')) return [{ isText: true, content: unescapeHtml(html) }];
  const styled = html.replaceAll('<a href="/term/', '<a class="term" href="/term/');
  const page = engine.buildTTree(`<div class="${kind}">${styled}</div>`);
  // Starting below <html>, <body> and <div> saves three native views for each passage.
  return (page.children[0]?.children[0]?.children ?? []).map((node, index) => {
    const isBareRun = node.type === 'phrasing' && !node.tagName;
    return {
      isText: node.type !== 'block',
      content: <TChildrenRenderer key={index} tchildren={isBareRun ? node.children : [node]} />,
    };
  });
}

interface Props {
  passage: HtmlSpan;
  kind: TextKind;
  /** A copy of text that has its own place elsewhere, such as a table's heading. */
  repeated?: boolean;
}

export function RichText({ passage, kind, repeated = false }: Props) {
  const { marks, onWord } = useContext(TextInteractionContext);
  const style = useTextStyles()[kind];
  const engine = useAmbientTRenderEngine();
  const reportsOf = useLineReports(passage, repeated);
  const html = paintHtml(passage, marks, !!onWord);
  const parts = useMemo(() => partsOf(html, kind, engine), [html, kind, engine]);
  return parts.map(({ isText, content }, index) =>
    isText ? (
      <Text key={index} style={style} {...reportsOf(index)}>
        {content}
      </Text>
    ) : (
      content
    ),
  );
}
