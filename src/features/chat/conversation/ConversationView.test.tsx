import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { apiMock } from '@/testing/apiMock';
import { CONVERSATION_ID, createConversation } from '@/testing/chatFactories';
import { FakeChatServer } from '@/testing/fakeChatServer';
import { createDeal } from '@/testing/offerFactories';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { ConversationView } from './ConversationView';

// The library's own mock exports a plain view, which cannot be told from the screen's.
jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  KeyboardAvoidingView: 'KeyboardAvoidingView',
}));

const includeHidden = { includeHiddenElements: true };

async function renderView(
  windowHeight: number,
  isKeyboardVisible: boolean,
  fontScale = 1,
): Promise<void> {
  new FakeChatServer().addMessage();
  apiMock.onGet(`/conversations/${CONVERSATION_ID}/deal`).reply(200, { deal: createDeal() });
  Dimensions.set({ window: { width: 320, height: windowHeight, scale: 2, fontScale } });
  jest.mocked(useKeyboardState).mockReturnValue(isKeyboardVisible);
  renderWithProviders(<ConversationView conversation={createConversation()} />);
  await screen.findByText('Message 1');
  await screen.findByTestId('deal-prompt', includeHidden);
}

it('shows the review prompt while the keyboard is closed', async () => {
  await renderView(568, false);

  expect(screen.getByTestId('deal-prompt')).toBeVisible();
});

describe('with the keyboard open', () => {
  it('keeps the composer in the view that avoids the keyboard', async () => {
    await renderView(844, true);

    expect(screen.UNSAFE_getByType(KeyboardAvoidingView)).toContainElement(
      screen.getByRole('button', { name: 'Send' }),
    );
  });

  it('hides the review prompt', async () => {
    await renderView(844, true);

    expect(screen.getByTestId('deal-prompt', includeHidden)).not.toBeVisible();
  });

  it('keeps the listing on a tall screen', async () => {
    await renderView(844, true);

    expect(screen.getByText('Blue reading chair')).toBeVisible();
  });

  it.each([
    ['on a short screen', 568, 1],
    ['with large text', 844, 2],
  ])('hides the listing %s', async (_name, windowHeight, fontScale) => {
    await renderView(windowHeight, true, fontScale);

    expect(screen.getByText('Blue reading chair', includeHidden)).not.toBeVisible();
  });
});
