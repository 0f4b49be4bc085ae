import { foldDashes, sectionIds, type CfrTitle } from '@avregs/edition/format';

/** A `HEAD` cut in two; `lead + heading` is all of it. */
export interface SplitHead {
  id: string;
  citation: string;
  lead: string;
  heading: string;
}

const SECTION_LEAD = /^(?:§§?|Sections?|Secs?\.)? ?(\d[\w.()]*(?: ?[-–—] ?\d[\w.()]*)*)(?: |$)/;

/** `91.27-91.99` is a range; `1250.103-1` is one section. */
const isRange = (number: string) => /^(\w+)\..*-\1\./.test(number);

export function nameSection(n: string, head: string, part: string, cfrTitle: CfrTitle): SplitHead {
  const [lead = '', written = ''] = SECTION_LEAD.exec(head) ?? [];
  const number = foldDashes(n || written).replace(/[§\s]/g, '');
  const heading = head.slice(lead.length);
  // Part 241 numbers its sections 03, 1-1 or 19-8.4, without the part.
  if (!number.startsWith(`${part}.`) && !/^\d+[a-z]?\./.test(number)) {
    const citation = `Part ${part}, Section ${number}`;
    return { id: sectionIds.inPart(part, `Sec${number}`, cfrTitle), citation, lead, heading };
  }
  const sign = isRange(number) || lead.startsWith('§§') ? '§§' : '§';
  return { id: sectionIds.rule(number, cfrTitle), citation: `${sign} ${number}`, lead, heading };
}

/** The designation ends at a dash, unless that joins a range as in `Appendixes B—C`. */
const APPENDIX_LEAD =
  /^(.{1,120}?)(?: ?(?:—|--)(?![A-Z](?: \[| to |$)) ?| [-–] (?=\w\w)| (?=\[)|$)/;

export function nameAppendix(n: string, head: string, part: string, cfrTitle: CfrTitle): SplitHead {
  const [lead = '', designation = n] = APPENDIX_LEAD.exec(head) ?? [];
  const name = foldDashes(designation)
    .replace(/ (?:to|of) Part \S+$/i, '')
    .replace(/^(?:Special Federal Aviation Regulation|SFAR)(?: No\.?)?/i, 'SFAR')
    .replace(/ ?- ?/g, '-');
  const compact = name
    .replace(/^Append(?:ix(?:es)?|ices)/i, 'App')
    .replace(/ (?:to|of) /g, '-')
    .replace(/[^\w.-]/g, '');
  return {
    id: sectionIds.inPart(part, compact || 'App', cfrTitle),
    citation: `Part ${part}, ${name || 'Appendix'}`,
    lead,
    heading: head.slice(lead.length),
  };
}

const GROUP_LEAD = /^((?:sub)?(?:title|chapter|part)s?) ([^\s—]+)(?: ?— ?| [-–] | |$)/i;

/** `PART 91—GENERAL RULES` has the label `Part 91` and the number `91`. */
export function splitGroupHead(head: string) {
  const [lead = '', word = '', written = ''] = GROUP_LEAD.exec(head) ?? [];
  const number = foldDashes(written);
  const label = lead && `${word.charAt(0).toUpperCase()}${word.slice(1).toLowerCase()} ${number}`;
  return { lead, label, number, title: head.slice(lead.length) };
}
