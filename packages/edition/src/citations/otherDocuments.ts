import { CFR_TITLES, foldDashes } from '../format';

/** Something that pilots cite and the app doesn't hold. */
export interface OtherDocument {
  start: number;
  end: number;
  /** What kind of thing it is, as in "This app doesn't hold advisory circulars". */
  kind: string;
  /** The ways in which the books would mention it. */
  mentions: string[];
}

const REVISIONS = ['', ...'abcdefghijklmnopqrstuvwxyz'];
const inAnyRevision = (...names: string[]) =>
  names.flatMap((name) => REVISIONS.map((letter) => name + letter));

const KINDS: [kind: string, pattern: string, mentions: (name: string) => string[]][] = [
  [
    'advisory circulars',
    '(?:ac|advisory circular)[ -]?(?:no\\.? ?)?(\\d{2,3}(?:[-./ ]\\d+){1,2})[a-z]?',
    (number) => inAnyRevision(`ac ${number}`, `circular ${number}`),
  ],
  [
    'FAA orders',
    '(?:faa )?(?:order (?:jo ?)?|jo ?|(?=[78]\\d{3}\\.))(\\d{4}\\.\\d{1,3}|\\d{4})[a-z]{0,2}(?! hours| hrs)',
    (number) =>
      number.includes('.') ? inAnyRevision(number) : [`order ${number}`, `jo ${number}`],
  ],
  [
    'the U.S. Code',
    '(?:(?:title )?\\d{1,2},? ?)?(?:u\\.? ?s\\.? ?c(?:ode)?|united states code)(?:[ .,§]*(?:section )?(\\d{3,5})(?:\\(\\w+\\))*)?',
    (number) => (number ? [number] : ['u s c', 'usc', 'united states code']),
  ],
  [
    'that title of the CFR',
    `(?<![\\d.-]|part )(?!${CFR_TITLES.join('|')})(\\d{1,2} ?cfr(?: part)?[ §]*\\d{1,4})(?:\\.\\d+)?`,
    (name) => ['$1 cfr $2', '$1 cfr part $2'].map((form) => name.replace(/(\d+)\D+(\d+)/, form)),
  ],
  [
    'technical standard orders',
    'tso[ -]?c?(\\d{1,3})[a-z]?',
    (number) => inAnyRevision(`tso c${number}`, `tso c ${number}`),
  ],
  ['airworthiness directives', 'ad (\\d{2,4}-\\d\\d-\\d\\d)', (number) => [number]],
  ['the ICAO annexes', '(?:icao )?(annex \\d{1,2})', (name) => [name]],
  ['the FAA’s handbooks', '(?:faa[ -]h[ -])(8083(?:-\\d+)?)[a-z]?', inAnyRevision],
  [
    'the FAA’s handbooks',
    'phak|(handbook of aeronautical knowledge|[a-z]+ (?:flying|procedures) handbook)',
    (name) => [name || 'handbook of aeronautical knowledge'],
  ],
];

const FINDERS = KINDS.map(([kind, source, mentionsOf]) => ({
  kind,
  pattern: new RegExp(`\\b(?:${source})(?![a-z\\d])`, 'gi'),
  mentionsOf,
}));

export function findOtherDocuments(query: string): OtherDocument[] {
  const text = foldDashes(query);
  return FINDERS.flatMap(({ kind, pattern, mentionsOf }) =>
    Array.from(text.matchAll(pattern), ({ index, 0: typed, 1: name = '' }) => ({
      start: index,
      end: index + typed.length,
      kind,
      mentions: mentionsOf(name),
    })),
  );
}
