import { readData } from "@/lib/api/responses";
import type { Schemas } from "@/lib/api/types";
import type { SendHandler } from "@/lib/observer/context";

import { deletePhotoFiles, deletePhotoRow, getPhotoPath, type Photo } from "./photos";
import { markPhotosUploaded, updateReport } from "./storage";

export const reportHandler: SendHandler<Schemas["ReportSubmission"], Schemas["ReportReceipt"]> = {
  kind: "report",
  lane: "data",
  send: (context, [{ id, payload }]) =>
    readData(context.api.client.POST("/reports", { body: payload }), id),
  storeResponse(context, [{ id }], { serverAck, isLate, receivedAt }) {
    updateReport(context.database, id, { serverAck, isLate, receivedAt: Date.parse(receivedAt) });
  },
  onAcknowledged: (context) => context.changes.notify("reports"),
};

export const photoHandler: SendHandler<Photo, void> = {
  kind: "report-photo",
  lane: "media",
  // After an alarm's audio, and before its video.
  priority: 1,
  send: (context, [{ id, payload }]) =>
    context.api.upload({
      route: `/reports/${payload.reportId}/photos`,
      filePath: getPhotoPath(context, id),
      mimeType: "image/jpeg",
      fields: { id, fieldId: payload.fieldId, takenAt: new Date(payload.takenAt).toISOString() },
    }),
  storeResponse(context, [{ id, payload }]) {
    markPhotosUploaded(context.database, payload.reportId, [id]);
    deletePhotoRow(context.database, id);
  },
  onAcknowledged(context, [{ id }]) {
    deletePhotoFiles(context, [id]);
    context.changes.notify("reports");
  },
};
