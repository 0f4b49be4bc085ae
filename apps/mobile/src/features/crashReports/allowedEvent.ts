import type { ErrorEvent, StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';

type StackParser = (stack: string) => StackFrame[];

const MAX_STACK_LINES = 200;
const ERROR_CLASS = /^[A-Za-z]{0,40}(Error|Exception)$/;
const FUNCTION_NAME = /^[\w$.<>]{1,80}$/;
/** The app's code on iOS, on Android and in a browser, where any other frame may be a route. */
const BUNDLE = /(main\.jsbundle|index\.android\.bundle|index-[\da-f]{32}\.js)$/;

const matching = (pattern: RegExp, text: unknown) =>
  typeof text === 'string' ? pattern.exec(text)?.[0] : undefined;

/** Hermes and V8 begin a stack with the message, whose lines the SDK would take for frames. */
function stackWithoutMessage({ stack, message }: Error): string {
  if (typeof stack !== 'string' || typeof message !== 'string') return '';
  const lines = stack.split('\n').slice(1).slice(-MAX_STACK_LINES);
  return lines.filter((line) => !message.includes(line)).join('\n');
}

function allowedFrames(error: Error, parseStack: StackParser): StackFrame[] {
  return parseStack(stackWithoutMessage(error)).flatMap((frame) => {
    const bundle = matching(BUNDLE, frame.filename);
    if (!bundle) return [];
    const { lineno, colno } = frame;
    const name = matching(FUNCTION_NAME, frame.function);
    return { filename: `app:///${bundle}`, function: name, lineno, colno, in_app: true };
  });
}

/**
 * A new event that says what kind of error it was and where in our code. Nothing else is copied:
 * a message or a cause may quote a query or a note, and no filter could tell.
 */
export function allowedEvent(
  event: ErrorEvent,
  thrown: unknown,
  parseStack: StackParser,
): ErrorEvent {
  const { event_id, timestamp, level, release, environment } = event;
  const { type = 'generic', handled } = event.exception?.values?.[0]?.mechanism ?? {};
  const exception =
    thrown instanceof Error
      ? {
          type: matching(ERROR_CLASS, thrown.name) ?? 'Error',
          stacktrace: { frames: allowedFrames(thrown, parseStack) },
        }
      : { type: 'NonError' };

  return {
    type: undefined,
    platform: 'javascript',
    event_id,
    timestamp,
    level,
    release,
    environment,
    tags: { platform: Platform.OS },
    exception: { values: [{ ...exception, mechanism: { type, handled } }] },
  };
}
