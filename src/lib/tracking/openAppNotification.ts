import { i18n } from "@/lib/i18n/i18n";
import type { ObserverContext } from "@/lib/observer/context";

import type { LocationStatus } from "./locationUpdates";

const NOTIFICATION_ID = "open-app-for-tracking";

/** Asks the observer to open the app while tracking cannot run fully from the background. */
export async function updateOpenAppNotification(
  context: ObserverContext,
  { purpose, mode }: LocationStatus,
): Promise<void> {
  const { notifications, lifecycle } = context.services;
  if (purpose !== "tracking" || mode === "full" || lifecycle.isForeground()) {
    return notifications.cancel(NOTIFICATION_ID);
  }
  await notifications.show({
    id: NOTIFICATION_ID,
    channel: "safety",
    title: i18n.t("sos.tracking.openApp.title"),
    body: i18n.t("sos.tracking.openApp.body"),
    data: {},
  });
}
