import NetInfo from '@react-native-community/netinfo';

export const createNetworkStatus = () => {
  // By default the library polls a Google URL on iOS to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // `isConnected` is null while unknown, when a request is worth trying.
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected ?? true),
      ),
  };
};
