import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import type { SignInFailure } from "@/lib/sync/sessionManager";

interface FailureBannerProps {
  failure: SignInFailure;
  /** Replaces the failure's own title. */
  title?: string;
}

/** Says why a sign-in or a password reset failed. */
export function FailureBanner({ failure, title }: FailureBannerProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = failure === "offline";
  return (
    <Banner
      isAlert
      tone={isOffline ? "warning" : "danger"}
      icon={isOffline ? "cloud-offline-outline" : "alert-circle"}
      title={title ?? t(`auth.failures.${failure}.title`)}
      message={t(`auth.failures.${failure}.message`)}
    />
  );
}
