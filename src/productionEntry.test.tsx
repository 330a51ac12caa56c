import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
  isRunningInExpoGo: () => false,
  requireNativeModule: (name: string) =>
    name === 'StoreBilling'
      ? { addListener: jest.fn() }
      : jest.requireActual('expo').requireNativeModule(name),
}));
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { extra: { apiUrl: 'http://127.0.0.1' } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
// These packages need their native modules on import, which Jest does not have.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-calendar', () => ({ Frequency: {} }));
jest.mock('react-native-maps', () => ({}));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

beforeAll(() => {
  // jest-expo has no mock of Android's notification channel modules.
  const core = jest.requireMock('expo-modules-core');
  const { requireNativeModule } = core;
  jest
    .spyOn(core, 'requireNativeModule')
    .mockImplementation((name: string) =>
      name.startsWith('ExpoNotificationChannel')
        ? { setNotificationChannelAsync: jest.fn(async () => null) }
        : requireNativeModule(name),
    );
});

test('the production entry boots to Welcome with its real adapters', async () => {
  jest.requireActual('../index');
  const [[App]] = jest.mocked(registerRootComponent).mock.calls;

  render(<App />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
