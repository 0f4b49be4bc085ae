import { toPlainText } from '@avregs/edition/markup';

import { speakCitations, withSectionPoints } from './citations';
import { FRACTION_SLASH, speakFractions } from './fractions';
import { spokenSuperscript } from './superscripts';
import { speakSymbols } from './symbols';

/** Enough to see the word that a superscript is attached to. */
const LOOK_BACK = 16;

/** The manual sets some fractions by hand, with the slash raised or not. */
const RAISED_FRACTION = /<sup>(\d+)(?:<\/sup>\/|\/<\/sup>)<sub>(\d+)s?([.,]?)<\/sub>/g;

const RULE_LINK = /<a href="\/section\/\d+CFR.*?<\/a>/g;

const tidy = (text: string) =>
  text
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,;:)]|\.(?!\d))/g, '')
    .replaceAll('( ', '(')
    .trim();

export function textToWords(text: string): string {
  const plain = text.replace(/\s+/g, ' ').replace(/[‐‑]/g, '-');
  return tidy(speakSymbols(speakFractions(speakCitations(plain))));
}

/** Inline markup as it is said aloud. `footnotes` are the markers that the section explains. */
export function markupToWords(html: string, footnotes: Set<string>): string {
  const spelledOut = html
    .replace(RULE_LINK, withSectionPoints)
    .replace(/<\/?(?:a|b|i)(?: [^>]*)?>/g, '')
    .replace(/<span class="fraction">([^<]*)<\/span>/g, (_, fraction: string) =>
      ` ${fraction}`.replace('/', FRACTION_SLASH),
    )
    .replace(RAISED_FRACTION, ` $1${FRACTION_SLASH}$2$3`)
    .replace(/<sub>(.*?)<\/sub>/g, ' sub $1 ')
    .replace(/<sup>(.*?)<\/sup>/g, (_, raised: string, at: number, all: string) =>
      spokenSuperscript(raised, all.slice(Math.max(0, at - LOOK_BACK), at), footnotes),
    )
    .replace(/<img [^>]*>/g, ' (see the figure) ');
  return textToWords(toPlainText(spelledOut));
}
