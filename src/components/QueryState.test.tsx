import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/testing/renderWithProviders';

import { QueryState } from './QueryState';
import { Text } from './Text';

const error = new Error('Request failed');

test.each([
  { situation: 'a first load', query: {}, expectedText: 'Skeleton' },
  { situation: 'a first load offline', query: { isPaused: true }, expectedText: "You're offline" },
  { situation: 'a failed first load', query: { error }, expectedText: 'Try again' },
  { situation: 'an empty list', query: { data: [] }, expectedText: 'Empty' },
  { situation: 'a failed refresh', query: { data: ['Chair'], error }, expectedText: 'Chair' },
  { situation: 'a failed empty list', query: { data: [], error }, expectedText: 'Try again' },
])('$situation shows "$expectedText"', ({ query, expectedText }) => {
  renderWithProviders(
    <QueryState<string[]>
      query={{ data: undefined, error: null, isPaused: false, refetch: jest.fn(), ...query }}
      skeleton={<Text>Skeleton</Text>}
      isEmpty={(titles) => titles.length === 0}
      empty={<Text>Empty</Text>}
    >
      {(titles) => <Text>{titles.join()}</Text>}
    </QueryState>,
  );

  expect(screen.getByText(expectedText)).toBeVisible();
});
