import { router } from "expo-router";
import { useEffect } from "react";

import { parseTap } from "@/lib/push/events";
import { useObserver } from "@/stores/session";

/** Opens the screen that a tapped notification points to, including the tap that started the app. */
export function useNotificationTaps(): void {
  const { services, sync } = useObserver();

  useEffect(
    () =>
      services.push.onTap((payload) => {
        const tap = parseTap(payload);
        if (tap?.type === "message") {
          // The notification can be ahead of the message itself.
          void sync();
          router.push({ pathname: "/message/[messageId]", params: { messageId: tap.messageId } });
        } else if (tap?.type === "reminder") {
          router.navigate({ pathname: "/report/[formId]", params: { formId: tap.formId } });
        }
      }),
    [services, sync],
  );
}
