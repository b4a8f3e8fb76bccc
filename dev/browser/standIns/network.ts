import {noop} from 'es-toolkit';
import type {NetworkMonitor} from '../../../src/context/deviceTypes';
import type {SocketOpener} from '../../../src/context/socket';
import type {SimulatedPhone} from '../simulatedPhone';

const ABNORMAL_CLOSURE = 1006;

export function createNetworkMonitor(phone: SimulatedPhone): NetworkMonitor {
  return {
    subscribe(listener) {
      const reportState = (): void =>
        listener(phone.getState().network !== 'offline');
      reportState();
      return phone.subscribeToState(reportState);
    },
  };
}

export function createSocketOpener(phone: SimulatedPhone): SocketOpener {
  const isBlocked = (): boolean => phone.getState().network !== 'online';

  return (url, token, {onMessage, onClose}) => {
    if (isBlocked()) {
      setTimeout(() => onClose(ABNORMAL_CLOSURE));
      return {send: noop, close: noop};
    }
    const socket = new WebSocket(url, token);
    const unsubscribe = phone.subscribeToState(
      () => isBlocked() && socket.close(),
    );
    socket.onmessage = event => onMessage(event.data);
    socket.onclose = event => {
      unsubscribe();
      onClose(event.code);
    };
    return socket;
  };
}
