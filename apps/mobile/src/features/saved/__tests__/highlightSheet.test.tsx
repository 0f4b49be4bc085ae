import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { database } from '../../../db/database';
import { queryCache } from '../../../db/queryCache';
import { startApp } from '../../startup/startup';
import { HighlightSheet } from '../HighlightSheet';

const plainText = '(a) Kites. Hold the line.\n(b) Gliders. Hold the line.';

test("the phone's sheet saves the quote, its context, the colour and the note", async () => {
  await startApp();
  const [start, end] = [plainText.indexOf('line'), plainText.lastIndexOf(' the')];
  const onClose = jest.fn();
  render(
    <QueryClientProvider client={queryCache}>
      <BottomSheetModalProvider>
        <HighlightSheet subject={{ sectionId: 'a', plainText, start, end }} onClose={onClose} />
      </BottomSheetModalProvider>
    </QueryClientProvider>,
  );

  const note = await screen.findByLabelText('Note', {}, { timeout: 20_000 });
  fireEvent(note, 'focus', { nativeEvent: { target: 1 } });
  fireEvent.changeText(note, 'Both hands');
  fireEvent.press(screen.getByRole('radio', { name: 'Blue' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(onClose).toHaveBeenCalled());

  expect(await database.all('SELECT * FROM highlight')).toMatchObject([
    {
      start_offset: start,
      end_offset: end,
      quote: plainText.slice(start, end),
      text_before: '(a) Kites. Hold the ',
      text_after: ' the line.',
      color: 'blue',
      note: 'Both hands',
    },
  ]);
});
