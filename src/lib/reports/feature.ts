import { deleteUnusedForms } from "@/lib/forms/storage";
import type { Feature } from "@/lib/observer/context";
import { startReminders } from "@/lib/reminders/reminders";

import { countSendableDrafts } from "./entries";
import { photoHandler, reportHandler } from "./handlers";
import { deleteOrphanPhotos, deleteRejectedPhotos } from "./photos";
import { pullForms } from "./pull";
import { deleteDeliveredReports } from "./storage";

export const reportsFeature: Feature = {
  handlers: [reportHandler, photoHandler],
  pulls: { forms: pullForms },
  deleteOrphanFiles(context) {
    deleteOrphanPhotos(context);
    deleteRejectedPhotos(context);
  },
  start: startReminders,
  countSendableDrafts,
  clearCache(context) {
    deleteDeliveredReports(context.database);
    deleteUnusedForms(context.database);
    deleteRejectedPhotos(context);
  },
};
