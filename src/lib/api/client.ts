import { ResponseError, NetworkError } from './errors';
import { sendHttpRequest } from './http';
import { withAccessToken } from './tokens';
import type { Method, Path, RequestBody, ResponseBody } from './types';

import { i18n } from '@/i18n';

export type Query = Record<string, string | number | boolean | null | undefined>;

/** An authorized JSON request to a concrete path. Prefer the typed callApi. */
export function sendJson(
  method: Method,
  path: string,
  { body, query = {}, headers }: { body?: unknown; query?: Query; headers?: object } = {},
): Promise<unknown> {
  const queryString = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  const hasBody = method !== 'get' && method !== 'delete';
  return withAccessToken((accessToken) =>
    sendHttpRequest({
      method,
      path: queryString ? `${path}?${queryString}` : path,
      headers: {
        Authorization: `Bearer ${accessToken}`,
        ...(hasBody && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: hasBody ? JSON.stringify(body ?? {}) : undefined,
    }),
  );
}

export function fillPath(template: string, parameters: Record<string, string | undefined>): string {
  return template.replace(/\{(\w+)\}/g, (_match, name: string) => {
    const value = parameters[name];
    if (value === undefined) throw new Error(`Parameter ${name} is missing for ${template}`);
    return encodeURIComponent(value);
  });
}

/** A request that needs a connection and fails at once without one. Other writes are queued. */
export function callApi<M extends Method, P extends Path>(
  method: M,
  path: P,
  options: { params?: Record<string, string>; query?: Query; body?: RequestBody<P, M> } = {},
): Promise<ResponseBody<P, M>> {
  const response = sendJson(method, fillPath(path, options.params ?? {}), options);
  return response as Promise<ResponseBody<P, M>>;
}

/** The text to show the user for a failed request. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ResponseError) return error.body.message;
  return i18n.t(error instanceof NetworkError ? 'common.needsConnection' : 'common.unknownError');
}
