import { SENTENCE_WORDS } from './findHits';
import { foldInPlace, formFinder } from './formFinder';
import type { Plan } from './plan';
import type { Hit } from './snippet';
import { TUNING } from './tuning';
import { STOP_WORDS, tokenize, type Form } from './words';

/** Finders are made once for all the results. */
const seek = (form: Form, term = 0, weight = 1) => ({ form, term, weight, find: formFinder(form) });

function hitsOf(text: string, sought: ReturnType<typeof seek>[]): Hit[] {
  const hits: Hit[] = [];
  for (const { form, term, weight, find } of sought) {
    for (const { start, end } of find(text)) hits.push({ start, end, form, term, weight });
  }
  return hits;
}

/** Adds the forms found that `findHits` would not think of: equivalents and finished words. */
export function withForms(query: string) {
  const squashed = tokenize(query).join('');
  const isTyped = (form: Form) => squashed.includes(form.replaceAll(' ', ''));
  return (found: Hit[]) => {
    const others = [...new Set(found.map(({ form }) => form))].filter((form) => !isTyped(form));
    const added = others.map((form) => (form.includes(' ') ? `"${form}"` : form));
    return [query.trim(), ...added].join(' ');
  };
}

/** Finds what to show in bold in a text of the section with that heading. */
export function hitMarker(plan: Plan) {
  const terms = plan.terms.filter((term) => term.inText);
  const exact = terms.flatMap((term, i) => term.exact.map((form) => seek(form, i, term.weight)));
  const loose = terms.flatMap((term, i) =>
    term.loose.map((form) => seek(form, i, term.weight * TUNING.looseMatch)),
  );
  const sentence = plan.sentence
    .filter((form) => form.split(' ').length >= SENTENCE_WORDS)
    .map((form) => seek(form));

  return (shown: string, heading: string) => {
    const text = foldInPlace(shown);
    const asTyped = hitsOf(text, sentence);
    if (asTyped.length > 0) return asTyped;
    const hits = hitsOf(text, exact);
    const missing = loose.filter(({ term }) => !hits.some((hit) => hit.term === term));
    hits.push(...hitsOf(text, missing));
    if (hits.length > 0) return hits;
    // Slang found the section through an index term, so its subject stands in for the query.
    const words = tokenize(heading);
    const named = hitsOf(text, [seek(words.join(' '))]);
    if (named.length > 0) return named;
    const subject = words.filter((word) => word.length > 2 && !STOP_WORDS.has(word));
    return hitsOf(
      text,
      subject.map((word, term) => seek(word, term)),
    );
  };
}
