import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export const isOnline = async (): Promise<boolean> => (await getNetworkStateAsync()).isInternetReachable === true;

export function onOnline(listener: () => void): void {
  addNetworkStateListener(({ isInternetReachable }) => isInternetReachable && listener());
}
