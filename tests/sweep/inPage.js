/* global window, document, history, PopStateEvent, requestAnimationFrame, NodeFilter */
// Injected into the page by the sweeps.

const frame = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

// Raised digits, no-break spaces and our carets aside, the screen must hold the stored characters.
const squeezed = (text) =>
  text
    .normalize('NFKC')
    .replace(/−|–/g, '-')
    .replace(/[\s\u200b^(),˒]/g, '');

const readerList = () => document.querySelector('[data-testid=section-text]');

/** Opens a section as a link would, within the running app. */
async function openReader(id, params, isReady) {
  const before = readerList();
  const address = `/section/${encodeURIComponent(id)}?${new URLSearchParams(params)}`;
  history.replaceState(null, '', address.replaceAll('+', '%20'));
  window.dispatchEvent(new PopStateEvent('popstate'));
  for (const deadline = Date.now() + 10_000; Date.now() < deadline;) {
    await frame();
    const list = readerList();
    if (list && list !== before && isReady(list)) return list;
  }
}

const notOpened = () => `did not open: ${document.body.innerText.slice(0, 200)}`;

/** Opens a section, scrolls to its end, and says what was wrong on the way. */
window.sweepSection = async ({ id, heading, plainText }) => {
  const list = await openReader(id, {}, ({ textContent }) => textContent.includes(heading));
  if (!list) return notOpened();

  // Reserved numbers and a few bare headings have no text in the source either, and must say so.
  if (plainText === '' && !/holds no rule|nothing under this heading/.test(list.textContent)) {
    return 'is blank';
  }

  // Two time zones on one line of a table get a row each, and a card shows what "Do." stands for.
  let unseen = plainText
    .split(/[\n\t]|(?<=Standard Time) /)
    .filter((line) => !/^\.*do\.?$/i.test(line))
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

const PIECE = '[data-testid^="piece:"]';
/** Longer than any of the reader's timers. */
const AT_REST_FRAMES = 10;

const shownList = () =>
  readerList()?.querySelector(PIECE)?.checkVisibility({ opacityProperty: true }) && readerList();

async function listAtRest() {
  const deadline = Date.now() + 20_000;
  for (let last, frames = 0; frames < AT_REST_FRAMES;) {
    await frame();
    if (Date.now() > deadline) throw new Error('never comes to rest');
    const list = shownList();
    const now = list && `${list.scrollTop}/${list.scrollHeight}/${list.clientHeight}`;
    [last, frames] = [now, now && now === last ? frames + 1 : 0];
  }
  return readerList();
}

/** The rows on screen must fill it, in order, each starting where the one before ends. */
function layoutFault(list) {
  const screen = list.getBoundingClientRect();
  const rows = [...list.querySelector(PIECE).parentElement.parentElement.children]
    .map((row) => ({ row, box: row.getBoundingClientRect() }))
    .filter(({ box }) => box.bottom > screen.top && box.top < screen.bottom)
    .sort((a, b) => a.box.top - b.box.top);
  let edge = Math.min(screen.top, rows[0]?.box.top);
  let offset = -1;
  for (const { row, box } of rows) {
    const step = Math.round(box.top - edge);
    if (Math.abs(step) > 2) return `has ${step > 0 ? 'a gap' : 'an overlap'} of ${step} pt`;
    const start = Number(row.querySelector(PIECE)?.dataset.testid.split(':')[1] ?? offset);
    if (start < offset) return 'has its rows out of order';
    [edge, offset] = [box.bottom, start];
  }
  const isFilled = edge > screen.bottom - 2 || /Verify against/.test(rows.at(-1)?.row.textContent);
  return isFilled ? undefined : 'is blank at the bottom';
}

/** Whether the middle of a character shows, at its top and bottom, with nothing lying over it. */
function isSeen({ node, index }) {
  const range = document.createRange();
  range.setStart(node, index);
  range.setEnd(node, index + 1);
  const { x, y, width, height } = [...range.getClientRects()].at(-1);
  // The lead-in bar's touch area reaches below what it paints.
  const paints = (element) => !element.querySelector(':scope > [data-testid=lead-in]');
  return [0.2, 0.8].every((share) => {
    const front = document.elementsFromPoint(x + width / 2, y + height * share).find(paints);
    return node.parentElement.closest('[dir=auto]').contains(front);
  });
}

function charactersIn(element) {
  const characters = [];
  const nodes = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  for (let node; (node = nodes.nextNode());) {
    node.data.split('').forEach((drawn, index) => {
      for (const character of squeezed(drawn).split(''))
        characters.push({ character, node, index });
    });
  }
  return characters;
}

/** Whether the first `count` characters of `words` can be seen somewhere in `element`. */
function showsWords(element, words, count) {
  const characters = charactersIn(element);
  const text = characters.map(({ character }) => character).join('');
  const sought = squeezed(words);
  for (let at = text.indexOf(sought); at >= 0; at = text.indexOf(sought, at + 1)) {
    if (characters.slice(at, at + Math.min(count, sought.length)).every(isSeen)) return true;
  }
  return false;
}

const PINNED = '[data-testid=pinned-headings]';

/** Scrolls a table's value as high as it can be seen, and names a label that is then out of sight. */
async function labelFault(list, value, labels) {
  const lowestBar = () =>
    Math.max(
      list.getBoundingClientRect().top,
      ...[...document.querySelectorAll(`${PINNED}, [data-testid=lead-in]`)].map(
        (bar) => bar.getBoundingClientRect().bottom,
      ),
    );
  // A move may bring the pinned headings in, or further in.
  for (let move = 0; move < 8; move += 1) {
    const before = list.scrollTop;
    list.scrollTop += value.getBoundingClientRect().top - lowestBar() - 2;
    if (Math.abs(list.scrollTop - before) <= 1) break;
    await listAtRest();
  }
  const card = value.closest('[data-testid=table-card]');
  const holders = [document.querySelector(PINNED), card ?? list].filter(Boolean);
  const lost = labels.find((label) => !holders.some((holder) => showsWords(holder, label, 4)));
  return lost && `shows its value without "${lost}"`;
}

async function screenFault(list, { words, within = PIECE, labels }) {
  const showing = [...list.querySelectorAll(within)].find((element) =>
    showsWords(element, words ?? element.textContent, 4),
  );
  if (!showing) return layoutFault(list) ?? `does not show "${words ?? within}"`;
  return layoutFault(list) ?? (labels && labelFault(list, showing, labels));
}

/**
 * Says what is wrong with the reader's screen at rest, which should show `words` in one of `within`.
 * A busy machine may only seem to rest, so a fault must last.
 */
window.placeFault = async (expected) => {
  if (!(await screenFault(await listAtRest(), expected))) return undefined;
  await new Promise((resolve) => setTimeout(resolve, 1500));
  return screenFault(await listAtRest(), expected);
};

window.sweepPlace = async ({ id, params, ...expected }) =>
  (await openReader(id, params, (list) => list.querySelector(PIECE)))
    ? window.placeFault(expected)
    : notOpened();
