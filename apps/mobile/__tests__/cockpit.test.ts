import { quitApp } from './support/launch';
import { phone } from './support/phone';
import { installApp } from './support/user';

const SECTION = 'avregs://section/14CFR-9000.21';

// The first launch also compiles the whole app.
jest.setTimeout(240_000);
beforeEach(phone.erase);
afterEach(quitApp);

/** Whether Android's PanGestureHandler, set up like this, takes a drag from the view under it. */
function takesDrag({ activeOffsetYStart, activeOffsetYEnd }, right, down) {
  const TOUCH_SLOP = 8;
  if (activeOffsetYEnd === undefined) return Math.hypot(right, down) >= TOUCH_SLOP;
  return down < activeOffsetYStart || down > activeOffsetYEnd;
}

const gesturesAround = (element) =>
  element
    ? [...(element.props.gesture?.toGestureArray() ?? []), ...gesturesAround(element.parent)]
    : [];

test('the display sheet leaves a sideways drag to its slider, and follows one downwards', async () => {
  const app = await installApp(SECTION);
  await app.press('Text size and theme');
  const pans = gesturesAround(await app.see('Text size')).filter(
    ({ handlerName }) => handlerName === 'PanGestureHandler',
  );
  expect(pans.some(({ config }) => takesDrag(config, 40, 6))).toBe(false);
  expect(pans.some(({ config }) => takesDrag(config, 6, 40))).toBe(true);
});

test('Night asks for the dark keyboard, and the screen stays awake only in a section', async () => {
  const app = await installApp(SECTION);
  const setScheme = jest.spyOn(require('react-native').Appearance, 'setColorScheme');

  await app.press('Text size and theme');
  await app.choose('Night');
  expect(setScheme).toHaveBeenLastCalledWith('dark');
  expect(phone.wakeLocks.size).toBe(0);
  const toggle = await app.labelled('Keep screen awake');
  await app.perform(() => toggle.props.onChange({ nativeEvent: { value: true } }));
  expect(phone.wakeLocks.size).toBe(1);

  await app.press('Close');
  await app.press('Back');
  expect(phone.wakeLocks.size).toBe(0);
  await app.openTab('Search');
  expect((await app.find('searchbox')).props.keyboardAppearance).toBe('dark');
});

test('turning a tablet moves the text to a native stack beside the list, and back', async () => {
  const app = await installApp();
  const turnTo = (width, height) =>
    app.perform(() =>
      require('react-native').Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }),
    );

  await turnTo(1180, 820);
  await app.press(/Regulations/);
  await app.press(/Part 9000/);
  await app.type('Narrow this list', 'finding');
  await app.press(/Finding your place/);
  await app.see('Paragraphs.');
  await app.find('button', { name: /Finding your place/, selected: true });

  await turnTo(820, 1180);
  await app.see('Paragraphs.');
  expect(app.isShown('List all')).toBe(false);
  await app.press('Back');
  await app.see('List all');
});
