import type { LocalNotification, Notifications } from "@/lib/device/notifications";

import type { FakeProcess } from "./process";
import type { PhoneState } from "./state";

/** A longer delay overflows a JavaScript timer, which then fires at once. */
const MAX_DELAY_MS = 2 ** 31 - 1;

export function createFakeNotifications(process: FakeProcess): Notifications {
  const { state } = process;
  let cancelTimers: (() => void)[] = [];

  function cancel(id: string): void {
    state.setState((phone) => ({
      shownNotifications: phone.shownNotifications.filter((other) => other.id !== id),
      scheduledNotifications: phone.scheduledNotifications.filter((other) => other.id !== id),
    }));
  }

  function show(notification: LocalNotification): void {
    cancel(notification.id);
    const { permissions, shownNotifications } = state.getState();
    if (permissions.notifications !== "granted") return;
    state.setState({ shownNotifications: [...shownNotifications, notification] });
  }

  function setTimers(scheduled: PhoneState["scheduledNotifications"]): void {
    for (const cancelTimer of cancelTimers) cancelTimer();
    cancelTimers = scheduled.map(({ deviceTime, ...notification }) => {
      const showTime = deviceTime + state.getState().notificationDelayMs;
      const delayMs = Math.min(showTime - process.getDeviceTime(), MAX_DELAY_MS);
      return process.clock.setTimeout(() => show(notification), delayMs);
    });
  }

  setTimers(state.getState().scheduledNotifications);
  process.watch((phone) => phone.scheduledNotifications, setTimers);

  return {
    setChannelNames: () => process.call(() => {}),
    show: (notification) => process.call(() => show(notification)),
    schedule: (notification, deviceTime) =>
      process.call(() => {
        const others = state
          .getState()
          .scheduledNotifications.filter(({ id }) => id !== notification.id);
        state.setState({ scheduledNotifications: [...others, { ...notification, deviceTime }] });
      }),
    getScheduledIds: () =>
      process.call(() => state.getState().scheduledNotifications.map(({ id }) => id)),
    cancel: (id) => process.call(() => cancel(id)),
  };
}
