export type Series = 'letter' | 'number' | 'roman' | 'capital' | 'capitalRoman';

/** One way to read a label: `i` is the ninth letter or the first roman numeral. */
export interface LabelReading {
  series: Series;
  ordinal: number;
}

const ROMAN_TENS = ['', 'x', 'xx', 'xxx', 'xl', 'l', 'lx', 'lxx', 'lxxx', 'xc'];
const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const ROMAN_NUMERALS = ROMAN_TENS.flatMap((tens) => ROMAN_UNITS.map((units) => tens + units));

/** No readings means that the text is no label, as in `(FAA)`. */
export function readingsOf(label: string): LabelReading[] {
  if (/^\d{1,3}$/.test(label)) return [{ series: 'number', ordinal: Number(label) }];
  const lower = label.toLowerCase();
  const isCapital = label !== lower;
  if (isCapital && label !== label.toUpperCase()) return [];
  const readings: LabelReading[] = [];
  // After z come aa, bb and so on.
  if (/^([a-z])\1{0,2}$/.test(lower)) {
    const ordinal = lower.charCodeAt(0) - 96 + 26 * (lower.length - 1);
    readings.push({ series: isCapital ? 'capital' : 'letter', ordinal });
  }
  const ordinal = ROMAN_NUMERALS.indexOf(lower);
  if (ordinal > 0) readings.push({ series: isCapital ? 'capitalRoman' : 'roman', ordinal });
  return readings;
}
