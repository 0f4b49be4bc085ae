import { toPlainText, type HtmlSpan } from '@avregs/edition/markup';
import { View } from 'react-native';

import { RichText } from '../html/RichText';
import { Selectable } from '../html/Selectable';
import type { TextKind } from '../html/textStyles';
import type { Measure } from './measure';

const LABEL = /^<span class="label">(.*?)<\/span> /;
const LONGEST_HANGING_LABEL = 7;

function splitLabel(passage: HtmlSpan): [HtmlSpan, HtmlSpan] | undefined {
  const [whole, html] = LABEL.exec(passage.html) ?? [];
  if (whole === undefined || html === undefined) return undefined;
  const text = toPlainText(html);
  if (text.length > LONGEST_HANGING_LABEL) return undefined;
  const skipped = text.length + 1;
  return [
    { html: `<b>${html}</b>`, text, start: passage.start },
    {
      html: passage.html.slice(whole.length),
      text: passage.text.slice(skipped),
      start: passage.start + skipped,
    },
  ];
}

interface Props {
  passage: HtmlSpan;
  kind: TextKind;
  measure: Measure;
}

export function Paragraph({ passage, kind, measure }: Props) {
  const range = { start: passage.start, end: passage.start + passage.text.length };
  const [label, text] = (measure.hangs && splitLabel(passage)) || [];
  if (!label || !text) {
    return (
      <Selectable range={range}>
        <RichText passage={passage} kind={kind} />
      </Selectable>
    );
  }
  return (
    <Selectable range={range} direction="row">
      <View style={{ minWidth: measure.em * 1.85, paddingRight: measure.em * 0.3 }}>
        <RichText passage={label} kind={kind} />
      </View>
      <View style={{ flex: 1 }}>
        <RichText passage={text} kind={kind} />
      </View>
    </Selectable>
  );
}
