import {limits} from '@foyer/contract';
import axios, {type AxiosAdapter} from 'axios';
import {delay, noop} from 'es-toolkit';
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

export function canReachServer(phone: SimulatedPhone): boolean {
  return ['online', 'noSockets'].includes(phone.getState().network);
}

export function createHttpAdapter(phone: SimulatedPhone): AxiosAdapter {
  return async config => {
    const {network} = phone.getState();
    if (canReachServer(phone)) {
      return axios.getAdapter('xhr')(config);
    }
    if (network === 'portal') {
      return {
        config,
        status: 401,
        statusText: 'Unauthorized',
        headers: {},
        data: '<h1>Sign in to the venue Wi-Fi</h1>',
      };
    }
    await delay(network === 'hanging' ? limits.requestTimeoutMs : 0);
    throw new Error(`The simulated network is ${network}`);
  };
}
