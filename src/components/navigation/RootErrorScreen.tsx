import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";

import { AlarmScreen } from "@/components/sos/AlarmScreen";
import { useIsAlarmRunning } from "@/hooks/useAlarm";
import { useDeliveryAnnouncement } from "@/hooks/useDeliveryAnnouncement";
import { useSession } from "@/stores/session";

import { ErrorScreen } from "./ErrorScreen";

/** It mounts no camera view, which may be what failed, so the alarm records sound only. */
function AlarmOrErrorScreen(props: ErrorBoundaryProps): ReactNode {
  useDeliveryAnnouncement();
  if (useIsAlarmRunning()) return <AlarmScreen canNavigate={false} />;
  return <ErrorScreen {...props} hasBackButton={false} />;
}

/** Replaces the navigator, so an alarm raised here has no route to open and is shown in place. */
export function RootErrorScreen(props: ErrorBoundaryProps): ReactNode {
  return useSession().observer ? (
    <AlarmOrErrorScreen {...props} />
  ) : (
    <ErrorScreen {...props} hasBackButton={false} />
  );
}
