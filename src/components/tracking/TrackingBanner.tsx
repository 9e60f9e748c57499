import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/Banner";
import { getTrackingStore, isTrackingOn } from "@/lib/tracking/trackingState";
import { useObserver } from "@/stores/session";

export function TrackingBanner(): ReactNode {
  const { t } = useTranslation();
  const observer = useObserver();
  // The location task stops at `endsAt`, so its status also renews this banner.
  const mode = useStore(observer.safety.location.store, (status) => status.mode);
  const isOn = useStore(getTrackingStore(observer), () => isTrackingOn(observer));

  if (!isOn || mode === "off") return null;
  if (mode !== "unavailable") {
    return <Banner tone="info" icon="navigate" title={t("sos.tracking.on")} />;
  }
  return (
    <Banner
      tone="warning"
      icon="navigate-outline"
      title={t("sos.tracking.unavailable")}
      message={t("sos.tracking.unavailableDetail")}
      onPress={() => router.push("/permissions")}
    />
  );
}
