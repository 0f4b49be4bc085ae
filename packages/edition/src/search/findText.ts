import { plainLetters } from './plainLetters';
import type { TextRange } from './ranges';

const LOOKALIKES = ['\\-\u2010\u2011\u2012\u2013\u2014\u2015\u2212', "'‘’′`", '"“”„″'];

function patternFor(character: string): string {
  if (character === ' ') return '\\s+';
  const escaped = character.replace(/[\\^$.*+?()[\]{}|/]/, '\\$&');
  const family = LOOKALIKES.find((members) => character !== '\\' && members.includes(character));
  return family ? `[${family}]` : escaped;
}

/** Every place where `typed` stands in the text, whatever its case, dashes, quotes and spaces. */
export function findText(plainText: string, typed: string): TextRange[] {
  const wanted = plainLetters(typed).trim();
  if (wanted === '') return [];
  const pattern = new RegExp([...wanted].map(patternFor).join(''), 'gi');
  return [...plainText.matchAll(pattern)].map(({ 0: found, index }) => ({
    start: index,
    end: index + found.length,
  }));
}
