import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../context/deviceTypes';

// The reachability check polls a Google URL. The link state needs no request.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network: NetworkMonitor = {
  subscribe(listener) {
    // `isConnected` is null while unknown, which must not stop requests.
    return NetInfo.addEventListener(({isConnected}) =>
      listener(isConnected ?? true),
    );
  },
};
