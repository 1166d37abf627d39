import type { OpenUpdatesSocket, SocketListeners } from '@/services/updatesSocket';

/** The server's end of the `/updates` socket, in process. */
export class FakeUpdatesServer {
  readonly openSockets = new Set<SocketListeners>();
  connectionCount = 0;

  readonly openSocket: OpenUpdatesSocket = (listeners) => {
    this.connectionCount += 1;
    this.openSockets.add(listeners);
    return () => void this.openSockets.delete(listeners);
  };

  sendMessage(data: unknown): void {
    for (const { onMessage } of this.openSockets) onMessage(data);
  }

  dropConnections(): void {
    for (const listeners of this.openSockets) {
      this.openSockets.delete(listeners);
      listeners.onClose();
    }
  }
}
