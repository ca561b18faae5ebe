import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Deal } from '@/api/deals';
import type { Offer } from '@/api/offers';
import { queryClient } from '@/api/queryClient';
import { applyOfferUpdate } from '@/features/offers/cacheUpdates';
import { apiMock } from '@/testing/apiMock';
import { createConversation, OTHER_MEMBER_ID, VIEWER_ID } from '@/testing/chatFactories';
import { createDeal, createOffer, createOfferItem } from '@/testing/offerFactories';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { applyDealUpdate } from './cacheUpdates';
import { DealPrompt } from './DealPrompt';

const REVIEW_TITLE = 'How was your deal with Omar?';
const REVIEWS_PATH = '/deals/deal-1/reviews';

function renderPrompt(deal: Deal, offers: Offer[] = []): void {
  apiMock.onGet(/\/deal$/).reply(200, { deal });
  apiMock.onGet(/\/offers$/).reply(200, { items: offers, nextCursor: null });
  renderWithProviders(<DealPrompt conversation={createConversation()} />);
}

async function pressControl(role: 'button' | 'radio', name: string): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function postReview(text: string): Promise<void> {
  renderPrompt(createDeal());
  await pressControl('radio', '4 stars');
  fireEvent.changeText(screen.getByLabelText('Comment (optional)'), text);
  await pressControl('button', 'Post review');
}

test("asks to complete the viewer's side of a swap before the review", async () => {
  const buyerItems = [createOfferItem({ isReserved: true })];
  renderPrompt(createDeal(), [createOffer({ status: 'completed', buyerItems })]);
  expect(await screen.findByRole('button', { name: 'Mark completed' })).toBeOnTheScreen();

  act(() => applyOfferUpdate(queryClient, createOffer({ status: 'completed' })));

  expect(await screen.findByText(REVIEW_TITLE)).toBeOnTheScreen();
});

describe('confirmation', () => {
  test('confirming leads to the review', async () => {
    apiMock.onPost('/deals/deal-1/confirm').reply(200, createDeal());
    renderPrompt(createDeal({ status: 'unconfirmed' }));

    await pressControl('button', 'Yes, I did');

    expect(await screen.findByText(REVIEW_TITLE)).toBeOnTheScreen();
  });

  test('denying removes the prompt', async () => {
    apiMock.onPost('/deals/deal-1/deny').reply(200, createDeal({ status: 'denied' }));
    renderPrompt(createDeal({ status: 'unconfirmed' }));

    await pressControl('button', 'No');
    await pressControl('button', "It didn't happen");

    await waitFor(() => expect(screen.queryByTestId('deal-prompt')).toBeNull());
  });

  test("the owner waits for the buyer's answer", async () => {
    const deal = createDeal({ sellerId: VIEWER_ID, buyerId: OTHER_MEMBER_ID });
    renderPrompt({ ...deal, status: 'unconfirmed' });
    expect(await screen.findByText('Waiting for Omar to confirm')).toBeOnTheScreen();

    act(() => applyDealUpdate(queryClient, deal));

    expect(await screen.findByText(REVIEW_TITLE)).toBeOnTheScreen();
  });
});

describe('review', () => {
  test('sends the pressed rating with the trimmed text, and removes the prompt', async () => {
    apiMock.onPost(REVIEWS_PATH).reply(201, createDeal({ ownRating: 4 }));

    await postReview(' On time. ');

    await waitFor(() => expect(screen.queryByText(REVIEW_TITLE)).toBeNull());
    expect(JSON.parse(apiMock.history.post[0]?.data)).toEqual({ rating: 4, text: 'On time.' });
  });

  test('counts an emoji as one character', async () => {
    apiMock.onPost(REVIEWS_PATH).reply(201, createDeal({ ownRating: 4 }));

    await postReview('👍'.repeat(500));

    expect(await screen.findByText('Thanks! Your review is posted.')).toBeOnTheScreen();
  });

  test('names the length limit', async () => {
    await postReview('a'.repeat(501));

    expect(await screen.findByText('Use at most 500 characters.')).toBeOnTheScreen();
  });

  test('keeps the text when sending fails', async () => {
    apiMock.onPost(REVIEWS_PATH).networkError();

    await postReview('On time.');

    expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('On time.');
  });
});
