import { SENTENCE_WORDS } from './findHits';
import { foldInPlace, formFinder } from './formFinder';
import type { Plan } from './plan';
import type { Hit } from './snippet';
import { TUNING } from './tuning';
import { STOP_WORDS, tokenize, type Form } from './words';

type Sought = Omit<Hit, 'start' | 'end'>;

/** Finders are made once for all the results. */
function hitFinder() {
  const finders = new Map<Form, ReturnType<typeof formFinder>>();
  return (text: string, sought: Sought[]) =>
    sought.flatMap(({ form, term, weight }) => {
      const find = finders.get(form) ?? formFinder(form);
      finders.set(form, find);
      return find(text).map(({ start, end }): Hit => ({ start, end, form, term, weight }));
    });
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
  const find = hitFinder();
  const terms = plan.terms.filter((term) => term.inText);
  const exact = terms.flatMap(({ exact: forms, weight }, term) =>
    forms.map((form) => ({ form, term, weight })),
  );
  const loose = terms.flatMap(({ loose: forms, weight }, term) =>
    forms.map((form) => ({ form, term, weight: weight * TUNING.looseMatch })),
  );
  const sentence = plan.sentence
    .filter((form) => form.split(' ').length >= SENTENCE_WORDS)
    .map((form) => ({ form, term: 0, weight: 1 }));

  return (shown: string, heading: string) => {
    const text = foldInPlace(shown);
    const asTyped = find(text, sentence);
    if (asTyped.length > 0) return asTyped;
    const hits = find(text, exact);
    const missing = loose.filter(({ term }) => !hits.some((hit) => hit.term === term));
    hits.push(...find(text, missing));
    if (hits.length > 0) return hits;
    // Slang found the section through an index term, so its subject stands in for the query.
    const named = find(text, [{ form: tokenize(heading).join(' '), term: 0, weight: 1 }]);
    if (named.length > 0) return named;
    const subject = tokenize(heading).filter((word) => word.length > 2 && !STOP_WORDS.has(word));
    return find(
      text,
      subject.map((form, term) => ({ form, term, weight: 1 })),
    );
  };
}
