import { create } from 'zustand';

type Status = 'online' | 'no_internet' | 'server_unreachable';

/** Online means that our server answers. What the device says of its network only explains why it does not. */
export const useConnection = create<{ status: Status }>(() => ({ status: 'online' }));

let deviceHasNetwork = true;

export const isOnline = () => useConnection.getState().status === 'online';

export function reportReachable(reachable: boolean): void {
  const cause = deviceHasNetwork ? 'server_unreachable' : 'no_internet';
  const status = reachable ? 'online' : cause;
  if (status !== useConnection.getState().status) useConnection.setState({ status });
}

export function reportDeviceNetwork(hasNetwork: boolean): void {
  deviceHasNetwork = hasNetwork;
  reportReachable(isOnline());
}

export function onBackOnline(listener: () => void): () => void {
  return useConnection.subscribe(() => isOnline() && listener());
}
