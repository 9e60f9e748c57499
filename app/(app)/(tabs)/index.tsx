import type { ReactNode } from "react";

import { HomeTiles } from "@/components/home/HomeTiles";
import { ProfileButton } from "@/components/home/ProfileButton";
import { PermissionsBanner } from "@/components/permissions/PermissionsBanner";
import { IncidentButton } from "@/components/reports/IncidentButton";
import { NextReportCard } from "@/components/reports/NextReportCard";
import { SosHomeButton } from "@/components/sos/SosHomeButton";
import { PackageTile } from "@/components/station/PackageTile";
import { TrackingBanner } from "@/components/tracking/TrackingBanner";
import { LoadGate } from "@/components/ui/LoadGate";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { Screen } from "@/components/ui/Screen";
import { useGreeting } from "@/hooks/useGreeting";
import { useRefresh } from "@/hooks/useSync";

export default function HomeScreen(): ReactNode {
  const { title, subtitle } = useGreeting();
  const refresh = useRefresh();
  return (
    <Screen
      isTab
      title={title}
      subtitle={subtitle}
      headerAction={<ProfileButton />}
      footer={<SosHomeButton />}
      refresh={refresh}
      gap={10}
    >
      <PermissionsBanner />
      <TrackingBanner />
      <LoadGate resource="forms">
        <OfflineBanner />
        <NextReportCard />
        <HomeTiles />
        <PackageTile />
        <IncidentButton />
      </LoadGate>
    </Screen>
  );
}
