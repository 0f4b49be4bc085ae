import { readBlocks } from '@avregs/edition/markup';

import { installStore, openDevice } from '../../apps/backend/src/device';

const PHRASES_A_PARAGRAPH = 2;
const SHORT_KEY = 20;
const LABELS = /^(?:(?:\(\w{1,4}\)|\[\w\]|\w{1,2}\.(?!\d)) ?)*/;

// The judge has its own, simpler idea of words and sentences, so that it shares no fault with the app.
const wordsIn = (text) =>
  (text.toLowerCase().match(/[a-z0-9]+/g) ?? []).join('').replaceAll('paragraph', 'para');

function readParagraphs(html) {
  return readBlocks(html)
    .filter(({ tag, text }) => tag !== 'table' && tag !== 'figure' && wordsIn(text))
    .map(({ text, start }) => {
      const [label] = LABELS.exec(text) ?? [''];
      let next = start + label.length;
      const sentences = text
        .slice(label.length)
        .split(/(?<=[a-z\d)]{2}[.?!]["”)]? )(?=["“(]?[A-Z])|(?<=\n)/)
        .map((part) => ({
          start: next,
          end: (next += part.length),
          text: part,
          key: wordsIn(part.replace(LABELS, '')),
        }));
      return { start, end: next, key: wordsIn(text.slice(label.length)), sentences };
    });
}

/** Each paragraph whole, and seeded phrases of two to four words within its sentences. */
function marksOn(paragraphs, random) {
  return paragraphs.flatMap((paragraph) => {
    const phrases = Array.from({ length: PHRASES_A_PARAGRAPH }, () => {
      const { text, start, key } = paragraph.sentences[random(paragraph.sentences.length)];
      const words = [...text.matchAll(/\w(?:\S*\w)?/g)];
      const chosen = words.slice(random(words.length)).slice(0, 2 + random(3));
      if (chosen.length < 2) return [];
      const end = start + chosen.at(-1).index + chosen.at(-1)[0].length;
      return { kind: 'phrases', start: start + chosen[0].index, end, key };
    });
    return [{ ...paragraph, kind: 'paragraphs' }, ...phrases.flat()];
  });
}

async function readSections(db) {
  const rows = await db.all('SELECT id, html, plain FROM section JOIN body ON hash = body_hash');
  return new Map<string, { html: string; plain: string }>(rows.map((row) => [row.id, row]));
}

const described = new WeakMap();
function describe(section) {
  if (section && !described.has(section)) {
    const { html, plain } = section;
    described.set(section, { plain, words: wordsIn(plain), paragraphs: readParagraphs(html) });
  }
  return described.get(section);
}

/** Whether the new edition has the paragraph or sentence too. One of many "NOTE-"s proves nothing. */
function isUnchanged(mark, old, now) {
  const [before, after] = [old, now].map(
    ({ paragraphs }) =>
      paragraphs
        .flatMap((each) => (mark.kind === 'phrases' ? each.sentences : each))
        .filter(({ key }) => key === mark.key).length,
  );
  return after >= before && (before === 1 || mark.key.length > SHORT_KEY);
}

/** The old sentence stands around the highlight, and the new one holds nothing new. */
function isInOwnSentence(mark, { start_offset: start, end_offset: end }, old, now) {
  const reach = mark.key.length * 2;
  return (
    wordsIn(now.plain.slice(Math.max(0, start - reach), end + reach)).includes(mark.key) &&
    now.paragraphs
      .flatMap(({ sentences }) => sentences)
      .filter((sentence) => sentence.start < end && start < sentence.end)
      .every(
        ({ key }) => old.words.includes(key) && (key.includes(mark.key) || mark.key.includes(key)),
      )
  );
}

function judge(mark, row, old, now) {
  if (row.orphaned) return now && isUnchanged(mark, old, now) ? 'lost' : 'text changed';
  if (row.changed_in) return 'text around it changed';
  return row.isStyle || isInOwnSentence(mark, row, old, now) ? 'followed' : 'moved unannounced';
}

/**
 * Highlights every section that an update touches, applies it, and gives each highlight's outcome.
 * `lost` (its words are unchanged) and `moved unannounced` are faults.
 */
export async function sweepHighlights(fromStore, toStore) {
  const [db, updated] = [await openDevice(':memory:'), await openDevice(':memory:')];
  await installStore(db, fromStore);
  await installStore(updated, toStore);
  const [before, after] = [await readSections(db), await readSections(updated)];
  await updated.close();

  let seed = 1;
  const random = (limit) => (seed = (seed * 48271) % 2147483647) % limit;
  const marks = [...before]
    .filter(([id, { plain }]) => after.get(id)?.plain !== plain)
    .flatMap(([sectionId, section]) =>
      marksOn(describe(section).paragraphs, random).map((mark) => ({
        ...mark,
        sectionId,
        quote: section.plain.slice(mark.start, mark.end),
      })),
    );
  await db.run(
    `INSERT INTO highlight (id, section_id, start_offset, end_offset, quote, text_before, text_after,
       color, note, created_at)
     SELECT key, value ->> 0, value ->> 1, value ->> 2, value ->> 3, '', '', 'yellow', '', 1
     FROM json_each(?)`,
    [JSON.stringify(marks.map((mark) => [mark.sectionId, mark.start, mark.end, mark.quote]))],
  );
  await installStore(db, toStore);
  const rows = await db.all<{ id: string; section_id: string; quote: string }>(
    `SELECT *, section_id IN (SELECT current_id FROM change_record WHERE extent = 'style') AS isStyle
     FROM highlight`,
  );
  await db.close();

  return rows.map((row) => {
    const mark = marks[row.id];
    const { sectionId, kind, quote } = mark;
    const [old, now] = [before.get(sectionId), after.get(row.section_id)].map(describe);
    return { sectionId, kind, quote, newQuote: row.quote, outcome: judge(mark, row, old, now) };
  });
}
