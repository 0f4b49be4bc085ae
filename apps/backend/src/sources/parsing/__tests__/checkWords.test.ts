import { parseDocument } from 'htmlparser2';

import { checkWords } from '../checkWords';

const check = (html, text) => () =>
  checkWords('page.html', parseDocument(html).children, [
    { name: '§ 900.1', lead: '', blocks: [{ kind: 'paragraph', depth: 0, runs: [{ text }] }] },
  ]);

const SOURCE = '<p>(a)(1) Do <b>not</b> fly<br>at -5.</p>';

test('the same words pass, also where one is split', () => {
  expect(check(SOURCE, '(a) (1) Do not fly at -5.')).not.toThrow();
});

test.each([
  ['a lost word', '(a)(1) Do fly at -5.'],
  ['a lost sign', '(a)(1) Do not fly at 5.'],
  ['a lost ending', '(a)(1) Do not fly'],
  ['joined words', '(a)(1) Do not flyat -5.'],
  ['another order', '(a)(1) Do fly not at -5.'],
  ['repeated words', '(a)(1) Do not fly at -5. at -5.'],
])('%s fails the book', (_fault, text) => {
  expect(check(SOURCE, text)).toThrow('page.html: § 900.1 does not match its source');
});

test('a lost image fails the book', () => {
  expect(check('<p>See <img src="a.png"></p>', 'See')).toThrow('an image was lost');
});
