const SENTENCE_END = /[a-z\d)]{2}[.?!]["”)]?(?= ["“(]?[A-Z])/g;
const ABBREVIATION = /(?:\b(?:Amdt|Doc|Dr|Ft|Lat|Long|Mrs?|Mt|Nos?|Pub|Secs?|St|vs)|^\w\w)\.$/;

/** Where each sentence starts and ends. A label such as `12.` is none. */
export function sentencesOf(text: string): { start: number; end: number }[] {
  const sentences = [];
  let start = 0;
  for (const { 0: ending, index } of text.matchAll(SENTENCE_END)) {
    const end = index + ending.length;
    if (ABBREVIATION.test(text.slice(Math.max(start, end - 6), end))) continue;
    sentences.push({ start, end });
    start = end + 1;
  }
  return [...sentences, { start, end: text.length }];
}
