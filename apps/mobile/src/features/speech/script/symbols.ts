const WORDS: Record<string, string> = {
  '°': 'degrees',
  '′': 'prime',
  '″': 'double prime',
  '±': 'plus or minus',
  '+': 'plus',
  '−': 'minus',
  '×': 'times',
  '·': 'times',
  '÷': 'divided by',
  '=': 'equals',
  '<': 'less than',
  '>': 'greater than',
  '≤': 'less than or equal to',
  '≥': 'greater than or equal to',
  '√': 'the square root of',
  '²': 'squared',
  '³': 'cubed',
  '%': 'percent',
  '¢': 'cents',
  '&': 'and',
  '#': 'number',
  '@': 'at',
  '¶': 'paragraph',
  '*': 'asterisk',
  '†': 'dagger',
  '◆': 'diamond',
  '✬': 'star',
  '∇': 'triangle',
  '•': 'dot',
  '↔': 'to',
  '|': 'bar',
  '\u0305': 'bar',
  '\u0307': 'dot',
  _: 'underscore',
  µ: 'micro',
  α: 'alpha',
  β: 'beta',
  γ: 'gamma',
  Δ: 'delta',
  δ: 'delta',
  ε: 'epsilon',
  η: 'eta',
  θ: 'theta',
  λ: 'lambda',
  μ: 'mu',
  π: 'pi',
  ρ: 'rho',
  σ: 'sigma',
  φ: 'phi',
  ψ: 'psi',
  Ω: 'omega',
  ω: 'omega',
};

const SYMBOL = new RegExp(
  Object.keys(WORDS)
    .map((symbol) => `[${symbol}]`)
    .join('|'),
  'g',
);

/** Dots with the dashes around them, or dashes alone. The manual has stray × for some gaps. */
const MORSE = /(?:[-−–—][ ×]{0,3}){0,5}●(?:[ ×]{0,3}[-−–—●])*|^[-−–—](?:[ ×]{0,3}[-−–—]){0,4}$/g;

/** Where the signs of a letter touch, a gap is a pause between letters. */
const spokenMorse = (code: string) =>
  code
    .replace(/[ ×]+/g, code.includes('●●') ? ',' : '')
    .replace(/[^,]/g, (sign) => (sign === '●' ? ' dot ' : ' dash '));

/** In order: symbols whose neighbours decide how they are said. */
const IN_CONTEXT: readonly (readonly [RegExp, string])[] = [
  // Bullets, boxes to tick, and marks that typesetting left behind.
  [/(?<!\(|\ba )•|[○▶☐≢\\]/g, ' '],
  [/\* \* \*/g, '…'],
  [/`/g, '‘'],
  [/(\d)[º∘]/g, '$1°'],
  [/(\d)''/g, '$1″'],
  [/(\d)'(?!s\b)/g, '$1′'],
  [/\+ ?\/ ?[-−–]/g, '±'],
  // A hyphen before a number is a sign only in a temperature, or as the twin of a plus.
  [/(^|[ (])[-–](?=[\dX.]+(?: to [-+]?[\d.]+)? ?(?:°|degrees|[CF]\b))/g, '$1−'],
  [/(\+[\d,.]+ (?:and|or|to) )[-–](?=\d)/g, '$1−'],
  [/(^|[ (])[-–](?=\d)/g, '$1 dash '],
  [/(?:° ?|(?<=−\d+))C\b/g, '° Celsius'],
  [/° ?F\b/g, '° Fahrenheit'],
  [/(° ?[\d.]{1,8}) ?[′ ] ?([\d.]{1,8}) ?[″"]/g, '$1 minutes $2 seconds '],
  [/(° ?[\d.]{1,8}) ?′/g, '$1 minutes '],
  [/(\d)′/g, '$1 feet '],
  [/(\d)″/g, '$1 inches '],
  [/(?:\b(?:inches|in\.?)|(?<=\d)["”]) *Hg\b/g, ' inches of mercury'],
  [/\$([\d,.]{0,20}\d(?: [mb]illion)?)/g, '$1 dollars'],
  [/(\d)(?: x (?=\d)|\*(?=\())/g, '$1×'],
  [/(?<![\w.−-])10−(?=\d\d?(?![\d−-]))/g, '10 to the power of −'],
  // The FAA also types the minus sign for a hyphen.
  [/([A-Za-z]{2})−(?=[A-Za-z]|\d+(?![\d.]| kt))/g, '$1-'],
  [/(\d)−(?=\d+\b(?!\.\d))/g, '$1 dash '],
  [/_{2,}/g, ' blank '],
];

export const speakSymbols = (text: string): string =>
  IN_CONTEXT.reduce(
    (spoken, [pattern, words]) => spoken.replace(pattern, words),
    text.trim().replace(MORSE, spokenMorse),
  ).replace(SYMBOL, (symbol) => ` ${WORDS[symbol]} `);
