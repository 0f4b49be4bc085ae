const PARTS: Record<string, string> = {
  2: 'half',
  3: 'third',
  4: 'quarter',
  8: 'eighth',
  10: 'tenth',
  16: 'sixteenth',
};

/** Stands for the slash wherever one is known to make a fraction. */
export const FRACTION_SLASH = '⁄';

/** Without a unit, 2/3 may be two categories or two runways. */
const BEFORE_A_UNIT =
  /(?<![\w/.])(1?\d)\/([2348]|16)(?=[ -](?:statute|nautical|mile|SM|NM|hour|minute|inch|degree))/g;
const FRACTION = /(?:(\d)[ -])?(?<!\d)(\d+)⁄(\d+)/g;

function spokenFraction(_: string, whole: string | undefined, above: string, below: string) {
  const part = PARTS[below];
  const one = whole && below === '2' ? 'a' : 'one';
  const counted = above === '1' ? `${one} ${part}` : `${above} ${part}s`;
  return `${whole ? `${whole} and ` : ''}${part ? counted : `${above} over ${below}`} `;
}

export const speakFractions = (text: string): string =>
  text
    .replace(/ ?([¼-¾⅓-⅞])/g, (_, sign: string) => ` ${sign.normalize('NFKD')}`)
    .replace(BEFORE_A_UNIT, `$1${FRACTION_SLASH}$2`)
    .replace(FRACTION, spokenFraction);
