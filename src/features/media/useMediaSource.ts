import type { ImageSource } from 'expo-image';
import { useMemo, useState } from 'react';

import { callApi } from '@/lib/api/client';
import { getMediaFileName, getMediaUrl } from '@/lib/api/media';
import { useTokens } from '@/lib/api/tokens';
import { getServices } from '@/platform/services';
import { useIsOffline } from '@/store/connection';
import { useReplica } from '@/store/records';

let activeTokenCheck: Promise<unknown> | null = null;

/** An image loader hides the status code. Any API request renews an expired token. */
function renewExpiredToken(): Promise<unknown> {
  activeTokenCheck ??= callApi('get', '/api/v1/me')
    .catch(() => undefined)
    .finally(() => (activeTokenCheck = null));
  return activeTokenCheck;
}

/** The saved file while the phone has it, and the server's image otherwise. */
export function useMediaSource(mediaKey: string, size: 'full' | 'thumbnail') {
  const { familyId } = useReplica();
  const accessToken = useTokens(({ tokens }) => tokens?.access_token);
  const isOffline = useIsOffline();
  const [failure, setFailure] = useState<{ source: ImageSource; isOffline: boolean } | null>(null);

  const source = useMemo((): ImageSource => {
    const fileUri = getServices().images.findFileUri(getMediaFileName(familyId, mediaKey));
    if (fileUri) return { uri: fileUri };
    return {
      uri: getMediaUrl(mediaKey, size),
      headers: { Authorization: `Bearer ${accessToken}` },
    };
  }, [familyId, mediaKey, size, accessToken]);

  async function handleError(): Promise<void> {
    await renewExpiredToken();
    setFailure({ source, isOffline });
  }

  return {
    source,
    /** Changes with the token, because a failed loader does not notice new headers. */
    loaderKey: accessToken,
    /** Resets by itself with a new token, and when the connection changes. */
    hasFailed: failure?.source === source && failure.isOffline === isOffline,
    handleError: () => void handleError(),
    retryLoad: () => setFailure(null),
  };
}
