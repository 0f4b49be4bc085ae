import { CFR_TITLES, sectionIds, tocIds, type CfrTitle } from '../format';
import { exhibitPath } from '../markup';
import type { Elements } from './grammar';
import { labelsOf, printedLabel } from './labels';

/** One thing that a citation may name. Only the books can say which of its readings exists. */
export interface Reading {
  sectionId?: string;
  labels?: string[];
  tocId?: string;
  /** The path of a figure or table, in one of the sections that `idPrefix` gives. */
  exhibit?: string;
  /** How the ids start that it would be if more were typed. `*` stands for any part. */
  idPrefix?: string;
}

/** Dictation may leave out the point, as in 91205. These parts are known by sight. */
const RUN_TOGETHER = /^(43|61|65|67|91|10[1357]|11[79]|12[15]|13[357]|14[15])([1-9]\d{0,3})$/;
const LAST_CHAPTER = 11;

const nameOf = (said: string) => printedLabel(said).toUpperCase();

const section = (sectionId: string, labels: string[]): Reading => ({
  sectionId,
  labels,
  idPrefix: labels.length > 0 ? undefined : sectionId,
});

/** `121.344a` is a section, and `91.205b` a paragraph. */
function rule(number: string, said: Elements, title: CfrTitle): Reading[] {
  const id = sectionIds.rule(number, title);
  const labels = labelsOf(said.labels);
  const lettered = { sectionId: id + labels[0], labels: labels.slice(1) };
  return [...(/^[a-z]/.test(said.labels ?? '') ? [lettered] : []), section(id, labels)];
}

function inRules(said: Elements, numbers: string[], title: CfrTitle): Reading[] {
  // Part 241 numbers its sections 1-1, 1-2 and so on.
  if (said.part && said.numbers?.includes('-') && numbers[0] !== said.part) {
    return [
      section(sectionIds.inPart(said.part, `Sec${said.numbers}`, title), labelsOf(said.labels)),
    ];
  }
  if (said.numbers) return rule(`${numbers[0]}.${numbers.slice(1).join('-')}`, said, title);
  // A section such as G135.2.1 names its own appendix and part.
  const [, letter, codedPart] = /^([a-z])(\d+)\./.exec(said.section ?? '') ?? [];
  const { appendix = letter, sfar, table, subpart } = said;
  // An SFAR's number is unique, so people leave out its part.
  const part = said.part ?? said.number ?? codedPart ?? (sfar && '*');
  if (!part) return said.title ? [{ tocId: tocIds.title(title) }] : [];
  const labels = [said.attachment, said.section, said.labels].flatMap((text) => labelsOf(text));
  const inPart = (name: string) => [section(sectionIds.inPart(part, name, title), labels)];
  if (sfar) return inPart(`SFAR${sfar}`);
  if (appendix !== undefined) {
    return inPart(`App${nameOf(appendix)}${subpart ? `-Subpart${nameOf(subpart)}` : ''}`);
  }
  if (table) return inPart(`Table${nameOf(table)}`);
  if (said.section) return rule(`${part}.${said.section}`, said, title);
  if (subpart) return [{ tocId: tocIds.subpart(part, nameOf(subpart), title) }];
  const whole = { tocId: tocIds.part(part, title), idPrefix: sectionIds.rule(`${part}.`, title) };
  const pointed = part.replace(RUN_TOGETHER, '$1.$2');
  return pointed === part ? [whole] : [whole, ...rule(pointed, said, title)];
}

function inManual(said: Elements, written: string[]): Reading[] {
  const labels = labelsOf(said.labels);
  if (said.appendix !== undefined)
    return [section(sectionIds.manual(`App${said.appendix}`), labels)];
  const digits = /^(10|\d)(\d)(\d\d?)$/.exec(said.number ?? '')?.slice(1);
  const named = [said.chapter ?? said.number, said.section].filter((one) => one !== undefined);
  if (named.length === 2 && /^\d/.test(labels[0] ?? '')) named.push(...labels.splice(0, 1));
  const numbers = said.numbers ? written : (digits ?? named);
  const [chapter, inChapter, paragraph] = numbers;
  if (!chapter || (said.exhibit && !inChapter)) return [];
  const idPrefix = sectionIds.manual(`${numbers.slice(0, 2).join('-')}-`);
  if (said.exhibit) {
    const exhibit = exhibitPath(said.exhibit.startsWith('f') ? 'FIG' : 'TBL', numbers.join('-'));
    return [{ exhibit, idPrefix: paragraph ? idPrefix : sectionIds.manual(`App${chapter}`) }];
  }
  if (paragraph) return [section(sectionIds.manual(numbers.join('-')), labels)];
  const tocId = inChapter
    ? tocIds.manualSection(chapter, inChapter)
    : tocIds.manualChapter(chapter);
  return [{ tocId, idPrefix }];
}

/** What the elements may name, the likeliest first. */
export function readingsOf(said: Elements): Reading[] {
  // A range is found by its first section.
  const numbers = said.numbers?.replace(/-\d+\.\d+$/, '').match(/\d+[ab]?/g) ?? [];
  const manual = inManual(said, numbers);
  const first = Number(numbers[0]);
  if (said.exhibit || (numbers.length === 3 && first < 100)) return manual;
  const titles = CFR_TITLES.filter((title) => !said.title || said.title === String(title));
  const rules = titles.flatMap((title) => inRules(said, numbers, title));
  if (said.part) return rules;
  if (said.manual) return first > LAST_CHAPTER ? [...rules, ...manual] : [...manual, ...rules];
  const isLikeManual = said.chapter || (first <= LAST_CHAPTER && !said.numbers?.includes('.'));
  return isLikeManual && !said.code ? [...manual, ...rules] : rules;
}
