import type { ReactNode } from "react";

import { HomeTiles } from "@/components/home/HomeTiles";
import { ProfileButton } from "@/components/home/ProfileButton";
import { LoadGate } from "@/components/ui/LoadGate";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { Screen } from "@/components/ui/Screen";
import { useGreeting } from "@/hooks/useGreeting";
import { useRefresh } from "@/hooks/useSync";

import { PackageTile } from "@/components/station/PackageTile";

export default function HomeScreen(): ReactNode {
  const { title, subtitle } = useGreeting();
  const refresh = useRefresh();
  return (
    <Screen
      isTab
      title={title}
      subtitle={subtitle}
      headerAction={<ProfileButton />}
      footer={null}
      refresh={refresh}
      gap={10}
    >
      <OfflineBanner />
      <LoadGate resource="forms">
        <HomeTiles />
        <PackageTile />
      </LoadGate>
    </Screen>
  );
}
