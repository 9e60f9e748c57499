import { connectSocket, type OpenSocket } from "@/lib/device/socket";

import type { FakeProcess } from "./process";
import type { PhoneState } from "./state";

const ABNORMAL_CLOSURE = 1006;

function isServerReachable({ networkMode }: PhoneState): boolean {
  return networkMode === "online" || networkMode === "slow";
}

/** A real WebSocket that closes when the fake network fails. */
export function createFakeOpenSocket(
  process: FakeProcess,
  createWebSocket: (url: string) => WebSocket,
): OpenSocket {
  return (url, listener) => {
    if (!process.isAlive() || !isServerReachable(process.state.getState())) {
      const close = process.clock.setTimeout(() => listener.onClose(ABNORMAL_CLOSURE), 0);
      return { send: () => {}, close };
    }

    let endHandshake = (): void => {};
    void process.trackIo(new Promise<void>((resolve) => (endHandshake = resolve)));
    const socket = connectSocket(createWebSocket(url), {
      onOpen() {
        listener.onOpen();
        endHandshake();
      },
      onMessage: (text) => listener.onMessage(text),
      onClose: closeAndReport,
    });
    const cleanUps = [
      process.onKill(close),
      process.watch(isServerReachable, () => closeAndReport(ABNORMAL_CLOSURE)),
      socket.close,
      endHandshake,
    ];

    function close(): void {
      for (const cleanUp of cleanUps.splice(0)) cleanUp();
    }

    function closeAndReport(code: number): void {
      close();
      listener.onClose(code);
    }

    return { send: socket.send, close };
  };
}
