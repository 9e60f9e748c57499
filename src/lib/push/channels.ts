import type { Notifications } from "@/lib/device/notifications";
import { i18n } from "@/lib/i18n/i18n";
import { runDetached } from "@/lib/log";

/** Keeps Android's notification channels named in the app's language. Returns the stop function. */
export function startChannelNameUpdates(notifications: Notifications): () => void {
  function updateChannelNames(): void {
    const names = i18n.t("permissions.channels", { returnObjects: true });
    runDetached("Naming the notification channels", notifications.setChannelNames(names));
  }

  updateChannelNames();
  i18n.on("languageChanged", updateChannelNames);
  return () => i18n.off("languageChanged", updateChannelNames);
}
