import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { apiMock } from '@/testing/apiMock';
import { pressButton } from '@/testing/forms';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { AboutScreen } from './AboutScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { RulesScreen } from './RulesScreen';

const email = 'hello@example.com';

test.each([
  ['Rules', RulesScreen],
  ['Privacy', PrivacyScreen],
  ['About', AboutScreen],
])('%s starts an e-mail to the operator', async (_name, LegalScreen) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  apiMock.onGet('/contact').reply(200, { email });
  renderWithProviders(<LegalScreen />, { account: null });

  fireEvent.press(await screen.findByText(email));

  expect(openUrl).toHaveBeenCalledWith(`mailto:${email}`);
});

test('a phone without a mail app is told the address', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity handles mailto.'));
  apiMock.onGet('/contact').reply(200, { email });
  renderWithProviders(<RulesScreen />);

  fireEvent.press(await screen.findByText(email));

  expect(await screen.findByText(`No mail app opened. Write to ${email}.`)).toBeOnTheScreen();
});

test('the rules are readable while the address fails to load', async () => {
  apiMock.onGet('/contact').networkErrorOnce();
  apiMock.onGet('/contact').replyOnce(200, { email });
  renderWithProviders(<RulesScreen />);
  await screen.findByText(/Can't connect/);
  expect(screen.getByText('Meet safely')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(await screen.findByText(email)).toBeOnTheScreen();
});

test('About credits GeoNames with its licence', async () => {
  renderWithProviders(<AboutScreen />);

  expect(await screen.findByText('Adapted from GeoNames, CC BY 4.0')).toBeOnTheScreen();
});
