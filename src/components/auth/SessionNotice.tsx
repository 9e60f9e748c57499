import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { useSession } from "@/stores/session";

/** Says why the app returned to sign-in, if the observer did not sign out. */
export function SessionNotice(): ReactNode {
  const { t } = useTranslation();
  const { status } = useSession();
  if (status !== "expired" && status !== "disabled") return null;
  return (
    <Banner
      isAlert
      tone={status === "expired" ? "warning" : "danger"}
      icon={status === "expired" ? "time-outline" : "ban"}
      title={t(`auth.session.${status}.title`)}
      message={t(`auth.session.${status}.message`)}
    />
  );
}
