import { CITED_LABEL, JOINED, speakCitedLabels } from './labels';

/** Stands for the full stop wherever a link shows that it is part of a section's number. */
const SECTION_POINT = '․';

const NUMBER = String.raw`\d{1,4}[a-z]?[.${SECTION_POINT}]\d{1,5}[a-z]?`;
const LABELS = String.raw`(?: ?${CITED_LABEL}){0,8}`;
const OPENING = String.raw`(?:§|\b(?:CFR|FARs?|sections?|secs?\.|parts?|pursuant to)) ?${NUMBER}|\b${NUMBER}(?=${CITED_LABEL}| \([a-z]{4})|^${NUMBER}(?= [a-z]+ )`;
const SECTION_LIST = new RegExp(
  String.raw`(?:${OPENING})${LABELS}(?:${JOINED}(?:${NUMBER}|${CITED_LABEL})${LABELS})*`,
  'gi',
);
/** An engine would read the manual's 5-1-1 as a date. */
const MANUAL_NUMBER = /(?<![\w-])(\d{1,2})[-−–](\d{1,2})[-−–](\d{1,2})(?![\d-])/g;

export const withSectionPoints = (citation: string) =>
  citation.replace(/(\d[a-z]?)\.(?=\d)/g, `$1${SECTION_POINT}`);

export function speakCitations(text: string): string {
  const withSections = text
    .replace(SECTION_LIST, (list) => withSectionPoints(list).replace(/[-–]/g, ' through '))
    .replaceAll(SECTION_POINT, ' point ')
    .replace(/§§/g, ' sections ')
    .replace(/§/g, ' section ');
  return speakCitedLabels(withSections)
    .replace(MANUAL_NUMBER, '$1 dash $2 dash $3')
    .replace(/\bFIG(?= \d)/g, 'Figure')
    .replace(/\bTBL(?= \d)/g, 'Table')
    .replace(/\[(\d{1,2})\]/g, ' (footnote $1) ');
}
