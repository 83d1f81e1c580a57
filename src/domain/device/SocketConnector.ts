export interface SocketListener {
  onOpen(): void;
  onFrame(text: string): void;
  onClose(): void;
}

export interface SocketConnection {
  send(text: string): void;
  close(): void;
}

export interface SocketConnector {
  openSocket(url: string, listener: SocketListener): SocketConnection;
}
