import { MAX_RESULTS, type Notice } from '@avregs/edition/search';

const quoted = (text: string) => `“${text}”`;
const listed = (items: string[]) => [...new Set(items)].join(', ');

export function countOf(results: number): string {
  if (results === 1) return '1 result';
  return results === MAX_RESULTS ? `Top ${results} results` : `${results} results`;
}

/** What was asked for and can't be shown. */
export const absences = (notices: Notice[]): string[] =>
  notices.flatMap((notice) => {
    if (notice.kind === 'notHeld') {
      return `${notice.typed} is not in this app, which doesn’t hold ${notice.kindOfDocument}.`;
    }
    return notice.kind === 'notFound'
      ? `${quoted(notice.typed)} was not found in these books.`
      : [];
  });

/** How the words that were searched differ from those typed. */
export function departures(notices: Notice[]): string[] {
  const each = <Kind extends Notice['kind']>(
    kind: Kind,
    say: (notice: Extract<Notice, { kind: Kind }>) => string,
  ) =>
    listed(
      notices.filter((one): one is Extract<Notice, { kind: Kind }> => one.kind === kind).map(say),
    );

  const repaired = each('repaired', ({ typed, word }) => `${quoted(word)} for ${quoted(typed)}`);
  const added = each('added', ({ word }) => quoted(word));
  const leftOut = each('leftOut', ({ word }) => quoted(word));
  const phrases = each('phraseNotFound', ({ phrase }) => quoted(phrase));
  const kept = each('shortened', ({ words }) => String(words));
  return [
    repaired && `Searched ${repaired}.`,
    added && `Also searched ${added}.`,
    leftOut && `Left out ${leftOut}, which no book has.`,
    phrases && `No exact match for ${phrases}, so its words were searched.`,
    kept && `Searched by its ${kept} most telling words.`,
  ].filter(Boolean);
}
