import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashlyticsReporter } from './crashlyticsReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => ['default app']) }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
}));

const error = new Error('Rendering failed.');

it('starts Crashlytics before the first report, so that it handles uncaught errors', () => {
  createCrashlyticsReporter();

  expect(getCrashlytics).toHaveBeenCalled();
});

it('sends the error and nothing else', () => {
  createCrashlyticsReporter().recordError(error);

  expect(jest.mocked(recordError).mock.calls).toEqual([['crashlytics', error]]);
});

it('drops the report in a build without a Firebase file', () => {
  jest.mocked(getApps).mockReturnValueOnce([]);

  createCrashlyticsReporter().recordError(error);

  expect(recordError).not.toHaveBeenCalled();
});
