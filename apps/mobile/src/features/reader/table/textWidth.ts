import { breaksAfterSlash } from '../html/lineBreaks';

const AVERAGE_EMS = 0.57;

/** By character code. A little over the system fonts' widths, so that no word or number is broken. */
const ASCII_EMS = Array.from({ length: 128 }, (_, code) => {
  const character = String.fromCharCode(code);
  if (/[A-Zmw%&@]/.test(character)) return 0.76;
  if (/\d/.test(character)) return 0.62;
  return /[iltfjr.,:;()' /-]/.test(character) ? 0.31 : AVERAGE_EMS;
});

const SPACE = 32;
const NEWLINE = 10;
const SLASH = 47;

/** In ems. One pass with no allocation: the largest appendices have 200,000 characters in tables. */
export function widestWordAndLine(text: string) {
  const widest = { word: 0, line: 0 };
  let word = 0;
  let line = 0;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    const ems = ASCII_EMS[code] ?? AVERAGE_EMS;
    word = code === SPACE || code === NEWLINE ? 0 : word + ems;
    line = code === NEWLINE ? 0 : line + ems;
    if (word > widest.word) widest.word = word;
    if (line > widest.line) widest.line = line;
    if (code === SLASH && breaksAfterSlash(text, index)) word = 0;
  }
  return widest;
}

/** Roughly how many lines `text` takes as one paragraph on a line of `ems`. */
export const lineCount = (text: string, ems: number) =>
  Math.ceil(widestWordAndLine(text.replaceAll('\n', ' ')).line / ems);
