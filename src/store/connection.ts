import { create } from 'zustand';

interface ConnectionState {
  /** What the operating system reports. */
  isConnected: boolean;
  /** False while the latest request got no response. */
  isServerReachable: boolean;
}

export const useConnection = create<ConnectionState>(() => ({
  isConnected: true,
  isServerReachable: true,
}));

export function useIsOffline(): boolean {
  return useConnection((state) => !state.isConnected || !state.isServerReachable);
}
