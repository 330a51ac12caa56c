import type { Schemas } from './types';

/** The server answered with an error status. body.message is in the user's language. */
export class ResponseError extends Error {
  constructor(
    readonly status: number,
    readonly body: Schemas['Error'],
  ) {
    super(`Request failed with status ${status} and code ${body.code}`);
    this.name = 'ResponseError';
  }
}

/** No answer: the phone is offline, the connection failed, or the request timed out. */
export class NetworkError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'NetworkError';
  }
}

/** The phone is offline, so the request was certainly not sent. */
export class OfflineError extends NetworkError {
  constructor() {
    super('The phone is offline');
  }
}

export function hasErrorCode(error: unknown, code: string): error is ResponseError {
  return error instanceof ResponseError && error.body.code === code;
}
