import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useSignOutBlockers } from "@/hooks/useSignOutBlockers";
import { runDetached } from "@/lib/log";
import type { WorkGroup } from "@/lib/sync/unsentWork";
import { useRuntime } from "@/stores/runtime";
import { useObserver } from "@/stores/session";

import { BlockerList } from "./BlockerList";

/** Confirms sign-out, or lists what blocks it. One sheet serves each step: iOS cannot swap two. */
export function SignOutSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { outbox } = useObserver();
  const blockers = useSignOutBlockers();
  const [groupToAbandon, setGroupToAbandon] = useState<WorkGroup | null>(null);

  function abandonGroup({ itemIds }: WorkGroup): void {
    for (const id of itemIds) outbox.abandon(id);
    setGroupToAbandon(null);
  }

  function closeSheet(): void {
    setGroupToAbandon(null);
    onClose();
  }

  function signOut(): void {
    closeSheet();
    runDetached("Signing out", session.signOut());
  }

  if (groupToAbandon) {
    return (
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t("profile.stopTrying.title")}
        message={t("profile.stopTrying.message")}
      >
        <Button
          label={t("profile.stopTrying.action")}
          variant="danger"
          onPress={() => abandonGroup(groupToAbandon)}
        />
        <Button
          label={t("common.cancel")}
          variant="secondary"
          onPress={() => setGroupToAbandon(null)}
        />
      </Sheet>
    );
  }
  if (blockers.isBlocked) {
    return (
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t("profile.blocked.title")}
        message={t("profile.blocked.message")}
      >
        <BlockerList blockers={blockers} onLeave={closeSheet} onStopTrying={setGroupToAbandon} />
        <Button label={t("common.close")} variant="secondary" onPress={closeSheet} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t("profile.signOut.title")}
      message={t("profile.signOut.message")}
    >
      <Button label={t("profile.signOut.confirm")} variant="danger" onPress={signOut} />
      <Button label={t("common.cancel")} variant="secondary" onPress={closeSheet} />
    </Sheet>
  );
}
