import NetInfo, {
  type NetInfoChangeHandler,
  type NetInfoState,
} from '@react-native-community/netinfo';

/** Makes NetInfo report a connection. Returns the function that changes it. */
export function mockConnectivity() {
  const listeners = new Set<NetInfoChangeHandler>();
  let state = { isConnected: true } as NetInfoState;
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  });
  return function setConnected(isConnected: boolean) {
    state = { isConnected } as NetInfoState;
    listeners.forEach((listener) => listener(state));
  };
}
