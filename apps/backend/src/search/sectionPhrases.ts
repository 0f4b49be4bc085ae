import { PHRASE_KINDS, traitsOf, type PhrasePlace } from '@avregs/edition/format';
import { toPlainText } from '@avregs/edition/markup';

import type { SectionText } from './bookText';
import type { IndexTerms } from './searchData';

export interface SectionPhrase {
  kind: number;
  text: string;
  place?: PhrasePlace;
}

const LEADING_STYLE =
  /^<p[^>]*>(?:<span class="label">.{1,80}?<\/span> )?<([ib])>(.{2,300}?)<\/\1>/;
const CAPTION = /<(?:fig)?caption>(.*?)<\/(?:fig)?caption>/;
const LONGEST_SUBJECT = 120;

/** The block at `index` and those set in under it. */
function placeOf({ blocks, passages, plain }: SectionText, index: number): PhrasePlace {
  const { start = 0, depth = 0 } = blocks[index] ?? {};
  let next = index + 1;
  while (blocks[next] && !(blocks[next]?.path && (blocks[next]?.depth ?? 0) <= depth)) next++;
  const end = blocks[next]?.start ?? plain.length;
  const passageAt = (offset: number) => passages.findLastIndex((passage) => passage[2] <= offset);
  return [start, end, passageAt(start), passageAt(end - 1)];
}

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
  return section.blocks.flatMap(({ html, tag, text: blockText, box, apparatus }, index) => {
    if (box || apparatus) return [];
    const styled = tag === 'h3' ? html : (LEADING_STYLE.exec(html)?.[2] ?? CAPTION.exec(html)?.[1]);
    const text = toPlainText(styled ?? '').replace(/^(?:TBL|FIG)\s*\S+/, '');
    if (!/[a-z]{2}/i.test(text) || text.length > LONGEST_SUBJECT) return [];
    const defines = /^[^.]{0,120}\bmeans\b/.test(blockText.slice(blockText.indexOf(text)));
    const kind = defines ? PHRASE_KINDS.definedTerm : PHRASE_KINDS.subject;
    return { kind, text, place: placeOf(section, index) };
  });
}

/** A term whose paragraph has gone still finds the section. */
export function indexPhrases(section: SectionText, written: IndexTerms): SectionPhrase[] {
  const kind = PHRASE_KINDS.indexTerm;
  const placed = Object.entries(written.paragraphs).flatMap(([path, terms]) => {
    const index = section.blocks.findIndex((block) => block.path === path);
    const place = index < 0 ? undefined : placeOf(section, index);
    return terms.map((text) => ({ kind, text, place }));
  });
  return [...written.terms.map((text) => ({ kind, text })), ...placed];
}
