import { createBufferedListeners, createListeners } from "@/lib/device/listeners";
import type { PushPayload, PushService } from "@/lib/device/push";

import type { FakeProcess } from "./fakes/process";
import type { FakeScheduler } from "./fakes/scheduler";

export interface FakePush {
  service: PushService;
  /**
   * Delivers a message, tracking-changed, location-request or sos-resolved event. Resolves when
   * the app has handled it, or when its time in the background has run out.
   */
  emit(event: PushPayload): Promise<void>;
  /** Taps the notification that carries `payload`, which brings the app to the foreground. */
  tap(payload: PushPayload): void;
}

export function createFakePush(process: FakeProcess, scheduler: FakeScheduler): FakePush {
  const messages = createListeners<PushPayload>();
  const taps = createBufferedListeners<PushPayload>();
  return {
    service: {
      register: () => process.call(() => process.state.getState().pushToken),
      onMessage: messages.subscribe,
      onTap: taps.subscribe,
    },
    emit: (event) => scheduler.runBackgroundTask(() => messages.emit(event)),
    tap(payload) {
      process.state.setState({ isLocked: false, isAppInFront: true });
      taps.emit(payload);
    },
  };
}
