import { NOTE_REACH } from '../format';
import type { FittedPhrases, Gauges } from './gauges';
import { SENTENCE_BIT } from './masks';
import type { Match } from './matches';

/** What of the query is in a passage's text, and in the phrases that stand for it. */
interface Evidence {
  index: number;
  reach: number;
  text: number;
  asked: number;
  fit: number;
  support: number;
}

function evidenceOf(matches: Match[], { fits }: FittedPhrases): Evidence[] {
  const found = new Map<number, Evidence>();
  const add = (index: number, reach: number, text: number) => {
    const evidence = { index, reach, text, asked: 0, fit: 0, support: 0 };
    found.set(index, evidence);
    return evidence;
  };
  for (const { passage, code, mask } of matches) if (code !== NOTE_REACH) add(passage, code, mask);
  for (const { passage, mask, fit } of fits) {
    if (passage < 0) continue;
    const evidence = found.get(passage) ?? add(passage, 0, 0);
    evidence.asked |= mask;
    evidence.fit = Math.max(evidence.fit, fit);
    evidence.support += fit * Math.sqrt(fit);
  }
  return [...found.values()].sort((a, b) => a.index - b.index);
}

/** The signals of each passage of a section that has anything of the query, each about 0 to 1. */
export function passageSignals(matches: Match[], phrases: FittedPhrases, gauges: Gauges) {
  const { cover, quoted } = gauges;
  const section = { last: Infinity, text: phrases.titles, asked: 0, fit: 0 };
  const leadIns = [section];
  let leadIn = section;
  const passages = [];
  for (const { index, reach, text, asked, fit, support } of evidenceOf(matches, phrases)) {
    while (leadIn.last < index) leadIn = leadIns.pop() ?? section;
    const signals = {
      ownText: cover(text),
      withLeadIns: cover(text | leadIn.text),
      withTerms: cover(text | leadIn.text | asked | leadIn.asked),
      own: cover(text | asked),
      termFit: fit,
      termSupport: Math.sqrt(support),
      leadInFit: Math.sqrt(leadIn.fit),
      wordForWord: text & SENTENCE_BIT ? gauges.sentence : 0,
      // The general rule comes first and stands high; its exceptions come later and deeper.
      late: Math.log(1 + index) / 4,
      deep: Math.min(leadIns.length, 3) / 3,
    };
    if (!quoted || text & quoted) passages.push({ index, signals });
    if (reach === 0) continue;
    leadIns.push(leadIn);
    leadIn = {
      last: index + reach,
      text: text | leadIn.text,
      asked: asked | leadIn.asked,
      fit: Math.max(fit, leadIn.fit),
    };
  }
  return passages;
}

export type PassageSignals = ReturnType<typeof passageSignals>[number]['signals'];
