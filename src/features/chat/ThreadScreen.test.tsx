import { buildMessage, buildThread, buildThreadMember } from '@dev/testing/chat';
import { buildMember } from '@dev/testing/records';
import { renderApp } from '@dev/testing/renderApp';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';

import * as BubbleModule from './MessageBubble';
import type { Message } from './types';

import { isPushSuppressed } from '@/features/notifications/hooks';
import * as apiClient from '@/lib/api/client';
import { getSocket } from '@/lib/sync/socket';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const jonas = buildMember({ id: 'jonas', display_name: 'Jonas' });

function renderThread(messages: Message[], member = buildMember()) {
  return renderApp({
    member,
    records: {
      members: [jonas],
      threads: [buildThread({ last_sequence: messages.length })],
      'thread-members': [buildThreadMember(member.id), buildThreadMember(jonas.id)],
      messages,
    },
    destination: { name: 'Thread', params: { threadId: 'family' } },
  });
}

async function receiveMessage(family_id: string, message: Message): Promise<void> {
  const [listener] = getSocket().listeners('message:new');
  await act(async () => listener?.({ family_id, message }));
}

function pressButton(name: string | RegExp): Promise<void> {
  return userEvent.press(screen.getByRole('button', { name }));
}

test('opening a thread queues one read position', async () => {
  const { replica } = await renderThread([buildMessage(1), buildMessage(2)]);

  expect(replica.store.getState().unsentMutations).toMatchObject([
    { socketEvent: 'message:read', body: { thread_id: 'family', sequence: 2 } },
  ]);
});

test('a queued read position is not counted as an unsent change', async () => {
  await renderThread([buildMessage(1)]);

  expect(screen.getByText('You’re offline. Changes will sync later.')).toBeOnTheScreen();
});

test('the open thread shows no push banner', async () => {
  await renderThread([]);

  expect(isPushSuppressed('family')).toBe(true);
});

test('message:new shows the message without a pull', async () => {
  const { family } = await renderThread([]);

  await receiveMessage(family.id, buildMessage(1));

  expect(screen.getByText('Message 1')).toBeOnTheScreen();
});

test('a new message renders only itself and its neighbour', async () => {
  const { family } = await renderThread([1, 2, 3].map((sequence) => buildMessage(sequence)));
  const bubble = jest.spyOn(BubbleModule, 'MessageBubble');

  await receiveMessage(family.id, buildMessage(4));

  const sequences = new Set(bubble.mock.calls.map(([{ message }]) => message.sequence));
  bubble.mockRestore();
  expect(sequences).toEqual(new Set([3, 4]));
});

test('the older page is requested before the list reaches its end', async () => {
  await renderThread([buildMessage(21), buildMessage(22)]);
  const sendJson = jest.spyOn(apiClient, 'sendJson').mockReturnValue(new Promise(() => {}));
  const row = screen.getByText('Message 22');
  fireEvent(row, 'contentSizeChange', 390, 2000);

  fireEvent.scroll(row, {
    nativeEvent: {
      contentOffset: { y: 1000 },
      contentSize: { height: 2000 },
      layoutMeasurement: { height: 700 },
    },
  });

  const queries = sendJson.mock.calls.map(([, , options]) => options?.query);
  sendJson.mockRestore();
  expect(queries).toMatchObject([{ before_sequence: 21 }]);
});

test('a message that is too long keeps the typed text and cannot be sent', async () => {
  await renderThread([]);
  const text = 'x'.repeat(4001);

  fireEvent.changeText(screen.getByLabelText('Message'), text);

  expect(screen.getByText('Use at most 4000 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
});

test('tapping a link opens it', async () => {
  await renderThread([buildMessage(1, { text: 'See www.example.com.' })]);
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await userEvent.press(screen.getByText('www.example.com'));

  expect(openURL).toHaveBeenCalledWith('https://www.example.com');
});

test('a message’s text can be copied', async () => {
  await renderThread([buildMessage(1)]);

  await pressButton('Jonas: Message 1');
  await pressButton('Copy text');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Message 1');
});

test('a child is not offered to delete another’s message', async () => {
  await renderThread([buildMessage(1)], buildMember({ role: 'child' }));

  await pressButton('Jonas: Message 1');

  expect(screen.getByText('Copy text')).toBeOnTheScreen();
  expect(screen.queryByText('Delete message')).toBeNull();
});

test('deleting a message written offline withdraws it', async () => {
  const { replica } = await renderThread([]);
  fireEvent.changeText(screen.getByLabelText('Message'), 'Oops');
  await pressButton('Send');

  await pressButton('You: Oops');
  await pressButton('Delete message');
  await pressButton('Delete');

  expect(replica.store.getState().unsentMutations).toEqual([]);
});

test('an observer has no Chat tab', async () => {
  await renderApp({ member: buildMember({ role: 'observer' }) });

  expect(screen.queryByRole('tab', { name: /Chat/ })).toBeNull();
});
