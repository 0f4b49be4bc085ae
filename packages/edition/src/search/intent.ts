import { findCitations } from '../citations';
import { tocIds, type Book } from '../format';
import { keyWords, type ParsedQuery, type QueryWord } from './parseQuery';
import { ASKING_WORDS } from './words';

/** What a query says about where its answer is, apart from its subject. */
export interface Intent {
  /** From 0 to 1: "what is …" may as well ask for a rule. */
  wantsDefinition: number;
  /** It is worded as somebody would ask it, and is no mere list of key words. */
  isSentence: boolean;
  book?: Book;
  divisionIds: string[];
  /** Sections cited among the words. */
  sectionIds: string[];
  /** The words that are left to look for. */
  subject: QueryWord[];
  /** Those of them that name a part. */
  partNumbers: QueryWord[];
}

/** The parts that people call by their bare number. Others need the word "part". */
const KNOWN_PARTS = /^(?:43|61|91|103|107|117|119|121|125|133|135|137|139|141|142|145|147)$/;
const UNITS = /^(?:days?|degrees?|feet|foot|ft|hours?|knots?|kts|miles?|minutes?|pounds?|lbs)$/;
const BEFORE_A_NUMBER = /^(?:part|far|cfr|section|sec|aim)$/;
const DEFINING = /^(?:define|defined|definition|meaning|means?|stands?)$/;
const ASKS_WHAT = /^\s*what(?:['’]?s| is| are)\b/i;
const ASKS_FOR_MEANING =
  /^\s*define\b|\b(?:definition|meaning) of\b|\b(?:means?|meaning|defined|definition|stands? for)\W*$/i;

/** A number that happens to be a part's, but that nobody would take for one. */
export const isBareNumber = (query: string) =>
  /^\d{3,}$/.test(query.trim()) && !KNOWN_PARTS.test(query.trim());

const shapesSentence = ({ text, stop }: QueryWord) =>
  (stop || ASKING_WORDS.has(text)) && !/^(?:and|for|of|or)$/.test(text);

export function intentOf(query: string, parsed: ParsedQuery): Intent {
  const { words } = parsed;
  const beside = (word: QueryWord, step: number) => words[words.indexOf(word) + step]?.text ?? '';
  const wantsDefinition = ASKS_FOR_MEANING.test(query) ? 1 : Number(ASKS_WHAT.test(query)) / 2;

  const partNumbers = words.filter(
    (word) =>
      (/^\d+$/.test(word.text) && /^(?:part|far|cfr)$/.test(beside(word, -1))) ||
      (KNOWN_PARTS.test(word.text) && !UNITS.test(beside(word, 1))),
  );
  const namesManual = (word: QueryWord) => word.text === 'aim' && !/^point/.test(beside(word, 1));
  const isFraming = (word: QueryWord) =>
    (wantsDefinition > 0 && DEFINING.test(word.text)) ||
    (BEFORE_A_NUMBER.test(word.text) && /^\d/.test(beside(word, 1))) ||
    (word.text === '14' && beside(word, 1) === 'cfr') ||
    namesManual(word);

  const cited = findCitations(query).flatMap(({ readings }) => readings);
  const all = keyWords(parsed);
  const subject = all.filter((word) => !isFraming(word));
  return {
    wantsDefinition,
    isSentence: words.filter(shapesSentence).length > 1,
    book: subject.length > 0 && all.some(namesManual) ? 'AIM' : undefined,
    divisionIds: [
      ...partNumbers.map((word) => tocIds.part(word.text)),
      ...cited.flatMap(({ tocId }) => tocId ?? []),
    ],
    sectionIds: cited.flatMap(({ sectionId }) => sectionId ?? []),
    subject: subject.length > 0 ? subject : all,
    partNumbers,
  };
}
