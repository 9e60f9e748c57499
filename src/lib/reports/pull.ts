import type { Schemas } from "@/lib/api/types";
import type { Database } from "@/lib/device/database";
import { type Form, insertVersion, replaceForms } from "@/lib/forms/storage";
import type { ObserverContext } from "@/lib/observer/context";
import { pullResource } from "@/lib/observer/pulls";

import { insertReport, markPhotosUploaded } from "./storage";

function convertForm(form: Schemas["Form"]): Form {
  const { id, version, title, isRepeatable, isWithdrawn } = form;
  const window = { opensAt: Date.parse(form.opensAt), closesAt: Date.parse(form.closesAt) };
  return { id, version, title, isRepeatable, isWithdrawn, ...window };
}

/** A report that the phone already holds stays as it is: the outbox acknowledges that one. */
function storeReceivedReport(
  database: Database,
  formId: string,
  report: Schemas["ReceivedReport"],
): void {
  const { id, formVersion, stationId, serverAck, isLate } = report;
  insertReport(database, {
    id,
    formId,
    formVersion,
    stationId,
    serverAck,
    isLate,
    answers: report.values,
    startedAt: Date.parse(report.startedAt),
    submittedAt: Date.parse(report.submittedAt),
    receivedAt: Date.parse(report.receivedAt),
  });
  markPhotosUploaded(database, id, report.receivedPhotoIds);
}

function storeForms(context: ObserverContext, items: Schemas["Form"][]): void {
  const { database } = context;
  replaceForms(database, items.map(convertForm));
  for (const form of items) {
    for (const { version, fields, sumChecks } of [form, ...form.earlierVersions]) {
      insertVersion(database, { formId: form.id, version, definition: { fields, sumChecks } });
    }
    for (const report of form.reports) storeReceivedReport(database, form.id, report);
  }
  context.changes.notify("reports");
}

export function pullForms(context: ObserverContext): Promise<void> {
  return pullResource(context, {
    resource: "forms",
    request: (headers) => context.api.client.GET("/forms", { headers }),
    store: ({ items }) => storeForms(context, items),
  });
}
