import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetwork } from './network';

test('the connection is read again on return to the foreground', () => {
  createNetwork('http://127.0.0.1').subscribe(jest.fn());
  const [, handleAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  handleAppState('background');
  handleAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
