export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection fails, but not after the app's own `close`. */
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** Opens a WebSocket. Its events still arrive while Android's timers are stopped. */
export type OpenSocket = (url: string, listener: SocketListener) => Socket;

/** Adapts a standard WebSocket to `Socket`. */
export function connectSocket(webSocket: WebSocket, listener: SocketListener): Socket {
  webSocket.onopen = () => listener.onOpen();
  webSocket.onmessage = (event) => listener.onMessage(String(event.data));
  // A close event follows every error, and reports it.
  webSocket.onerror = () => {};
  webSocket.onclose = (event) => listener.onClose(event.code);
  return {
    send: (text) => webSocket.send(text),
    close() {
      webSocket.onopen = webSocket.onmessage = webSocket.onclose = null;
      webSocket.close();
    },
  };
}
