import { readdirSync } from 'node:fs';

import { serveAmendedSample } from './support/amendedSample';
import { quitApp } from './support/launch';
import { phone } from './support/phone';
import { installApp, openApp } from './support/user';

const SECTION = 'avregs://section/14CFR-9000.21';
const HEADING = /Searching by words/;

// The first launch also compiles the whole app.
jest.setTimeout(240_000);
beforeEach(phone.erase);
afterEach(quitApp);

/** The style that a phone draws a text with, which it partly inherits from texts around it. */
function styleOf(text) {
  const own = typeof text.type === 'string' ? [text.props.style].flat(Infinity) : [];
  return Object.assign(text.parent && text.type !== 'View' ? styleOf(text.parent) : {}, ...own);
}

async function installAndBookmark() {
  const app = await installApp(SECTION);
  await app.press('Bookmark');
  await app.find('button', { name: 'Remove bookmark' });
}

test('a first launch leads through the tree and search to a bookmark that a relaunch keeps', async () => {
  let app = await installApp();
  await app.press(/Regulations/);
  await app.press(/Part 9000/);
  await app.press(/Subpart B/);
  await app.press(/Finding your place/);

  expect(styleOf(await app.see('(b)'))).toMatchObject({ fontWeight: '700', fontSize: 17 });
  expect(styleOf(await app.see('Paragraphs.'))).toMatchObject({ fontStyle: 'italic' });
  await app.press('Next section');
  await app.see('Follows the phone.');
  await app.press('Back');

  await app.openTab('Search');
  await app.type('Search the books', 'filter narrows');
  await app.press(HEADING);
  const link = await app.find('link', { name: '§ 9000.3' });
  expect(styleOf(await app.see('§ 9000.3'))).toMatchObject({ textDecorationLine: 'underline' });
  await app.press('Bookmark');
  await app.perform(() => link.props.onPress({}));
  await app.press('Go there');
  await app.see(/means the screen that shows one section/);

  app = openApp();
  await app.openTab('Saved');
  await app.see(HEADING);
});

test('an update comes from the server, keeps the bookmark and leaves no file behind', async () => {
  await installAndBookmark();
  await serveAmendedSample(async () => {
    const app = openApp();
    await app.press('Apply update');
    await app.see('Your library is updated.');
    await app.openTab('Saved');
    await app.press(HEADING);
    await app.see(/Press a result/);
    expect(readdirSync(phone.disk.cache)).toEqual([]);
  });
  // The older edition inside the app must not come back.
  await openApp(SECTION).see(/Press a result/);
});

test('a damaged setting falls back to its default, and the others are kept', async () => {
  const state = { disclaimerAccepted: true, theme: 'sepia', textScale: 1.5, speechRate: 'fast' };
  await phone.storage.setItem('preferences', JSON.stringify({ state, version: 0 }));
  const app = openApp('avregs://settings');
  await app.find('radio', { name: 'System', checked: true });
  await app.see(/150/);
});

test('settings that cannot be read at all start the app as new, with the bookmark kept', async () => {
  await installAndBookmark();
  quitApp();
  for (const key of ['preferences', 'entitlement']) await phone.storage.setItem(key, '{"state":');
  const app = await installApp(SECTION);
  await app.find('button', { name: 'Remove bookmark' });
});
