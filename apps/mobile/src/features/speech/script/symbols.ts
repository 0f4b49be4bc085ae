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

const SYMBOL = new RegExp(`[${Object.keys(WORDS).join('')}]`, 'g');

/** In order: symbols whose neighbours decide how they are said. */
const IN_CONTEXT: readonly (readonly [RegExp, string])[] = [
  [/[•●○◆▶☐]/g, ' '],
  [/(\d)[º∘]/g, '$1°'],
  [/° ?C\b/g, '° Celsius'],
  [/° ?F\b/g, '° Fahrenheit'],
  [/(° ?[\d.]{1,8}) ?[′'] ?([\d.]{1,8}) ?[″"]/g, '$1 minutes $2 seconds '],
  [/(° ?[\d.]{1,8}) ?[′']/g, '$1 minutes '],
  [/\$([\d,.]{0,20}\d(?: [mb]illion)?)/g, '$1 dollars'],
  // The FAA also types the minus sign for a hyphen.
  [/([A-Za-z]{2})−(?=\w)/g, '$1-'],
  [/(\d)−(?=\d)/g, '$1 dash '],
  [/(^|[ (])[-–](?=\d)/g, '$1−'],
  [/_{2,}/g, ' blank '],
];

export const speakSymbols = (text: string): string =>
  IN_CONTEXT.reduce((spoken, [pattern, words]) => spoken.replace(pattern, words), text).replace(
    SYMBOL,
    (symbol) => ` ${WORDS[symbol]} `,
  );
