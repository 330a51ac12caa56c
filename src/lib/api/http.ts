import { ResponseError, NetworkError, OfflineError } from './errors';

import { i18n } from '@/i18n';
import { getServices } from '@/platform/services';
import { useConnection } from '@/store/connection';

export const REQUEST_TIMEOUT_MS = 15_000;

interface HttpRequest {
  method: string;
  path: string;
  headers?: Record<string, string>;
  body?: string | FormData;
  timeoutMs?: number;
}

export function requireConnection(): void {
  if (!useConnection.getState().isConnected) throw new OfflineError();
}

async function fetchText({ method, path, headers, body, timeoutMs }: HttpRequest) {
  requireConnection();
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs ?? REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(getServices().apiUrl + path, {
      method: method.toUpperCase(),
      headers: { 'Accept-Language': i18n.language, ...headers },
      body,
      credentials: 'omit',
      signal: controller.signal,
    });
    const text = await response.text();
    useConnection.setState({ isServerReachable: true });
    return { status: response.status, text };
  } catch (error) {
    useConnection.setState({ isServerReachable: false });
    throw new NetworkError(`${method} request got no response: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}

/** Returns the parsed body of a 2xx response, and throws ResponseError for any other status. */
export function parseResponse(status: number, text: string): unknown {
  const isSuccess = status >= 200 && status < 300;
  let body: unknown;
  try {
    body = text === '' ? undefined : JSON.parse(text);
  } catch {
    // A captive portal answers 200 with a page; the request never reached the server.
    if (isSuccess) throw new NetworkError(`Response with status ${status} is not JSON`);
  }
  if (isSuccess) return body;
  const fallback = { code: 'server_error', message: i18n.t('common.serverError') };
  throw new ResponseError(status, { ...fallback, ...(body as object | undefined) });
}

export async function sendHttpRequest(request: HttpRequest): Promise<unknown> {
  const { status, text } = await fetchText(request);
  return parseResponse(status, text);
}
