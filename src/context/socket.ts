export type SocketListeners = {
  onMessage: (data: string) => void;
  /** Also called, with code 1006, when the connection fails to open. */
  onClose: (code: number) => void;
};

export interface Socket {
  send(data: string): void;
  close(): void;
}

export type SocketOpener = (
  url: string,
  token: string,
  listeners: SocketListeners,
) => Socket;
