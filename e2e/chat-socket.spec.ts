/** The real socket.io-client against two API processes that share PostgreSQL and Redis. */
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

import type { Socket } from 'socket.io-client';

import { API_PORT, API_URL } from './support/addresses';
import { getThreadId, setPermission } from './support/chat';
import type { MemberName } from './support/family';
import { callAs, expect, test as base } from './support/fixtures';
import { connectSocket, emitEvent, emitMessage } from './support/sockets';

const SECOND_PORT = API_PORT + 2;
const SECOND_URL = `http://127.0.0.1:${SECOND_PORT}`;
const STARTUP_TIMEOUT_MS = 90_000;

interface Client {
  socket: Socket;
  /** The text of each message:new, in order of arrival. */
  texts: string[];
  send(threadId: string, text: string): ReturnType<typeof emitMessage>;
}

const test = base.extend<{ connectAs(name: MemberName, url: string): Promise<Client> }>({
  connectAs: async ({ family }, use) => {
    const sockets: Socket[] = [];
    await use(async (name, url) => {
      const socket = await connectSocket(url, family.members[name].tokens.access_token);
      sockets.push(socket);
      const texts: string[] = [];
      socket.on('message:new', ({ message }) => texts.push(message.text));
      return {
        socket,
        texts,
        send: (threadId, text) => emitMessage(socket, { familyId: family.id, threadId }, text),
      };
    });
    sockets.forEach((socket) => socket.close());
  },
});

// One worker runs this file, because the second process has a fixed port.
test.describe.configure({ mode: 'default' });

let secondProcess: ChildProcess;

test.beforeAll(async () => {
  const address = ['--host', '127.0.0.1', '--port', String(SECOND_PORT)];
  secondProcess = spawn(
    'poetry',
    ['run', 'uvicorn', 'porchlight.config.asgi:application', ...address, '--log-level', 'warning'],
    {
      cwd: 'server',
      env: { ...process.env, DJANGO_SETTINGS_MODULE: 'dev.settings', DATABASE_SUFFIX: '_e2e' },
      stdio: 'inherit',
    },
  );
  const isReady = async () => (await fetch(`${SECOND_URL}/readyz`).catch(() => null))?.ok;
  await expect.poll(isReady, { timeout: STARTUP_TIMEOUT_MS }).toBe(true);
});

test.afterAll(async () => {
  if (secondProcess.kill()) await once(secondProcess, 'exit');
});

test('messages cross processes in both directions', async ({ family, connectAs }) => {
  const parent = await connectAs('parent', API_URL);
  const child = await connectAs('child', SECOND_URL);
  const threadId = await getThreadId(family);

  await parent.send(threadId, 'Dinner is ready');
  await child.send(threadId, 'Coming');

  await expect.poll(() => child.texts).toEqual(['Dinner is ready', 'Coming']);
  await expect.poll(() => parent.texts).toEqual(['Dinner is ready', 'Coming']);
});

test('a forbidden direct thread is rejected', async ({ family, connectAs }) => {
  const child = await connectAs('child', SECOND_URL);
  const threadId = await getThreadId(family, 'child', 'adult');
  await setPermission(family, ['child', 'adult'], false);

  const acknowledgement = await child.send(threadId, 'Hello');

  expect(acknowledgement).toMatchObject({
    status: 403,
    body: { code: 'direct_message_not_allowed' },
  });
});

test('a parent’s socket gets nothing from another’s direct thread', async ({
  family,
  connectAs,
}) => {
  const parent = await connectAs('parent', SECOND_URL);
  const child = await connectAs('child', API_URL);

  await child.send(await getThreadId(family, 'child', 'adult'), 'Private');
  await child.send(await getThreadId(family), 'Public');

  await expect.poll(() => parent.texts).toEqual(['Public']);
});

test('a removed member’s open socket gets nothing more', async ({ family, connectAs }) => {
  const parent = await connectAs('parent', API_URL);
  const removed = await connectAs('adult', SECOND_URL);
  const remaining = await connectAs('child', SECOND_URL);
  const threadId = await getThreadId(family);
  await parent.send(threadId, 'Before');

  await callAs(family, 'parent', 'DELETE', `members/${family.members.adult.id}`);
  await parent.send(threadId, 'After');

  await expect.poll(() => remaining.texts).toEqual(['Before', 'After']);
  // This round trip follows anything that the process had already emitted to the socket.
  expect((await removed.send(threadId, 'Hello')).body.code).toBe('membership_ended');
  expect(removed.texts).toEqual(['Before']);
});

test('a bad token is refused', async () => {
  await expect(connectSocket(SECOND_URL, 'invalid')).rejects.toThrow('unauthenticated');
});

test('malformed payloads are refused, and the connection goes on', async ({
  family,
  connectAs,
}) => {
  const parent = await connectAs('parent', SECOND_URL);
  const argumentLists = [
    [],
    [null],
    ['text', 'more'],
    [Buffer.from('binary')],
    [{ family_id: family.id, body: [] }],
    [{ family_id: family.id, body: { thread_id: 7, text: Buffer.from('binary') } }],
  ];

  for (const event of ['message:send', 'message:read', 'thread:join']) {
    for (const eventArguments of argumentLists) {
      expect((await emitEvent(parent.socket, event, ...eventArguments)).status).toBe(400);
    }
  }

  expect((await parent.send(await getThreadId(family), 'Hello')).status).toBe(201);
});

test('an oversized payload is refused, and the connection goes on', async ({
  family,
  connectAs,
}) => {
  const parent = await connectAs('parent', SECOND_URL);
  const threadId = await getThreadId(family);

  expect((await parent.send(threadId, 'x'.repeat(900_000))).status).toBe(413);

  expect((await parent.send(threadId, 'Hello')).status).toBe(201);
});
