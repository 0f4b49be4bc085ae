import { isText, type RunStyle, type Run, type TextRun } from '../../markup/blocks';
import { hasMark, textOf } from './runs';

const FRACTION = /^(\d+)[/⁄](\d+)(.*)$/s;

/** The run's style on the line, with other text. */
function levelled(run: TextRun, text: string, ...added: RunStyle[]): TextRun {
  const kept = run.marks?.filter((mark) => mark !== 'sup' && mark !== 'sub') ?? [];
  return { ...run, text, marks: [...new Set([...kept, ...added])].sort() };
}

/**
 * Publishers draw a fraction as a superscript and a subscript. The slash is in either or between
 * them, and the subscript can take in what follows, such as a comma.
 */
export function joinFractions(runs: Run[]): Run[] {
  const joined: Run[] = [];
  for (const run of runs) {
    joined.push(run);
    if (!isText(run) || !hasMark(run, 'sub')) continue;
    const start = [-2, -3].find((at) => hasMark(joined.at(at), 'sup'));
    if (!start || (start === -3 && textOf(joined.slice(-2, -1)).length > 1)) continue;
    const [, above, below, rest] = FRACTION.exec(textOf(joined.slice(start))) ?? [];
    if (!above || !/^[/⁄]?\d/.test(run.text)) continue;
    joined.splice(start, Infinity, levelled(run, `${above}/${below}`, 'fraction'));
    if (rest) joined.push(levelled(run, rest));
  }
  return joined.map((run) =>
    isText(run) && hasMark(run, 'fraction') ? { ...run, text: run.text.replace('⁄', '/') } : run,
  );
}

/** The FAA draws a degree sign as a raised ring. */
export const withDegreeSigns = (runs: Run[]): Run[] =>
  runs.map((run) =>
    isText(run) && hasMark(run, 'sup') && /^[∘°]$/.test(run.text) ? levelled(run, '°') : run,
  );
