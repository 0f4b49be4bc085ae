import { BOOK_TRAITS, NOTE_REACH, PHRASE_CODE, PHRASE_KINDS } from '../format';
import type { Candidate } from './candidates';
import { MAX_TERMS, type Plan } from './plan';
import { anyFormBit, exactBit, SENTENCE_BIT } from './probes';
import { weightOf } from './terms';
import { TUNING } from './weights';

const ALL = 2 ** MAX_TERMS - 1;
function adder(values: number[]) {
  return (mask: number) => {
    let sum = 0;
    for (let rest = mask; rest; rest &= rest - 1) sum += values[31 - Math.clz32(rest & -rest)] ?? 0;
    return sum;
  };
}
function count(counts: number[], mask: number) {
  for (let rest = mask & ALL; rest; rest &= rest - 1) {
    const i = 31 - Math.clz32(rest & -rest);
    counts[i]! += mask & exactBit(i) ? 1 : TUNING.looseCount;
  }
}

export function signalReader(plan: Plan) {
  const { terms, intent } = plan;
  const weights = terms.map(weightOf);
  const whole = weights.reduce((a, b) => a + b, 0);
  const shares = weights.map((w) => w / whole);
  const byBit = (values: number[]) => {
    const bits = new Array<number>(2 * MAX_TERMS).fill(0);
    values.forEach((v, i) => {
      bits[i] = v * TUNING.looseMatch;
      bits[i + MAX_TERMS] = v * (1 - TUNING.looseMatch);
    });
    return adder(bits);
  };
  const cover = byBit(shares);
  const mass = byBit(terms.map((t) => t.mass));
  const pairs = adder(plan.pairs.map(([a, b]) => Math.sqrt(weightOf(a) * weightOf(b)) / whole));
  const strength = Math.min(2, Math.max(0, ((plan.sentence[0] ?? '').split(' ').length - 2.5) / 4));
  const required = terms.reduce((mask, term, i) => mask | (term.required ? anyFormBit(i) : 0), 0);
  const short = 1 / Math.sqrt(terms.length);

  return (c: Candidate) => {
    const inPhrases = terms.map(() => 0),
      inText = terms.map(() => 0);
    type E = {
      index: number;
      text: number;
      runs: number;
      reach: number;
      asked: number;
      twice: number;
      askedRuns: number;
      fit: number;
      support: number;
      best: number;
      n: number;
      lead: number;
      leadAsked: number;
      leadFit: number;
      defines: number;
    };
    const found = new Map<number, E>();
    const at = (index: number) => {
      let e = found.get(index);
      if (!e)
        found.set(
          index,
          (e = {
            index,
            text: 0,
            runs: 0,
            reach: 0,
            asked: 0,
            twice: 0,
            askedRuns: 0,
            fit: 0,
            support: 0,
            best: 0,
            n: 0,
            lead: 0,
            leadAsked: 0,
            leadFit: 0,
            defines: 0,
          }),
        );
      return e;
    };
    let heading = 0,
      context = 0,
      audience = 0,
      headingFit = 0,
      headingTight = 0,
      bestFit = 0,
      support = 0,
      asked = 0,
      askedRuns = 0,
      typed = 0,
      defines = 0,
      text = 0,
      textRuns = 0,
      headingRuns = 0,
      bestCover = 0,
      bestTight = 0;
    for (const { passage, code, words, runs } of c.phrases) {
      const kind = (code >> PHRASE_CODE.kindShift) & 7;
      if (kind >= PHRASE_KINDS.audience) {
        context |= words;
        if (kind === PHRASE_KINDS.audience) audience |= words;
        continue;
      }
      const covered = cover(words);
      const filled = Math.min(1, mass(words) / (code & PHRASE_CODE.maxMass));
      const fit = covered ** TUNING.coverPower * filled ** TUNING.filledPower;
      const tight = (covered * filled) ** 3;
      count(inPhrases, words);
      asked |= words;
      askedRuns |= runs;
      bestFit = Math.max(bestFit, fit);
      bestCover = Math.max(bestCover, covered);
      bestTight = Math.max(bestTight, tight);
      support += fit * fit;
      if (runs & SENTENCE_BIT || terms.length === 1) typed = Math.max(typed, tight);
      if (kind === PHRASE_KINDS.heading) {
        heading |= words;
        headingRuns |= runs;
        headingFit = Math.max(headingFit, fit);
        headingTight = Math.max(headingTight, tight);
      }
      if (kind === PHRASE_KINDS.definedTerm) defines = Math.max(defines, tight);
      if (passage === 0) continue;
      const e = at(passage - 1);
      e.twice |= e.asked & words;
      e.asked |= words;
      e.askedRuns |= runs;
      e.n++;
      e.fit = Math.max(e.fit, fit);
      e.support += fit * fit;
      e.best = Math.max(e.best, covered);
      if (kind === PHRASE_KINDS.definedTerm) e.defines = tight;
    }
    for (const { passage, code: reach, words, runs } of c.passages) {
      count(inText, words);
      text |= words;
      textRuns |= runs;
      if (reach === NOTE_REACH) continue;
      const e = at(passage);
      e.text = words;
      e.runs = runs;
      e.reach = reach;
    }
    const local = byBit(
      shares.map((s, i) => s / (1 + (inText[i]! + inPhrases[i]! / 2) / TUNING.localHalf)),
    );
    const open: E[] = [];
    const passages = [...found.values()]
      .sort((a, b) => a.index - b.index)
      .map((e) => {
        while (open.length && open.at(-1)!.index + open.at(-1)!.reach < e.index) open.pop();
        const p = open.at(-1);
        if (p) {
          e.lead = p.lead | p.text;
          e.leadAsked = p.leadAsked | p.asked;
          e.leadFit = p.fit;
        }
        if (e.reach) open.push(e);
        return {
          index: e.index,
          isQuoted: !required || (e.text & required) > 0,
          signals: {
            pText: cover(e.text),
            pInContext: cover(e.text | e.lead | heading | context),
            pAsked: cover(e.asked),
            pTwice: cover(e.twice),
            pOwn: cover(e.asked | e.text),
            pAll: cover(e.asked | e.text | e.lead | e.leadAsked | heading | context),
            pLocal: local(e.asked | e.text),
            pFit: e.fit,
            pBest: e.best,
            pSupport: Math.sqrt(e.support),
            pPairs: pairs(e.runs),
            pAskedPairs: pairs(e.askedRuns),
            pCount: Math.log(1 + e.n) / 4,
            pLeads: Math.log(1 + e.reach) / 4,
            pLate: Math.log(1 + e.index) / 4,
            pLeadFit: e.leadFit,
            pSentence: e.runs & SENTENCE_BIT ? strength : 0,
            pDefines: e.defines,
          },
        };
      });
    const np = (c.phraseBytes / 2000 + TUNING.phraseFloor) ** TUNING.phraseSize,
      nt = (c.textBytes / 3000 + TUNING.textFloor) ** TUNING.textSize;
    const sat = (f: (i: number) => number) =>
      shares.reduce((sum, s, i) => {
        const v = f(i);
        return sum + (s * v) / (v + 1);
      }, 0);
    const steered = intent.divisionIds.includes(c.divisionId);
    const glossary = Number(BOOK_TRAITS[c.book].isAlphabetical);
    return {
      passages: passages.filter(({ isQuoted }) => isQuoted),
      signals: {
        about: sat((i) => inPhrases[i]! / np / TUNING.halfAbout),
        written: sat((i) => inText[i]! / nt / TUNING.halfWritten),
        both: sat(
          (i) =>
            (inPhrases[i]! / np +
              (TUNING.textCount * inText[i]!) / nt +
              (context & anyFormBit(i) ? TUNING.contextCount : 0)) /
            TUNING.halfBoth,
        ),
        anyCover: cover(asked | text | context),
        phraseFit: bestFit,
        phraseCover: bestCover,
        tight: bestTight,
        typed,
        support: Math.log(1 + support * 5) / 3,
        pairs: pairs(askedRuns),
        textPairs: pairs(textRuns),
        headingFit,
        headingTight,
        headingCover: cover(heading),
        sentence: (textRuns | headingRuns) & SENTENCE_BIT ? strength : 0,
        use: c.use / 3,
        useShort: (c.use / 3) * short,
        phraseSize: Math.log(c.phraseBytes) / 5,
        textSize: Math.log(100 + c.textBytes) / 5,
        niche: audience || steered ? 0 : c.niche,
        nicheShort: audience || steered ? 0 : c.niche * short,
        audience: Number(audience > 0),
        context: cover(context),
        glossary,
        aim: Number(c.book === 'AIM'),
        defined: intent.wantsDefinition ? Math.min(1, glossary * headingTight + 0.7 * defines) : 0,
        steered: Number(steered || c.book === intent.book),
        cited: Number(intent.sectionIds.includes(c.id)) * short,
      },
    };
  };
}
