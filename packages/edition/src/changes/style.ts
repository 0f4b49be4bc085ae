import { foldPunctuation, normalise } from './normalise';

/** Each takes away a difference that never alters what is meant. */
const STYLE_RULES: [RegExp, string][] = [
  // These capitals do count: paragraph (A) is not (a), and 5 MW is not 5 mW.
  [/\([A-Z]\)|\d ?M(?=[WVA]?\b)/g, '$&\u0001'],
  // So do these hyphens, which are minus signs.
  [/\b(UTC|GMT|ISA)-/g, '$1\u0001'],
  [/([A-Za-z.)]) ?-+\s*(?=[A-Za-z(]|$)|(\d)-(?=[A-Za-z])|([A-Z])-(?=\d)/g, '$1$2$3 '],
  [/,? ?\b(?:paragraph|para\.?)(?= ?\d)/gi, ' para'],
  [/, ?(?=part \d)/gi, ' '],
  [/\btable(?= ?\d)/gi, 'tbl'],
  [/\bfigure(?= ?\d)/gi, 'fig'],
  [/"([.,])/g, '$1"'],
  [/\.(?=["')]*\s*$)/g, ''],
];

/** Equal for lines that differ only in capitals, hyphens, a last full stop or a reference's form. */
export function styleKey(text: string): string {
  const plain = STYLE_RULES.reduce(
    (rest, [pattern, replacement]) => rest.replace(pattern, replacement),
    foldPunctuation(text),
  );
  return normalise(plain).toLowerCase();
}
