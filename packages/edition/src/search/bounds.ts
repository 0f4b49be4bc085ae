import { spellings, type QueryWord } from './parseQuery';
import type { Form } from './words';

/** The ways to write each side of a limit, which stands at `#`. */
const SIDES = [
  [
    'over #',
    'above #',
    'more than #',
    'older than #',
    'over age #',
    '# or older',
    '# or more',
    '# and above',
  ],
  [
    'under #',
    'below #',
    'less than #',
    'younger than #',
    'under age #',
    '# or less',
    '# and below',
  ],
];

/** For the number in `over 40`, the forms that say so. `under 40` has the number and the wrong rule. */
export function boundForms(word: QueryWord, words: QueryWord[]): Form[] | undefined {
  if (!/^\d+$/.test(word.text)) return undefined;
  const typed = ` ${words.map((each) => (each === word ? '#' : each.text)).join(' ')} `;
  const side = SIDES.find((forms) => forms.some((form) => typed.includes(` ${form} `)));
  return (
    side && spellings(word.text).flatMap((number) => side.map((form) => form.replace('#', number)))
  );
}
