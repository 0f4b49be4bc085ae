import { foldPunctuation, wordingOf } from './normalise';

// What we supply where the FAA's pages lack it. It can differ between two builds of the same pages.

const LABEL = /<span class="label">.*?<\/span> /g;
const CAPTION = /<(caption|figcaption)>(.*?)<\/\1>/g;
const RESTORED = /<span class="restored">[^<]*<\/span>/g;
const EXHIBIT_NUMBER = /^(?:FIG|TBL) ?\d+(?: ?- ?\d+){0,2}/;

export const withoutLabels = (html: string) => html.replace(LABEL, '');

const numberIn = (caption: string) => EXHIBIT_NUMBER.exec(foldPunctuation(caption))?.[0] ?? '';

export const withoutExhibitNumbers = (html: string) =>
  html.replace(CAPTION, (_, tag: string, inner: string) => {
    const words = inner.replace(/<(?!span class="aside"|\/span|br)[^>]*>/g, '');
    return `<${tag}>${words.slice(numberIn(words).length)}</${tag}>`;
  });

/** `FIG 4-3-2` for a block with that in its caption. `isStated` unless we had to count it. */
export function exhibitNumberOf(blockHtml: string) {
  const [caption = ''] = blockHtml.match(CAPTION) ?? [];
  const name = numberIn(wordingOf(caption));
  return { name, isStated: name !== '' && !caption.includes('<span class="counted">') };
}

export function isRenumberedExhibit(before: string, after: string): boolean {
  const [old, now] = [exhibitNumberOf(before), exhibitNumberOf(after)];
  return old.isStated && now.isStated && old.name.replace(/ /g, '') !== now.name.replace(/ /g, '');
}

export const hasRestored = (html: string) => html.includes('<span class="restored">');

/** Also drops the rows that are left without words, since the page may have had pictures there. */
export const withoutRestored = (html: string) =>
  html
    .replace(RESTORED, '')
    .replace(/<tr>.*?<\/tr>/g, (row) => (/\w/.test(wordingOf(row)) ? row : ''));
