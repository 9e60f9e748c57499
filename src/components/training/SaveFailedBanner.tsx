import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";

export function SaveFailedBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      isAlert
      tone="danger"
      icon="alert-circle"
      title={t("training.saveFailed.title")}
      message={t("training.saveFailed.message")}
    />
  );
}
