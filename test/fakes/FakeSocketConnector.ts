import type {
  SocketConnector,
  SocketListener,
} from '../../src/domain/device/SocketConnector';
import type { Schema } from '../../src/domain/schema';

/** Plays the server side of the most recently opened socket. */
export class FakeSocketConnector implements SocketConnector {
  readonly sentFrames: string[] = [];
  openCount = 0;

  private listener?: SocketListener;

  openSocket(_url: string, listener: SocketListener) {
    this.listener = listener;
    this.openCount += 1;
    return {
      send: (text: string) => this.sentFrames.push(text),
      close: () => listener.onClose(),
    };
  }

  acceptConnection(): void {
    this.listener?.onOpen();
  }

  emitEvent(event: Schema<'SocketEvent'>): void {
    this.listener?.onFrame(JSON.stringify(event));
  }

  dropConnection(): void {
    this.listener?.onClose();
  }
}
