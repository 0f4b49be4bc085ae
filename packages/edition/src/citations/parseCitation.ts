import { foldDashes, sectionIds, tocIds } from '../format';

export interface Citation {
  /** What it may name, the likeliest first: `121.344a` is a section, `91.205b` a paragraph. */
  sections: { id: string; labels: string[] }[];
  tocId?: string;
  /** How the ids start that it would be if more were typed. */
  idPrefix?: string;
}

type Form = [pattern: RegExp, read: (...groups: string[]) => Citation];

const RULE_WORDS =
  /^(?:(?:(?:title )?14 ?c\.? ?f\.? ?r\b\.?|14 ?cfr|cfr|fars?|sections?|sec\.?|§+) ?)+/;
const MANUAL_WORDS = /^aim ?(?:(?:paragraph|para\.?|section|¶) ?)?/;
/** `(c)(1)(ii)`, `c1`, ` c 1 ii` and a half-typed `(c`. Longer runs of letters are words. */
const LABELS =
  '((?:[ .()[\\]]*(?:[ivx]{2,5}(?![a-z])|[a-z](?![a-z])|\\d{1,2}(?!\\d)))*)[ .()[\\]]*';
const APPENDIX = '(?:appendix|appx|app)\\.? ?';

export const labelsOf = (text: string): string[] => text.toLowerCase().match(/[a-z]+|\d+/g) ?? [];

const form = (pattern: string, read: Form[1]): Form => [new RegExp(`^${pattern}$`), read];
const whole = (id: string): Citation => ({ sections: [{ id, labels: [] }], idPrefix: id });
const node = (tocId: string, idPrefix?: string): Citation => ({ sections: [], tocId, idPrefix });

function rule(part: string, number: string, rest: string): Citation {
  const id = sectionIds.rule(`${part}.${number}`);
  const labels = labelsOf(rest);
  const lettered = /^[a-z]/.test(rest) ? [{ id: id + labels[0], labels: labels.slice(1) }] : [];
  return { sections: [...lettered, { id, labels }], idPrefix: labels.length > 0 ? undefined : id };
}

function manual(chapter: string, section: string, number: string, rest: string): Citation {
  const id = sectionIds.manual(`${chapter}-${section}-${number}`);
  const labels = labelsOf(rest);
  return { sections: [{ id, labels }], idPrefix: labels.length > 0 ? undefined : id };
}

const manualSection = (chapter: string, section: string) =>
  node(tocIds.manualSection(chapter, section), sectionIds.manual(`${chapter}-${section}-`));
const manualChapter = (chapter: string) =>
  node(tocIds.manualChapter(chapter), sectionIds.manual(`${chapter}-`));
const appendix = (part: string, name: string) =>
  whole(sectionIds.inPart(part, `App${name.toUpperCase()}`));
const sfar = (part: string, number: string) => whole(sectionIds.inPart(part, `SFAR${number}`));

const PART = '(?:part|pt\\.?)? ?(\\d{1,4}[ab]?)';
const SFAR = 'sfar ?(?:no\\.? ?)?(\\d{1,3}(?:-\\d)?)';

const RULE_FORMS = [
  form(`${PART} ?[., -] ?(\\d{1,4})${LABELS}`, rule),
  form('(\\d{1,4})\\.(\\d{1,4}) ?- ?\\d{1,4}\\.\\d{1,4}', (part, first) => rule(part, first, '')),
  form(`${PART}\\.?`, (part) => node(tocIds.part(part), sectionIds.rule(`${part}.`))),
  form(`${PART},? ?subpart ([a-z]{1,2})`, (part, letter) =>
    node(tocIds.subpart(part, letter.toUpperCase())),
  ),
  form(`${PART},? ?${APPENDIX}([a-z]{0,2}|\\d{1,2})`, appendix),
  form(`${APPENDIX}([a-z]{1,2}),? (?:to |of )?${PART}`, (name, part) => appendix(part, name)),
  form(`${PART},? ${SFAR}`, sfar),
  // An SFAR's number is unique, so people leave out its part.
  form(SFAR, (number) => ({ sections: [], idPrefix: sfar('*', number).idPrefix })),
];

const MANUAL_FORMS = [
  form(`(\\d{1,2}) ?[-. ] ?(\\d{1,2}) ?[-. ] ?(\\d{1,2})${LABELS}`, manual),
  form('(\\d{1,2})[-. ](\\d{1,2})[-.]?', manualSection),
  form('(?:chapter|ch\\.?) ?(\\d{1,2}),? (?:section|sec\\.?) ?(\\d{1,2})', manualSection),
  form('(?:chapter|ch\\.?)? ?(\\d{1,2})-?', manualChapter),
  form(`${APPENDIX}(\\d{0,2})`, (number) => whole(sectionIds.manual(`App${number}`))),
];

const read = (forms: Form[], text: string) =>
  forms.flatMap(([pattern, toCitation]) => {
    const groups = pattern.exec(text)?.slice(1);
    return groups ? toCitation(...groups) : [];
  });

/** The readings of text that is a citation and nothing else, the likeliest first. */
export function parseCitation(typed: string): Citation[] {
  const text = foldDashes(typed).toLowerCase().replace(/\s+/g, ' ').trim();
  if (MANUAL_WORDS.test(text)) return read(MANUAL_FORMS, text.replace(MANUAL_WORDS, ''));
  const number = text.replace(RULE_WORDS, '');
  const rules = read(RULE_FORMS, number);
  if (/^\d+$/.test(number) || /^(?:14 ?c|cfr|far|§)/.test(text)) return rules;
  const paragraphs = read(MANUAL_FORMS, number);
  return /^\d+\.\d+(?![.\d])|^\d{2}/.test(number) && !/^1[01]-/.test(number)
    ? [...rules, ...paragraphs.filter(({ sections }) => sections.length > 0)]
    : [...paragraphs, ...rules];
}
