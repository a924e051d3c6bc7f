import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Calls the listener if the device is online now, and each time that it comes back online. */
  whenOnline(listener: () => void): () => void;
}

export function createConnectivity(): Connectivity {
  // Otherwise netinfo asks a Google server every minute whether the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    whenOnline(listener) {
      let wasOnline = false;
      return NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected && !wasOnline) {
          listener();
        }
        wasOnline = isConnected === true;
      });
    },
  };
}
