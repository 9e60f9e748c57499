import { runDetached } from "@/lib/log";
import type { ObserverContext } from "@/lib/observer/context";
import { disableTracking } from "@/lib/tracking/trackingState";

import { createDelayedSync } from "./delayedSync";
import { type ObserverEvent, parseEvent } from "./events";
import { startEventSocket } from "./eventSocket";

const REMEMBERED_EVENT_COUNT = 100;
/** A restart of the server disconnects every phone at the same moment. */
const RECONNECT_SYNC_WITHIN_SEC = 30;

interface AlarmCallbacks {
  processTick(): Promise<void>;
  expectsHeartbeats(): boolean;
  onAlarmResolved(): Promise<void>;
}

export interface EventListener {
  /** Does what an overdue timer would do, for a phone whose timers are stopped. */
  checkDeadlines(): void;
  stop(): void;
}

type Source = "socket" | "push";

/** Handles the server's events, from the WebSocket and from the operating system's pushes. */
export function startEventListener(
  context: ObserverContext,
  { processTick, expectsHeartbeats, onAlarmResolved }: AlarmCallbacks,
): EventListener {
  const { lifecycle, notifications, push } = context.services;
  const delayedSync = createDelayedSync(context);
  let handledIds: string[] = [];

  /** Apart from tracking-off, an event only prompts a sync, so a late one changes nothing. */
  async function applyEvent(event: ObserverEvent, source: Source): Promise<void> {
    if (event.type === "sos-resolved") return onAlarmResolved();
    if (event.type === "tracking-changed" && !event.enabled) disableTracking(context);

    // In the background a timer may never fire, and the team is waiting for a location.
    const isAboutLocation = event.type === "tracking-changed" || event.type === "location-request";
    // The system suspends the app when a push has been handled, so its sync has to end first.
    const isImmediatePush = source === "push" && event.syncWithinSec === 0;
    if ((isAboutLocation || isImmediatePush) && !lifecycle.isForeground()) return context.sync();
    delayedSync.schedule(event.syncWithinSec);

    // The operating system shows a push by itself, but only while the app is in the background.
    if (event.type === "message" && (source === "socket" || lifecycle.isForeground())) {
      const { type, messageId, title, body } = event;
      const data = { type, messageId };
      await notifications.show({ id: messageId, channel: "messages", title, body, data });
    }
  }

  async function handlePayload(payload: unknown, source: Source): Promise<void> {
    const event = parseEvent(payload);
    if (event && event.type !== "heartbeat" && !handledIds.includes(event.id)) {
      handledIds = [event.id, ...handledIds].slice(0, REMEMBERED_EVENT_COUNT);
      await applyEvent(event, source);
    }
    await processTick();
  }

  const unsubscribe = push.onMessage((payload) => handlePayload(payload, "push"));
  const socket = startEventSocket(context, {
    onFrame: (frame) => runDetached("Handling an event", handlePayload(frame, "socket")),
    onReconnected: () => delayedSync.schedule(RECONNECT_SYNC_WITHIN_SEC),
    expectsHeartbeats,
  });

  return {
    checkDeadlines() {
      socket.checkDeadlines();
      delayedSync.checkDeadline();
    },
    stop() {
      unsubscribe();
      socket.stop();
      delayedSync.cancel();
    },
  };
}
