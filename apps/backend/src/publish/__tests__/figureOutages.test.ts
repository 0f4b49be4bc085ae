import {
  manual,
  publishDrafts,
  scratchFolders,
  topic,
  tryDrafts,
} from '../../../../../tests/support/drafts';
import { OutageError, RefusalError } from '../../sources/transport/webSource';
import { queryEdition } from '../readEdition';

const newFolder = scratchFolders();

const URLS = Array.from({ length: 9 }, (_, n) => `https://www.faa.gov/kite${n}.svg`);
const svg = (radius) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="20" height="20"><circle r="${radius}"/></svg>`,
  );
const files = Object.fromEntries(URLS.map((url, n) => [url, svg(n + 1)]));
const failing = (Fault) => ({ id: 'test', read: (url) => Promise.reject(new Fault(url, 'no')) });

function book(date, text, alt = 'Kite') {
  const figures = URLS.map((url) => ({
    kind: 'figure',
    depth: 0,
    caption: [],
    picture: { url, alt },
  }));
  return [manual(date, [topic('90-1-1', 'Kites', text, ...figures)])];
}
const figuresOf = (store, entry) => [...queryEdition(store, entry, 'SELECT * FROM figure')];

test.each([OutageError, RefusalError])(
  'new text is published with the store’s figures on %p',
  async (Fault) => {
    const store = newFolder();
    const [first] = await publishDrafts(store, book('2024-01-01', 'Old.'), { files });
    const [second] = await publishDrafts(store, book('2024-02-01', 'New.'), {
      source: failing(Fault),
    });

    expect(second.effectiveDate).toBe('2024-02-01');
    expect(figuresOf(store, second)).toHaveLength(URLS.length);
    expect(figuresOf(store, second)).toEqual(figuresOf(store, first));
    expect(await tryDrafts(store, book('2024-02-01', 'New.'), { files })).toMatchObject([
      { status: 'unchanged' },
    ]);
  },
);

test('a file name that now has another title is not given its old picture', async () => {
  const store = newFolder();
  await publishDrafts(store, book('2024-01-01', 'Old.'), { files });
  const outcomes = await tryDrafts(store, book('2024-02-01', 'New.', 'Balloon'), {
    source: failing(OutageError),
  });
  expect(outcomes).toMatchObject([{ status: 'failed' }]);
});

test('a missing figure is sought at each check, and the book is read again once it is there', async () => {
  const store = newFolder();
  const lacking = { ...files, [URLS[0]]: undefined };
  await publishDrafts(store, book('2024-01-01', 'Text.'), { files: lacking });

  const onProgress = jest.fn();
  await publishDrafts(store, book('2024-01-01', 'Text.'), {
    files: lacking,
    ifNew: true,
    onProgress,
  });
  expect(onProgress).not.toHaveBeenCalled();

  const [entry] = await publishDrafts(store, book('2024-01-01', 'Text.'), { files, ifNew: true });
  expect([entry.revision, figuresOf(store, entry).length]).toEqual([2, URLS.length]);
});
