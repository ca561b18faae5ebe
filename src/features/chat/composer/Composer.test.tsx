import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '@/testing/apiMock';
import { messagePhoto, OTHER_MEMBER_ID } from '@/testing/chatFactories';
import { createDeferred } from '@/testing/createDeferred';
import { FakeChatServer } from '@/testing/fakeChatServer';
import { pressButton } from '@/testing/forms';
import { createMockServices } from '@/testing/mockServices';
import { renderConversation } from '@/testing/renderConversation';
import { socketMock } from '@/testing/socketMock';

let server: FakeChatServer;

function typeText(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

async function attachPhoto(): Promise<void> {
  const services = createMockServices();
  jest
    .mocked(services.photoPicker.pickFromLibrary)
    .mockResolvedValue([{ uri: 'file:///gallery/chair.heic', width: 1600, height: 1200 }]);
  await renderConversation({ services });
  await pressButton('Attach a photo');
  fireEvent.press(await screen.findByText('Choose from gallery'));
}

beforeEach(() => {
  server = new FakeChatServer();
});

describe('text', () => {
  it('is sent trimmed, and leaves the field empty', async () => {
    await renderConversation();
    typeText('  Hello \n');

    await pressButton('Send');

    await screen.findByTestId('status-sent');
    expect(server.messages).toMatchObject([{ text: 'Hello' }]);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('cannot be sent when it is blank', async () => {
    await renderConversation();

    typeText('   ');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('is refused and kept at 2,001 characters', async () => {
    const text = 'a'.repeat(2001);
    await renderConversation();
    typeText(text);

    await pressButton('Send');

    expect(screen.getByText('Too long: 2,001 of 2,000 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
  });

  it('counts an emoji as one character', async () => {
    await renderConversation();

    typeText('🙂'.repeat(2000));

    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  it('is kept when the member leaves and returns', async () => {
    await renderConversation();
    typeText('See you at');
    screen.unmount();

    await renderConversation();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('See you at');
  });

  it('emits one typing event for a burst of keystrokes', async () => {
    await renderConversation();
    const getCurrentTime = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

    ['H', 'He', 'Hey'].forEach(typeText);

    getCurrentTime.mockRestore();
    expect(socketMock.getEmittedPayloads('typing:start')).toHaveLength(1);
  });

  it('shows a clock when it is sent offline', async () => {
    await renderConversation();
    act(() => onlineManager.setOnline(false));
    typeText('Hello');

    await pressButton('Send');

    expect(screen.getByTestId('status-queued')).toBeOnTheScreen();
  });

  it('shows the reason when the recipient has blocked the member', async () => {
    server.refusalCode = 'member_blocked';
    await renderConversation();
    typeText('Hello');

    await pressButton('Send');

    expect(await screen.findByText("You can't message this member")).toBeOnTheScreen();
  });
});

describe('a photo', () => {
  it('shows its upload progress', async () => {
    const response = createDeferred<[number, unknown]>();
    apiMock.onPost('/media').reply(({ onUploadProgress }) => {
      onUploadProgress?.({ progress: 0.4, loaded: 4, bytes: 4, lengthComputable: true });
      return response.promise;
    });

    await attachPhoto();

    expect(await screen.findByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen();
    await act(async () => response.resolve([201, messagePhoto]));
  });

  it('is sent after its upload', async () => {
    apiMock.onPost('/media').reply(201, messagePhoto);

    await attachPhoto();

    await screen.findByTestId('status-sent');
    expect(server.messages).toMatchObject([{ kind: 'photo', photoUrl: messagePhoto.url }]);
  });
});

describe('a location', () => {
  it('is sent where the member moved the pin', async () => {
    await renderConversation();
    await pressButton('Share my location');
    fireEvent(await screen.findByTestId('map'), 'pinChange', { lat: 31.96, lng: 35.9 });

    await pressButton('Send location');

    await waitFor(() => expect(server.messages).toMatchObject([{ lat: 31.96, lng: 35.9 }]));
  });

  it('explains that it needs the permission', async () => {
    const services = createMockServices();
    jest.mocked(services.deviceLocation.requestPermission).mockResolvedValue('blocked');
    await renderConversation({ services });

    await pressButton('Share my location');

    expect(await screen.findByRole('button', { name: /Open settings/i })).toBeOnTheScreen();
    expect(server.messages).toEqual([]);
  });
});

it('asks for the notification permission at the first message', async () => {
  const services = createMockServices();
  jest.mocked(services.push.getPermission).mockResolvedValue('requestable');
  await renderConversation({ services });
  expect(services.push.requestPermission).not.toHaveBeenCalled();
  typeText('Hello');

  await pressButton('Send');

  await waitFor(() => expect(services.push.requestPermission).toHaveBeenCalledTimes(1));
});

it('returns when the member unblocks the other member', async () => {
  server.conversation.isBlockedByViewer = true;
  apiMock.onDelete(`/blocks/${OTHER_MEMBER_ID}`).reply(() => {
    server.conversation.isBlockedByViewer = false;
    return [204];
  });
  await renderConversation();

  await pressButton('Unblock');

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

it('is replaced by a note when the other member has deleted their account', async () => {
  server.conversation.otherMember.isDeleted = true;

  await renderConversation();

  expect(screen.getByText('This member deleted their account.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});
