import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLoadState, useRefresh } from "@/hooks/useSync";
import type { Resource } from "@/lib/observer/context";
import { useIsOnline } from "@/stores/connectivity";

import { Button } from "./Button";
import { IllustratedState } from "./IllustratedState";
import { Skeleton } from "./Skeleton";

/** Shows `children` once the phone holds `resource`; until then a skeleton, or Retry. */
export function LoadGate({
  resource,
  children,
}: {
  resource: Resource;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const loadState = useLoadState(resource);
  const isOnline = useIsOnline();
  const { isRefreshing, refresh } = useRefresh();

  if (loadState === "ready") return children;
  if (loadState === "loading") return <Skeleton />;
  return (
    <IllustratedState
      scene={isOnline ? "error" : "offline"}
      title={t(isOnline ? "common.loadFailed.title" : "common.loadFailed.offlineTitle")}
      message={t(isOnline ? "common.loadFailed.message" : "common.loadFailed.offlineMessage")}
    >
      <Button label={t("common.retry")} icon="refresh" isLoading={isRefreshing} onPress={refresh} />
    </IllustratedState>
  );
}
