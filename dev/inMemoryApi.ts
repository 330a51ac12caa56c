/**
 * A small HTTP and Socket.IO server for testing the app's client. It stores records generically,
 * holds no business rule, and can delay, drop or refuse a response.
 */
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { Server as SocketServer } from 'socket.io';

export interface LoggedRequest {
  method: string;
  path: string;
  body: string;
  key?: string;
}

export type Fault =
  /** Answers with an error, without running the request. */
  | { type: 'refuse'; status: number; code?: string }
  /** Runs the request, then closes the connection without an answer. */
  | { type: 'drop' }
  /** Runs the request, then holds the answer until the promise resolves. */
  | { type: 'delay'; until: Promise<unknown> };

interface Reply {
  status: number;
  body: unknown;
}

interface StoredRecord {
  collection: string;
  revision: number;
  /** Null after a delete. */
  fields: { id: string } | null;
}

function createError(status: number, code = 'refused'): Reply {
  return { status, body: { code, message: `Refused with ${status}` } };
}

export class InMemoryApi {
  readonly requests: LoggedRequest[] = [];
  /** The body of GET /api/v1/me. */
  me: unknown;
  accessToken = 'access';
  /** Decides the fault, if any, for each request. */
  findFault: (request: LoggedRequest) => Fault | undefined = () => undefined;

  private revision = 0;
  private readonly records = new Map<string, StoredRecord>();
  private readonly repliesByKey = new Map<string, Reply>();
  private readonly httpServer = createServer((request, response) =>
    this.handleRequest(request, response),
  );
  private readonly socketServer = new SocketServer(this.httpServer, { transports: ['websocket'] });

  constructor(private readonly familyId: string) {
    this.socketServer.use((socket, next) =>
      next(
        socket.handshake.auth.token === this.accessToken ? undefined : new Error('unauthenticated'),
      ),
    );
    this.socketServer.on('connection', (socket) => {
      socket.on('thread:join', ({ thread_id }) => socket.join(thread_id));
      socket.on('message:send', ({ idempotency_key, body }, acknowledge) => {
        acknowledge(
          this.runOnce(idempotency_key, () => this.writeRecord('POST', 'messages', body.id, body)),
        );
        this.socketServer.to(body.thread_id).emit('message:new', body);
      });
    });
  }

  /** Listens on a free loopback port, and returns the base URL. */
  async start(): Promise<string> {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  async stop(): Promise<void> {
    this.httpServer.closeAllConnections();
    await this.socketServer.close();
  }

  getRecords(collection: string): object[] {
    return [...this.records.values()].flatMap((record) =>
      record.collection === collection && record.fields ? [record.fields] : [],
    );
  }

  /** Stores a record, or deletes it when fields is null, and sends the change hint. */
  setRecord(collection: string, id: string, fields: object | null): void {
    const revision = ++this.revision;
    this.records.set(id, { collection, revision, fields: fields && { ...fields, id } });
    this.socketServer.emit('family:changed', { family_id: this.familyId, revision });
  }

  private async handleRequest(incoming: IncomingMessage, response: ServerResponse): Promise<void> {
    const request = {
      method: incoming.method ?? '',
      path: incoming.url ?? '',
      body: await text(incoming),
      key: incoming.headers['idempotency-key']?.toString(),
    };
    this.requests.push(request);
    const fault = this.findFault(request);
    const reply =
      fault?.type === 'refuse'
        ? createError(fault.status, fault.code)
        : this.routeRequest(request, incoming.headers.authorization);
    if (fault?.type === 'delay') await fault.until;
    if (fault?.type === 'drop') response.destroy();
    else response.writeHead(reply.status).end(JSON.stringify(reply.body));
  }

  private routeRequest({ method, path, body, key }: LoggedRequest, authorization?: string): Reply {
    if (path.startsWith('/oauth/')) {
      return { status: 200, body: { access_token: this.accessToken, refresh_token: 'rotated' } };
    }
    if (authorization !== `Bearer ${this.accessToken}`) return createError(401, 'unauthenticated');
    if (path === '/api/v1/me') return { status: 200, body: this.me };

    const [route = '', cursor] = path
      .replace(`/api/v1/families/${this.familyId}/`, '')
      .split('?cursor=');
    if (route === 'sync') return this.pullChanges(cursor);
    const fields = body ? JSON.parse(body) : {};
    const [collection = '', id = fields.id] = route.split('/');
    return this.runOnce(key, () => this.writeRecord(method, collection, id, fields));
  }

  private runOnce(key: string | undefined, write: () => Reply): Reply {
    const reply = (key && this.repliesByKey.get(key)) || write();
    if (key && reply.status < 300) this.repliesByKey.set(key, reply);
    return reply;
  }

  private writeRecord(method: string, collection: string, id: string, fields: object): Reply {
    const existing = this.records.get(id)?.fields;
    const isCreate = method === 'POST' && 'id' in fields;
    if (isCreate && existing) return createError(409, 'already_exists');
    if (!isCreate && !existing) return createError(404, 'not_found');
    this.setRecord(collection, id, method === 'DELETE' ? null : { ...existing, ...fields });
    return { status: isCreate ? 201 : 200, body: { id } };
  }

  private pullChanges(cursor: string | undefined): Reply {
    const records: Record<string, object[]> = {};
    const removed_ids = [];
    for (const [id, { collection, revision, fields }] of this.records) {
      if (revision <= Number(cursor ?? 0)) continue;
      if (fields) (records[collection] ??= []).push(fields);
      else removed_ids.push(id);
    }
    const { revision } = this;
    const is_snapshot = cursor === undefined;
    return {
      status: 200,
      body: { cursor: String(revision), revision, is_snapshot, records, removed_ids },
    };
  }
}
