import type { ReactNode } from "react";

import { AlarmScreen } from "@/components/sos/AlarmScreen";
import { useAlarmScreenClosing } from "@/hooks/useAlarmNavigation";

export default function AlarmRoute(): ReactNode {
  useAlarmScreenClosing();
  return <AlarmScreen canNavigate />;
}
