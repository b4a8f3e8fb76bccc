import type {Socket, SocketListeners} from '../context/socket';

const ABNORMAL_CLOSE_CODE = 1006;

export function openSocket(
  url: string,
  token: string,
  {onMessage, onClose}: SocketListeners,
): Socket {
  const webSocket = new WebSocket(url, null, {
    headers: {Authorization: `Bearer ${token}`},
  });
  webSocket.onmessage = ({data}) => onMessage(String(data));
  // React Native follows every `error` event with a `close` event.
  webSocket.onclose = ({code}) => onClose(code ?? ABNORMAL_CLOSE_CODE);

  return {
    send(data) {
      if (webSocket.readyState === WebSocket.OPEN) {
        webSocket.send(data);
      }
    },

    close() {
      webSocket.onmessage = null;
      // Android ignores `close` during the handshake and opens the connection anyway.
      webSocket.onopen = () => webSocket.close();
      webSocket.close();
    },
  };
}
