import { AuthRequest, makeRedirectUri, Prompt } from 'expo-auth-session';

import { i18n } from '@/i18n';
import { OfflineError } from '@/lib/api/errors';
import { CLIENT_ID, exchangeCode } from '@/lib/api/tokens';
import { refreshMe } from '@/lib/session';
import { getServices } from '@/platform/services';
import { useConnection } from '@/store/connection';

/** Runs the authorization-code flow with PKCE in the system browser. Closing it is no error. */
export async function signIn(): Promise<void> {
  if (!useConnection.getState().isConnected) throw new OfflineError();
  const request = new AuthRequest({
    clientId: CLIENT_ID,
    redirectUri: makeRedirectUri({ scheme: 'porchlight', path: 'oauth' }),
    // Without this, the browser's cookie could sign the phone's previous user back in.
    prompt: Prompt.Login,
    extraParams: { ui_locales: i18n.language },
  });
  const result = await request.promptAsync(
    { authorizationEndpoint: `${getServices().apiUrl}/oauth/authorize` },
    { preferEphemeralSession: true },
  );
  if (result.type === 'error') throw result.error;
  if (result.type !== 'success') return;

  await exchangeCode({
    code: result.params.code ?? '',
    code_verifier: request.codeVerifier ?? '',
    redirect_uri: request.redirectUri,
  });
  await refreshMe();
}
