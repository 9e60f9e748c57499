import { hasElapsed } from "@/lib/clock/elapsed";
import type { Socket } from "@/lib/device/socket";
import { logError } from "@/lib/log";
import type { ObserverContext } from "@/lib/observer/context";

const FIRST_RECONNECT_DELAY_MS = 2_000;
const MAX_RECONNECT_DELAY_MS = 60_000;
const SILENCE_TIMEOUT_MS = 20_000;
const TOKEN_REFUSED_CODE = 4401;

interface EventSocketListener {
  onFrame(frame: unknown): void;
  /** Events may have been lost since the previous connection ended. */
  onReconnected(): void;
  /** True while the server sends heartbeats, so that silence means a dead connection. */
  expectsHeartbeats(): boolean;
}

export interface EventSocket {
  /** Connects or drops a dead connection if that is due, for a phone whose timers are stopped. */
  checkDeadlines(): void;
  stop(): void;
}

/** Doubles with each failure. `random`, from 0 to 1, keeps phones from returning all at once. */
export function getReconnectDelayMs(failureCount: number, random: number): number {
  const delayMs = FIRST_RECONNECT_DELAY_MS * 2 ** (failureCount - 1);
  return Math.min(delayMs, MAX_RECONNECT_DELAY_MS) * (0.5 + random / 2);
}

/** Keeps the WebSocket /events open while the observer is signed in and the phone has a network. */
export function startEventSocket(
  context: ObserverContext,
  listener: EventSocketListener,
): EventSocket {
  const { apiUrl, clock, lifecycle, network, openSocket } = context.services;
  let socket: Socket | null = null;
  let isAccepted = false;
  let failureCount = 0;
  let wait = { startedAt: clock.getTime(), durationMs: 0 };
  let cancelTimer: (() => void) | undefined;

  /** Without a socket, the wait is for the next attempt; with one, it is for the next frame. */
  function startWait(durationMs: number): void {
    cancelTimer?.();
    wait = { startedAt: clock.getTime(), durationMs };
    cancelTimer = clock.setTimeout(handleDeadline, durationMs);
  }

  function closeSocket(): void {
    cancelTimer?.();
    socket?.close();
    socket = null;
    isAccepted = false;
  }

  function handleFailure(): void {
    closeSocket();
    failureCount += 1;
    startWait(getReconnectDelayMs(failureCount, Math.random()));
  }

  function handleFrame(text: string): void {
    if (failureCount > 0) listener.onReconnected();
    failureCount = 0;
    isAccepted = true;
    startWait(SILENCE_TIMEOUT_MS);
    try {
      listener.onFrame(JSON.parse(text));
    } catch (error) {
      logError("Handling a WebSocket frame", error);
    }
  }

  async function sendToken(openedSocket: Socket): Promise<void> {
    try {
      const token = await context.api.getToken();
      if (socket === openedSocket) openedSocket.send(JSON.stringify({ token }));
    } catch (error) {
      logError("Authenticating the WebSocket", error);
    }
  }

  function connect(): void {
    closeSocket();
    if (!network.isConnected() || !context.authorization.getState().isAuthorized) return;
    const newSocket = openSocket(`${apiUrl.replace(/^http/, "ws")}/events`, {
      onOpen: () => void sendToken(newSocket),
      onMessage: handleFrame,
      onClose(code) {
        handleFailure();
        // An HTTP request learns why the token was refused, and ends the session accordingly.
        if (code === TOKEN_REFUSED_CODE) void context.sync();
      },
    });
    socket = newSocket;
    startWait(SILENCE_TIMEOUT_MS);
  }

  function handleDeadline(): void {
    if (!socket) connect();
    else if (!isAccepted || listener.expectsHeartbeats()) handleFailure();
  }

  const subscriptions = [
    network.subscribe(connect),
    context.authorization.subscribe(connect),
    lifecycle.subscribe((isForeground) => {
      if (isForeground && !socket) connect();
    }),
  ];
  connect();

  return {
    checkDeadlines() {
      const isIdle = isAccepted && !listener.expectsHeartbeats();
      // The first heartbeat of an alarm gets the whole timeout, however long the socket was idle.
      if (isIdle) wait.startedAt = clock.getTime();
      else if (hasElapsed(wait.startedAt, clock.getTime(), wait.durationMs)) handleDeadline();
    },
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      closeSocket();
    },
  };
}
