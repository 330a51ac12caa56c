import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.invalid/1';

function startSentry(): Sentry.ReactNativeOptions {
  createCrashReporter(DSN);
  return jest.mocked(Sentry.init).mock.calls[0]![0];
}

beforeEach(() => jest.clearAllMocks());

test('without a DSN, Sentry is neither started nor called', () => {
  createCrashReporter('').reportError(new Error('failure'));

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('with a DSN, an error reaches Sentry', () => {
  const error = new Error('failure');

  createCrashReporter(DSN).reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test('the options that collect personal data are off', () => {
  expect(startSentry()).toMatchObject({
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
  });
});

test('a report keeps the type, stack and model, and loses all that can name a person', () => {
  const stacktrace = { frames: [{ function: 'parseNote', lineno: 12 }] };
  const event: Sentry.ErrorEvent = {
    type: undefined,
    message: 'Amina',
    user: { email: 'amina@example.com' },
    request: { url: 'https://porchlight.invalid/Amina' },
    breadcrumbs: [{ message: 'Amina' }],
    extra: { note: 'Amina' },
    contexts: { device: { name: 'Amina’s iPhone', model: 'iPhone15,2' } },
    exception: { values: [{ type: 'SyntaxError', value: 'Unexpected "Amina"', stacktrace }] },
  };

  expect(startSentry().beforeSend?.(event, {})).toEqual({
    contexts: { device: { model: 'iPhone15,2' } },
    exception: { values: [{ type: 'SyntaxError', stacktrace }] },
  });
});
