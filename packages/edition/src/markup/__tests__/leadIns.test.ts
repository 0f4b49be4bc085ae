import { leadInsOf, readBlocks } from '..';

const item = (depth, label, text, attributes = '') =>
  `<p data-depth="${depth}"${attributes}><span class="label">${label}</span> ${text}</p>`;

function leadIns(...lines) {
  const blocks = readBlocks(lines.join('\n'));
  const chains = leadInsOf(blocks).map((chain) => chain.map((block) => block.text));
  return Object.fromEntries(blocks.map((block, index) => [block.text, chains[index]]));
}

test('an item has its subheading, the opening sentence and the paragraphs above it', () => {
  expect(
    leadIns(
      '<h3>Kites</h3>',
      '<p>No person may fly a kite—</p>',
      item(0, '(a)', 'Indoors; or'),
      item(0, '(b)', 'At night, unless—'),
      item(1, '(1)', 'It glows.'),
      '<p data-closes-list="">A kite has a string.</p>',
      '<h3>Gliders</h3>',
      item(0, '(a)', 'Glide.'),
      '<p data-apparatus="source">[Docket 1]</p>',
    ),
  ).toMatchObject({
    '(1) It glows.': ['Kites', 'No person may fly a kite—', '(b) At night, unless—'],
    'A kite has a string.': ['Kites'],
    '(a) Glide.': ['Gliders'],
    '[Docket 1]': [],
  });
});

test('a box belongs to its paragraph, and its own list ends with it', () => {
  expect(
    leadIns(
      item(0, 'a.', 'Kites.'),
      '<p data-box="note" data-opens-box="">NOTE-</p>',
      item(0, '1.', 'Mind the trees.', ' data-box="note"'),
      item(1, '1.', 'Box kites.'),
    ),
  ).toMatchObject({ '1. Mind the trees.': ['a. Kites.', 'NOTE-'], '1. Box kites.': ['a. Kites.'] });
});

test('each list has its own opening sentence, with or without labels', () => {
  expect(
    leadIns(
      '<p>Open fields:</p>',
      '<p>North Meadow</p>',
      '<p>Closed fields:</p>',
      '<p>South Meadow.</p>',
      '<p>Fields are mown.</p>',
      '<p>By day:</p>',
      item(0, '(a)', 'A flag.'),
      '<p>By night:</p>',
      item(0, '(a)', 'A lamp.'),
      item(0, '(b)', 'A bell.'),
    ),
  ).toMatchObject({
    'North Meadow': ['Open fields:'],
    'South Meadow.': ['Closed fields:'],
    'Fields are mown.': [],
    '(b) A bell.': ['By night:'],
  });
});

test('a numbered heading outlasts the plain ones under it, and any sentence can open a list', () => {
  expect(
    leadIns(
      '<h3 data-path="(1)">1. Kites</h3>',
      '<h3>Rules</h3>',
      '<h3>Advice</h3>',
      '<p data-depth="1">This is not for paper kites.</p>',
      item(1, 'a.', 'Run.'),
      '<p data-depth="1">Walking will do.</p>',
      item(1, 'b.', 'Let go.'),
      item(0, '2.', 'Gliders.', ' data-path="(2)"'),
    ),
  ).toMatchObject({
    'b. Let go.': ['1. Kites', 'Advice', 'This is not for paper kites.'],
    '2. Gliders.': [],
  });
});
