import { signIn } from './signIn';

import { OfflineError } from '@/lib/api/errors';
import { useConnection } from '@/store/connection';

test('offline, signing in fails before the browser opens', async () => {
  useConnection.setState({ isConnected: false });

  await expect(signIn()).rejects.toBeInstanceOf(OfflineError);
});
