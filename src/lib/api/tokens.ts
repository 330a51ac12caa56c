import { create } from 'zustand';

import { ResponseError, NetworkError } from './errors';
import { sendHttpRequest } from './http';

import { i18n } from '@/i18n';
import { getServices } from '@/platform/services';

export const CLIENT_ID = 'porchlight-app';
const TOKENS_KEY = 'tokens';
const PENDING_REVOCATION_KEY = 'pendingRevocation';

interface Tokens {
  access_token: string;
  refresh_token: string;
}

/** tokens becomes null on sign-out, and when the server refuses a refresh. */
export const useTokens = create<{ tokens: Tokens | null }>(() => ({ tokens: null }));

let activeRefresh: Promise<void> | null = null;

function postOAuthForm(path: string, fields: Record<string, string>): Promise<unknown> {
  return sendHttpRequest({
    method: 'post',
    path,
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({ client_id: CLIENT_ID, ...fields }).toString(),
  });
}

export async function loadTokens(): Promise<void> {
  const stored = await getServices().secureStorage.getItem(TOKENS_KEY);
  useTokens.setState({ tokens: stored ? JSON.parse(stored) : null });
}

async function saveTokens({ access_token, refresh_token }: Tokens): Promise<void> {
  const tokens = { access_token, refresh_token };
  useTokens.setState({ tokens });
  await getServices().secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
}

export async function clearTokens(): Promise<void> {
  useTokens.setState({ tokens: null });
  await getServices().secureStorage.removeItem(TOKENS_KEY);
}

export async function exchangeCode(fields: {
  code: string;
  code_verifier: string;
  redirect_uri: string;
}): Promise<void> {
  const body = { grant_type: 'authorization_code', ...fields };
  await saveTokens((await postOAuthForm('/oauth/token', body)) as Tokens);
}

async function rotateTokens(tokens: Tokens): Promise<void> {
  const isCurrent = () => useTokens.getState().tokens === tokens;
  try {
    const body = { grant_type: 'refresh_token', refresh_token: tokens.refresh_token };
    const rotated = (await postOAuthForm('/oauth/token', body)) as Tokens;
    if (isCurrent()) await saveTokens(rotated);
  } catch (error) {
    const isRefused = error instanceof ResponseError && [400, 401].includes(error.status);
    if (!isRefused) throw new NetworkError(`Token refresh failed: ${String(error)}`);
    if (isCurrent()) await clearTokens();
  }
}

/** Replaces rejectedAccessToken. Concurrent callers share one request. */
export function refreshTokens(rejectedAccessToken: string): Promise<void> {
  const { tokens } = useTokens.getState();
  if (tokens?.access_token !== rejectedAccessToken) return Promise.resolve();
  activeRefresh ??= rotateTokens(tokens).finally(() => (activeRefresh = null));
  return activeRefresh;
}

function getAccessToken(): string {
  const { tokens } = useTokens.getState();
  if (tokens) return tokens.access_token;
  throw new ResponseError(401, { code: 'unauthenticated', message: i18n.t('common.signInAgain') });
}

/** Runs send with the access token, and once more with a fresh token after a 401. */
export async function withAccessToken<T>(send: (accessToken: string) => Promise<T>): Promise<T> {
  const accessToken = getAccessToken();
  try {
    return await send(accessToken);
  } catch (error) {
    if (!(error instanceof ResponseError && error.status === 401)) throw error;
    await refreshTokens(accessToken);
    return send(getAccessToken());
  }
}

/** Forgets the tokens now, and keeps the refresh token aside until the server has revoked it. */
export async function revokeTokens(): Promise<void> {
  const { tokens } = useTokens.getState();
  const { secureStorage } = getServices();
  if (tokens) await secureStorage.setItem(PENDING_REVOCATION_KEY, tokens.refresh_token);
  await clearTokens();
  void sendPendingRevocation();
}

export async function sendPendingRevocation(): Promise<void> {
  const { secureStorage } = getServices();
  const token = await secureStorage.getItem(PENDING_REVOCATION_KEY);
  if (!token) return;
  try {
    await postOAuthForm('/oauth/revoke', { token, token_type_hint: 'refresh_token' });
    await secureStorage.removeItem(PENDING_REVOCATION_KEY);
  } catch {
    // The next launch or reconnection tries again.
  }
}
