import { buildMessage, buildThread, buildThreadMember } from '@dev/testing/chat';
import { buildTables } from '@dev/testing/records';

import {
  countUnreadMessages,
  getReceipt,
  groupDirectThreads,
  selectThreadMessages,
} from './selectors';
import { UNSENT_SEQUENCE } from './types';

test('messages follow the server’s order, then the queue’s, whatever their clocks say', () => {
  const messages = [
    buildMessage(UNSENT_SEQUENCE, { id: 'queued-first', sent_at: '2027-01-02T00:00:00Z' }),
    buildMessage(2),
    buildMessage(UNSENT_SEQUENCE, { id: 'queued-second', sent_at: '2027-01-01T00:00:00Z' }),
    buildMessage(1),
  ];

  const ids = selectThreadMessages(buildTables({ messages }), 'family').map(({ id }) => id);

  expect(ids).toEqual(['message-1', 'message-2', 'queued-first', 'queued-second']);
});

test('only others’ messages after the read position are unread', () => {
  const tables = buildTables({
    threads: [buildThread()],
    'thread-members': [buildThreadMember('amina', { read_sequence: 1 })],
    messages: [buildMessage(1), buildMessage(2), buildMessage(3, { sender_id: 'amina' })],
  });

  expect(countUnreadMessages(tables, 'amina')).toBe(1);
});

test('a receipt leaves out the sender and those who joined later', () => {
  const threadMembers = [
    buildThreadMember('jonas', { read_sequence: 5 }),
    buildThreadMember('lena', { read_sequence: 5 }),
    buildThreadMember('emir', { read_sequence: 4 }),
    buildThreadMember('rosa', { joined_sequence: 5, read_sequence: 5 }),
  ];

  const receipt = getReceipt(buildMessage(5), threadMembers);

  expect(receipt).toEqual({ readerIds: ['lena'], recipientCount: 2 });
});

test('started threads are sorted by their last message', () => {
  const tables = buildTables({
    threads: ['older', 'newer'].map((id) => buildThread({ id, is_family: false })),
    messages: [
      buildMessage(1, { thread_id: 'older', sent_at: '2027-01-10T12:00:00Z' }),
      buildMessage(2, { thread_id: 'newer', sent_at: '2027-01-10T12:00:00.500Z' }),
    ],
  });

  expect(groupDirectThreads(tables).started.map(({ id }) => id)).toEqual(['newer', 'older']);
});

test('an empty thread is offered only while it is writable', () => {
  const open = buildThread({ id: 'open', is_family: false });
  const closed = buildThread({ id: 'closed', is_family: false, is_writable: false });

  const groups = groupDirectThreads(buildTables({ threads: [open, closed] }));

  expect(groups).toEqual({ started: [], available: [open] });
});
