import type { DiffEntry } from './diffEntry';
import { foldPunctuation } from './normalise';
import { styleKey } from './style';

const STEPS = String.raw`(?:\(\w{1,4}\))`;
const RULE = String.raw`\d+\.\d+[a-z]?${STEPS}*`;
const listOf = (item: string) => `${item}(?:(?:,? (?:and|or|through) |, )${item})*`;

/** Bare digits could be a value, so a rule's number counts only after a word that cites. */
const REFERENCES = new RegExp(
  [
    String.raw`\b(?:FIG|Figure|TBL|Table) ?\d+(?:-\d+){1,2}`,
    String.raw`\b\d\d?-\d\d?-\d\d?(?![\d-])(?:[a-z]\d*(?![a-z])${STEPS}*)?`,
    String.raw`(?<=(?:§|CFR|[Ss]ections?)\s?)${listOf(RULE)}`,
    String.raw`(?<=[Pp]aragraphs? )(?:${listOf(`${STEPS}+`)}(?= of this section)|[a-z]\d*\b${STEPS}*)`,
  ].join('|'),
  'g',
);

/** One spelling for what a sentence cites and for what a record says was renumbered. */
const renumbering = (from: string, to: string) =>
  `${from}>${to}`
    .replace(/Figure/g, 'FIG')
    .replace(/Table/g, 'TBL')
    .replace(/AIM|\d+ CFR|[§\s]/g, '');

interface Cited {
  oldCitation: string;
  citation: string;
}

/** What an amendment renumbered: the section, its paragraphs, its figures and its tables. */
export function renumberingsMade({ oldCitation, citation }: Cited, entries: DiffEntry[]) {
  const within = entries.flatMap(({ shape, names: { before, after } = {} }) => {
    if (!before || !after) return [];
    const isExhibit = shape === 'figure' || shape === 'caption';
    const [from, to] = isExhibit ? [before, after] : [oldCitation + before, citation + after];
    return from === to ? [] : renumbering(from, to);
  });
  return [renumbering(oldCitation, citation), ...within];
}

/** The renumberings that would explain all that differs. Undefined if more than references do. */
export function renumberingsFollowed({ oldCitation, citation }: Cited, before = '', after = '') {
  const [old, now] = [foldPunctuation(before), foldPunctuation(after)];
  const frameOf = (text: string) =>
    styleKey(text.replace(REFERENCES, (list) => `#${list.match(/ (?:and|or|through) |,/g) ?? ''}`));
  if (old === now || frameOf(old) !== frameOf(now)) return undefined;
  const citedIn = (text: string, section: string) =>
    (text.match(REFERENCES) ?? [])
      .flatMap((list) => list.split(/,? (?:and|or|through) |, /))
      .map((name) => (/^[(a-z]/.test(name) ? section + name : name));
  const [olds, news] = [citedIn(old, oldCitation), citedIn(now, citation)];
  return olds.flatMap((from, at) => {
    const made = renumbering(from, news[at] ?? '');
    return made === renumbering(from, from) ? [] : made;
  });
}
