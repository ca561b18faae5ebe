import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '@/testing/renderWithProviders';

import { CrashScreen } from './CrashScreen';

const error = new Error('Rendering failed.');

it('reports the error', () => {
  const { services } = renderWithProviders(<CrashScreen error={error} retry={jest.fn()} />);

  expect(services.crashReporter.recordError).toHaveBeenCalledWith(error);
});

it('renders the app again on Try again', async () => {
  const retry = jest.fn();
  renderWithProviders(<CrashScreen error={error} retry={retry} />);

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(retry).toHaveBeenCalled();
});
