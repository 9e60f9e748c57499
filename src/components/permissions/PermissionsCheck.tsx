import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { ListGroup } from "@/components/ui/ListGroup";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Subtitle } from "@/components/ui/Subtitle";
import { Text } from "@/components/ui/Text";
import { Title } from "@/components/ui/Title";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { logError } from "@/lib/log";
import { requestAccess } from "@/lib/permissions/access";
import {
  type DeviceAccess,
  listRequirements,
  type Requirement,
} from "@/lib/permissions/requirements";
import { useObserver } from "@/stores/session";
import { spacing } from "@/theme";

import { RequirementRow } from "./RequirementRow";

export function PermissionsCheck({ access }: { access: DeviceAccess }): ReactNode {
  const { t } = useTranslation();
  const observer = useObserver();
  const [hasFailed, setHasFailed] = useState(false);
  const requirements = listRequirements(access);
  const totalCount = requirements.length;
  const grantedCount = requirements.filter(({ problem }) => problem === null).length;
  const nextRequirement = requirements.find(({ problem }) => problem !== null);
  const isReady = grantedCount === totalCount;
  const progressText = t("permissions.progress", { grantedCount, totalCount });
  useAnnouncement(progressText);

  function requestPermission(prompt: Requirement["prompt"]): void {
    setHasFailed(false);
    requestAccess(observer, prompt).catch((error: unknown) => {
      logError(`Requesting prompt=${prompt}`, error);
      setHasFailed(true);
    });
  }

  const batteryBanner = access.isBatteryOptimized && (
    <Banner
      tone="warning"
      icon="battery-half"
      title={t("permissions.battery.title")}
      message={t("permissions.battery.message")}
      onPress={() => requestPermission(null)}
    />
  );

  return (
    <>
      <View style={styles.group}>
        <Title>{t(isReady ? "permissions.readyHeading" : "permissions.heading")}</Title>
        <Subtitle>{t(isReady ? "permissions.readyIntro" : "permissions.intro")}</Subtitle>
      </View>
      <View style={styles.group}>
        <Text variant="caption" isMuted isTabular>
          {progressText}
        </Text>
        <ProgressBar progress={grantedCount / totalCount} label={progressText} />
      </View>
      {hasFailed && <Banner tone="danger" icon="warning" isAlert title={t("permissions.failed")} />}
      {isReady && batteryBanner}
      <ListGroup>
        {requirements.map((requirement) => (
          <RequirementRow
            key={requirement.name}
            requirement={requirement}
            isNext={requirement === nextRequirement}
            onRequest={() => requestPermission(requirement.prompt)}
          />
        ))}
      </ListGroup>
      {!isReady && batteryBanner}
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs } });
