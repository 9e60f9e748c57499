import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/ui/IconTile";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { type DeliveryState, isUnderway } from "@/lib/reports/delivery";
import type { SubmittedEntry } from "@/lib/reports/entries";

import { StateChip } from "../StateChip";

function getAnswersState({ report, delivery }: SubmittedEntry): DeliveryState {
  if (report.serverAck === null) return delivery.state;
  return report.isLate ? "sentLate" : "sent";
}

function getPhotosState({ report, delivery }: SubmittedEntry): DeliveryState | "notSent" {
  const { state, photoCount, sentPhotoCount } = delivery;
  if (sentPhotoCount === photoCount) return "sent";
  if (isUnderway(state)) return "queued";
  return state === "failed" && report.serverAck !== null ? "failed" : "notSent";
}

/** The answers and the photos travel apart, so each has its own row and state. */
export function DeliverySummary({ entry }: { entry: SubmittedEntry }): ReactNode {
  const { t } = useTranslation();
  const { form, report, delivery } = entry;
  const { photoCount, sentPhotoCount } = delivery;
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="document-text-outline" />}
        title={form.title}
        subtitle={t("reports.result.answerCount", { count: Object.keys(report.answers).length })}
        trailing={<StateChip state={getAnswersState(entry)} />}
      />
      {photoCount > 0 && (
        <ListRow
          leading={<IconTile icon="images-outline" />}
          title={t("reports.result.photos")}
          subtitle={
            report.serverAck === null && isUnderway(delivery.state)
              ? t("reports.result.photosWaiting", { count: photoCount })
              : t("reports.photosSent", { sentCount: sentPhotoCount, count: photoCount })
          }
          trailing={<StateChip state={getPhotosState(entry)} />}
        />
      )}
      {report.serverAck !== null && (
        <ListRow
          leading={<IconTile icon="receipt-outline" />}
          title={t("reports.result.receipt")}
          trailing={
            <Text weight="bold" selectable>
              {report.serverAck}
            </Text>
          }
        />
      )}
      <ListRow
        leading={<IconTile icon="eye-outline" />}
        title={t("reports.result.viewAnswers")}
        onPress={() => router.navigate(`/submitted/${report.id}/answers`)}
      />
    </ListGroup>
  );
}
