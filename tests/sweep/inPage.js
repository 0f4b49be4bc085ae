/* global window, document, history, PopStateEvent, requestAnimationFrame */
// Injected into the page by sweep.ts.

const frame = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

// Raised digits, no-break spaces and our carets aside, the screen must hold the stored characters.
const squeezed = (text) =>
  text
    .normalize('NFKC')
    .replace(/−|–/g, '-')
    .replace(/[\s\u200b^(),˒]/g, '');

/** Opens a section as a link would, scrolls to its end, and says what was wrong on the way. */
window.sweepSection = async ({ id, heading, plainText }) => {
  history.replaceState(null, '', `/section/${encodeURIComponent(id)}`);
  const before = document.querySelector('[data-testid=section-text]');
  window.dispatchEvent(new PopStateEvent('popstate'));

  let list;
  const deadline = Date.now() + 10_000;
  do {
    await frame();
    list = document.querySelector('[data-testid=section-text]');
    if (Date.now() > deadline) return `did not open: ${document.body.innerText.slice(0, 200)}`;
  } while (!list || list === before || !list.textContent.includes(heading));

  // Reserved numbers and a few bare headings have no text in the source either, and must say so.
  if (plainText === '' && !/holds no rule|nothing under this heading/.test(list.textContent)) {
    return 'is blank';
  }

  let unseen = plainText
    .split(/[\n\t]/)
    .map(squeezed)
    .filter(Boolean);
  let isAtEnd = false;
  for (let still = 0; still < 10 && (unseen.length > 0 || !isAtEnd);) {
    const shown = list.textContent;
    const markup = /<\/?(p|b|i|a|td|tr|sub|sup|span|mark)[ >]|&(amp|lt|gt|quot);/.exec(shown);
    if (markup) return `shows raw markup: ${shown.substr(markup.index, 60)}`;
    const seen = squeezed(shown);
    unseen = unseen.filter((line) => !seen.includes(line));
    isAtEnd ||= shown.includes('Verify against the official texts');
    if (unseen.length === 0 && isAtEnd) break;

    const top = list.scrollTop;
    list.scrollTop += list.clientHeight * 0.8;
    still = list.scrollTop === top ? still + 1 : 0;
    await frame();
    await frame();
  }
  if (unseen.length > 0) return `never shows ${unseen.length} passages: ${unseen[0].slice(0, 80)}`;
  return isAtEnd ? undefined : 'has no disclaimer at its foot';
};
