import { PHRASE_KINDS, traitsOf } from '@avregs/edition/format';
import { toPlainText } from '@avregs/edition/markup';
import { tokenize } from '@avregs/edition/search';

import type { Reporter } from '../sources/draft';
import type { SectionText } from './bookText';
import type { IndexTerms, WrittenPlace } from './indexTerms';

export interface SectionPhrase {
  kind: number;
  text: string;
  /** The index of the passage that it stands for. */
  passage?: number;
}

const LEADING_STYLE =
  /^<p[^>]*>(?:<span class="label">.{1,80}?<\/span> )?<([ib])>(.{2,300}?)<\/\1>/;
const CAPTION = /<(?:fig)?caption>(.*?)<\/(?:fig)?caption>/;
const LONGEST_SUBJECT = 120;

const passageAt = ({ passages }: SectionText, offset: number) =>
  passages.findLastIndex(([, , start]) => start <= offset);

/** `MISSED APPROACH POINT (MAP)` has two names; a rule's heading may have two halves. */
export function headingPhrases({ id, heading }: SectionText): SectionPhrase[] {
  if (traitsOf(id).isAlphabetical) {
    const names = heading.replace(/\[.*\]/, '').split(/[()]/);
    return names
      .filter((name, index) => index === 0 || /^[^\sa-z]+$/.test(name.trim()))
      .map((text) => ({ kind: PHRASE_KINDS.heading, text }));
  }
  const halves = heading.split(/[:;—]| [-–] /);
  const subjects = halves.length > 1 ? halves.filter((half) => /\w \w/.test(half)) : [];
  return [
    { kind: PHRASE_KINDS.heading, text: heading },
    ...subjects.map((text) => ({ kind: PHRASE_KINDS.subject, text })),
  ];
}

/** The subjects that open paragraphs, the terms that they define, and captions. */
export function subjectPhrases(section: SectionText): SectionPhrase[] {
  return section.blocks.flatMap(({ html, tag, text: blockText, box, apparatus, start }) => {
    if (box || apparatus) return [];
    const styled = tag === 'h3' ? html : (LEADING_STYLE.exec(html)?.[2] ?? CAPTION.exec(html)?.[1]);
    const text = toPlainText(styled ?? '').replace(/^(?:TBL|FIG)\s*\S+/, '');
    if (!/[a-z]{2}/i.test(text) || text.length > LONGEST_SUBJECT) return [];
    const defines = /^[^.]{0,120}\bmeans\b/.test(blockText.slice(blockText.indexOf(text)));
    const kind = defines ? PHRASE_KINDS.definedTerm : PHRASE_KINDS.subject;
    return { kind, text, passage: passageAt(section, start) };
  });
}

/** `(ii)` is not in `(iii)`, but a word may follow the number of its footnote. */
const WORD_START = String.raw`(?<![a-z]|\d(?=\d))`;

function offsetOf({ blocks, plain }: SectionText, { path, words }: WrittenPlace) {
  const start = path === '' ? 0 : blocks.find((block) => block.path === path)?.start;
  if (words === '') return start;
  // The words outlive a change of labels, so they are sought even where the path has gone.
  const pattern = new RegExp(WORD_START + tokenize(words).join('[^a-z0-9]+'), 'gi');
  pattern.lastIndex = start ?? 0;
  return pattern.exec(plain)?.index;
}

/** A term whose place has gone is reported, and still finds the section. */
export function indexPhrases(section: SectionText, written: IndexTerms, report: Reporter) {
  return written.lines.flatMap(({ place, terms }): SectionPhrase[] => {
    const offset = place && offsetOf(section, place);
    if (place && offset === undefined) {
      const name = [place.path, place.words && `"${place.words}"`].join(' ').trim();
      report(`The index terms of ${section.id} ${name} match no place in it.`);
    }
    const passage = offset === undefined ? undefined : passageAt(section, offset);
    return terms.map((text) => ({ kind: PHRASE_KINDS.indexTerm, text, passage }));
  });
}
