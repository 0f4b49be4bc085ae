import { escapeHtml, toPlainText, unescapeHtml } from '@avregs/edition/markup';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import fc from 'fast-check';
import { Platform, StyleSheet, Text } from 'react-native';

import { drawnLines } from '../html/drawnLines';
import { HtmlProvider } from '../html/HtmlProvider';
import { paintHtml } from '../html/paint';
import { TextInteractionContext } from '../html/textInteraction';
import { lineOf } from '../place/landing';
import { MeasuredRow } from '../place/MeasuredRow';
import { measureOf } from '../text/measure';
import { Paragraph } from '../text/Paragraph';

const passageOf = (html) => ({ html, text: toPlainText(html), start: 100 });

const KITES = passageOf(
  'A <a href="/term/#(Kite)">kite</a> flies under <a href="/section/14CFR-900.1">this rule</a>.',
);

async function draw(interaction = {}) {
  const [row, drawnRows] = [{ start: 100 }, new Map()];
  render(
    <HtmlProvider>
      <TextInteractionContext value={{ marks: [], ...interaction }}>
        <MeasuredRow row={row} drawnRows={drawnRows}>
          <Paragraph passage={KITES} kind="body" measure={measureOf(358, 17)} />
        </MeasuredRow>
      </TextInteractionContext>
    </HtmlProvider>,
  );
  return { text: await screen.findByText(KITES.text), measureLines: drawnRows.get(row) };
}

it('finds the line of an offset, however the text is drawn and wherever it wraps', () => {
  const markup = fc
    .array(
      fc.oneof(
        fc.string({ unit: fc.constantFrom(...'ab ()&^'), minLength: 1 }).map(escapeHtml),
        fc.constantFrom('<br>', '<sup>(1)</sup>', '<sup>Q</sup>', 'taxiway/runway', '§ 9'),
      ),
    )
    .map((parts) => parts.join(''));
  const property = fc.property(markup, markup, fc.integer({ min: 1, max: 30 }), (a, b, width) => {
    const passage = passageOf(`${a}#${b}`);
    const shown = unescapeHtml(paintHtml(passage, [], false).replace(/<[^>]*>/g, ''));
    const wrapped = shown.match(new RegExp(`.{1,${width}}`, 'g'));
    const linesIn = () => wrapped.map((text, y) => ({ text, y, height: 1 }));
    const line = lineOf(drawnLines({ passage, linesIn }), 100 + passage.text.indexOf('#'));
    expect(wrapped[line.top]).toContain('#');
  });
  fc.assert(property, { seed: 3, numRuns: 300 });
});

it('measures a paragraph from the lines that the phone reports for its outermost text', async () => {
  const { text, measureLines } = await draw();
  Text.prototype.measureLayout.mockImplementation((_, answer) => answer(0, 10, 358, 52));
  expect(measureLines()).toEqual([]);
  const lines = [
    { text: 'A kite flies ', y: 0, height: 26 },
    { text: 'under this rule.', y: 26, height: 26 },
  ];
  fireEvent(text, 'textLayout', { nativeEvent: { lines } });
  expect(measureLines()).toMatchObject([
    { start: 100, end: 113, top: 10, bottom: 36 },
    { start: 113, end: 129, top: 36, bottom: 62 },
  ]);
});

it.each(['kite', 'this rule', 'flies'])('selects on a long press on "%s"', async (words) => {
  const [onOpen, onSelect] = [jest.fn(), jest.fn()];
  const marks = [{ start: 107, end: 112, paint: 'yellow', highlightId: 'h' }];
  await draw({ marks, onSelect, onLink: onOpen, onHighlight: onOpen });
  const span = screen.getByText(words);
  // Without a handler of its own, the innermost pressable text takes any touch for a tap.
  expect(span.props.onLongPress).toBeDefined();
  await userEvent.longPress(span);
  expect(onSelect).toHaveBeenCalledWith({ start: 100, end: 129 });
  expect(onOpen).not.toHaveBeenCalled();
  await userEvent.press(span);
  expect(onOpen).toHaveBeenCalledTimes(1);
});

it('marks a term with a style that this platform draws', async () => {
  await draw();
  const style = StyleSheet.flatten(screen.getByText('kite').props.style);
  expect(style.textDecorationLine).toBe('underline');
  expect(style).toHaveProperty(
    Platform.OS === 'android' ? 'backgroundColor' : 'textDecorationStyle',
  );
});
