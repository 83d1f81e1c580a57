import type { SocketConnector } from '../../domain/device/SocketConnector';

export const webSocketConnector: SocketConnector = {
  openSocket(url, listener) {
    const socket = new WebSocket(url);
    socket.onopen = () => listener.onOpen();
    socket.onmessage = event => listener.onFrame(String(event.data));
    socket.onclose = () => listener.onClose();
    return socket;
  },
};
