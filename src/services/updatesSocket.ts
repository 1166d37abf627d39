export interface SocketListeners {
  onMessage: (data: unknown) => void;
  /** Also called when the connection could not be opened. */
  onClose: () => void;
}

/** Opens the server's `/updates` socket. The returned function closes it without `onClose`. */
export type OpenUpdatesSocket = (listeners: SocketListeners) => () => void;

export function createUpdatesSocketOpener(apiUrl: string): OpenUpdatesSocket {
  const url = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/updates`;

  return ({ onMessage, onClose }) => {
    const socket = new WebSocket(url);
    socket.onmessage = ({ data }) => onMessage(data);
    socket.onclose = onClose;
    return () => {
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    };
  };
}
