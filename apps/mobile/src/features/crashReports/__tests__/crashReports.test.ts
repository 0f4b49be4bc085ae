import { waitFor } from '@testing-library/react-native/pure';

import { phone } from '../../../../__tests__/support/phone';

const DSN = 'https://key@127.0.0.1/1';
const COMPILING_THE_SDK_MS = 240_000;
const SECRET = /medication|4711/i;
const OWN_FRAME = '    at saveNote (address at /var/Avregs.app/main.jsbundle:1:5120)';
const LIKE_FRAMES = [
  'Could not save',
  '    at medication (address at /var/Avregs.app/main.jsbundle:1:4711)',
  'medication@http://127.0.0.1/search?q=medication:47:11',
  '    at medication (index.android.bundle:4711:2)',
].join('\n');

/** The SDK's native half. On a phone it sends the envelopes that it is handed. */
const native = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
};

/** An error with the stack that Hermes gives it in a release build. */
function thrown(error) {
  error.stack = `${error.name}: ${error.message}\n${OWN_FRAME}`;
  return error;
}

const called = (method) => waitFor(() => expect(method).toHaveBeenCalled(), { timeout: 10_000 });

/** Makes the app fail, and returns the one envelope that leaves, as text and by its lines. */
async function envelopeAfter(fail) {
  native.captureEnvelope.mockClear();
  fail();
  await called(native.captureEnvelope);
  expect(native.captureEnvelope).toHaveBeenCalledTimes(1);
  const text = Buffer.from(native.captureEnvelope.mock.calls[0][0], 'base64').toString();
  const [, item, event, ...rest] = text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect([item.type, ...rest]).toEqual(['event']);
  // Ids and times are random digits, which could spell the secret number.
  return { event, text: text.replace(/"(event_id|trace_id|timestamp|sent_at)":[^,}]+/g, '') };
}

test('without a DSN the SDK is not loaded', async () => {
  const load = jest.fn();
  jest.doMock('@sentry/react-native', load);
  const { startCrashReports, reportCrash } = require('../startCrashReports');
  startCrashReports();
  reportCrash(new Error('Unseen'));
  await new Promise((resolve) => setTimeout(resolve));
  expect(load).not.toHaveBeenCalled();
  jest.dontMock('@sentry/react-native');
});

describe('with a DSN', () => {
  let reportCrash;
  let onUncaught;
  let onUnhandled;

  beforeAll(async () => {
    jest.resetModules();
    phone.build.sentryDsn = DSN;
    require('react-native').NativeModules.RNSentry = new Proxy(native, {
      get: (methods, name) => methods[name] ?? (() => {}),
    });
    globalThis.ErrorUtils = {
      getGlobalHandler: () => () => {},
      setGlobalHandler: (handler) => (onUncaught = handler),
    };
    globalThis.HermesInternal = {
      hasPromise: () => true,
      enablePromiseRejectionTracker: (tracker) => (onUnhandled = tracker.onUnhandled),
    };
    const crashReports = require('../startCrashReports');
    crashReports.startCrashReports();
    reportCrash = crashReports.reportCrash;
    await called(native.initNativeSdk);
  }, COMPILING_THE_SDK_MS);

  test('the native SDK is told to gather nothing by itself', () => {
    const [options] = native.initNativeSdk.mock.calls[0];
    expect(options).toMatchObject({
      dsn: DSN,
      enableNativeCrashHandling: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      attachScreenshot: false,
      maxBreadcrumbs: 0,
    });
    expect(options.tracesSampleRate).toBeUndefined();
  });

  test('a crash sends its class and our frames, and none of the context that the SDK holds', async () => {
    const Sentry = require('@sentry/react-native');
    Sentry.setUser({ id: 'medication' });
    Sentry.setExtra('query', 'medication');
    Sentry.addBreadcrumb({ message: 'medication' });
    const { event, text } = await envelopeAfter(() =>
      onUncaught(thrown(new TypeError('No match for medication')), true),
    );

    expect(text).not.toMatch(SECRET);
    expect(Object.keys(event).sort().join(' ')).toBe(
      'environment event_id exception level platform release sdk tags timestamp',
    );
    expect(event.level).toBe('fatal');
    expect(event.sdk.settings.infer_ip).toBe('never');
    expect(event.exception.values).toMatchObject([
      {
        type: 'TypeError',
        mechanism: { handled: false },
        stacktrace: { frames: [{ function: 'saveNote', lineno: 1, colno: 5120 }] },
      },
    ]);
  });

  const ERRORS = {
    'a message': () => thrown(new Error('fts5: syntax error near "medication"')),
    'a cause': () => thrown(new Error('Could not save', { cause: new Error('medication') })),
    'a message that looks like frames': () => thrown(new Error(LIKE_FRAMES)),
    'a message that was added to later': () =>
      Object.assign(thrown(new Error(LIKE_FRAMES)), { message: `Note: ${LIKE_FRAMES}. Retry.` }),
    'a name or property': () =>
      thrown(Object.assign(new Error('Failed'), { name: 'medication', note: 'medication' })),
  };

  test.each(Object.keys(ERRORS))('a query or note in %s does not get out', async (place) => {
    const ways = [
      reportCrash,
      (error) => onUncaught(error, true),
      (error) => onUnhandled(1, error),
    ];
    for (const fail of ways) {
      const { event, text } = await envelopeAfter(() => fail(ERRORS[place]()));
      expect(text).not.toMatch(SECRET);
      expect(event.exception.values[0].stacktrace.frames).toHaveLength(1);
    }
  });

  test.each([['medication'], [{ medication: 4711 }]])('a thrown %j is not sent', async (value) => {
    const { event, text } = await envelopeAfter(() => onUnhandled(1, value));
    expect(text).not.toMatch(SECRET);
    expect(event.exception.values[0].type).toBe('NonError');
  });
});
