import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useRefresh } from "@/hooks/useSync";
import type { SignOutBlockers } from "@/lib/sync/signOut";
import { groupUnsentWork, type WorkCategory, type WorkGroup } from "@/lib/sync/unsentWork";
import { useIsOnline } from "@/stores/connectivity";
import { useObserver } from "@/stores/session";
import { spacing } from "@/theme";

const ICONS: Record<WorkCategory, IconName> = {
  reports: "document-text-outline",
  photos: "images-outline",
  training: "school-outline",
  messages: "chatbubbles-outline",
  package: "cube-outline",
  safety: "shield-outline",
};

interface BlockerListProps {
  blockers: SignOutBlockers;
  /** Called before a row opens another screen. */
  onLeave(): void;
  onStopTrying(group: WorkGroup): void;
}

export function BlockerList({ blockers, onLeave, onStopTrying }: BlockerListProps): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useObserver();
  const isOnline = useIsOnline();
  const { isRefreshing, refresh } = useRefresh();
  const getTitle = ({ category, itemIds }: WorkGroup): string =>
    t(`profile.work.${category}`, { count: itemIds.length });

  function openScreen(navigate: (href: Href) => void, href: Href): void {
    onLeave();
    navigate(href);
  }

  return (
    <>
      <ListGroup>
        {blockers.isAlarmRunning && (
          <ListRow
            title={t("profile.blocked.alarm")}
            subtitle={t("profile.blocked.alarmAdvice")}
            leading={<IconTile icon="warning-outline" tone="danger" />}
            onPress={() => openScreen(router.navigate, "/alarm")}
          />
        )}
        {blockers.draftCount > 0 && (
          <ListRow
            title={t("profile.blocked.drafts", { count: blockers.draftCount })}
            subtitle={t("profile.blocked.draftsAdvice")}
            leading={<IconTile icon="create-outline" />}
            onPress={() => openScreen(router.dismissTo, "/reports")}
          />
        )}
        {groupUnsentWork(blockers.waitingItems).map((group) => (
          <ListRow
            key={`waiting-${group.category}`}
            title={getTitle(group)}
            subtitle={t(isOnline ? "profile.blocked.waiting" : "profile.blocked.waitingOffline")}
            leading={<IconTile icon={ICONS[group.category]} tone="warning" />}
          />
        ))}
        {groupUnsentWork(blockers.failedItems).map((group) => (
          <View key={`failed-${group.category}`}>
            <ListRow
              title={getTitle(group)}
              subtitle={t("profile.blocked.refused")}
              leading={<IconTile icon={ICONS[group.category]} tone="danger" />}
            />
            <View style={styles.actions}>
              <Button
                label={t("common.retry")}
                variant="secondary"
                size="small"
                onPress={() => group.itemIds.forEach((id) => outbox.retryFailed(id))}
                style={styles.action}
              />
              <Button
                label={t("profile.stopTrying.action")}
                variant="danger"
                size="small"
                onPress={() => onStopTrying(group)}
                style={styles.action}
              />
            </View>
          </View>
        ))}
      </ListGroup>
      {blockers.waitingItems.length > 0 && (
        <Button label={t("profile.blocked.sendNow")} isLoading={isRefreshing} onPress={refresh} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, paddingBottom: spacing.md },
  action: { flexGrow: 1 },
});
