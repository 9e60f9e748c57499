import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/stores/connectivity";

import { Banner } from "./Banner";

/** Renders nothing while the phone is online. */
export function OfflineBanner({ title }: { title?: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Banner tone="warning" icon="cloud-offline-outline" title={title ?? t("common.offline")} />
  );
}
