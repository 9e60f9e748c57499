import { readData } from "@/lib/api/responses";
import type { Schemas } from "@/lib/api/types";
import { getAssignment } from "@/lib/assignment/assignment";
import { packageReceipts } from "@/lib/db/schema/packages";
import type { ObserverContext, SendHandler } from "@/lib/observer/context";
import { isRefused } from "@/lib/outbox/status";

export type PackageStatus =
  | { state: "pending" }
  /** The server refused the scan, because the observer's package changed meanwhile. */
  | { state: "refused"; receiptId: string }
  | { state: "confirmed"; scannedAt: number; isDelivered: boolean };

export type ScanResult = "confirmed" | "alreadyConfirmed" | "wrongPackage";

export const receiptHandler: SendHandler<
  Omit<Schemas["PackageScan"], "id">,
  Schemas["PackageReceipt"]
> = {
  kind: "package-receipt",
  lane: "data",
  send: ({ api }, [{ id, payload }]) =>
    readData(api.client.POST("/package-receipts", { body: { id, ...payload } }), id),
  storeResponse({ database }, _items, { scannedAt }) {
    // The server answers with the first scan, which another phone may have made.
    database
      .update(packageReceipts)
      .set({ scannedAt: Date.parse(scannedAt) })
      .run();
  },
};

export function getPackageStatus(context: ObserverContext): PackageStatus {
  const serverReceipt = getAssignment(context)?.package.receipt;
  if (serverReceipt) {
    const scannedAt = Date.parse(serverReceipt.scannedAt);
    return { state: "confirmed", scannedAt, isDelivered: true };
  }

  const receipt = context.database.select().from(packageReceipts).get();
  if (!receipt) return { state: "pending" };
  const item = context.outbox.listStatuses(receiptHandler.kind).find(({ id }) => id === receipt.id);
  if (item && isRefused(item)) {
    return { state: "refused", receiptId: receipt.id };
  }
  return { state: "confirmed", scannedAt: receipt.scannedAt, isDelivered: item === undefined };
}

/** Checks a scanned QR payload against the cached digest, so it needs no network. */
export async function scanPackage(context: ObserverContext, payload: string): Promise<ScanResult> {
  const { database, outbox, services, serverClock, changes } = context;
  const digest = await services.hashSha256(payload);
  if (digest !== getAssignment(context)?.package.codeSha256) return "wrongPackage";
  const status = getPackageStatus(context);
  if (status.state === "confirmed") return "alreadyConfirmed";

  const id = services.createId();
  const scannedAt = serverClock.getTime();
  database.transaction(() => {
    if (status.state === "refused") outbox.abandon(status.receiptId);
    database.delete(packageReceipts).run();
    database.insert(packageReceipts).values({ id, scannedAt }).run();
    outbox.enqueue(receiptHandler, {
      id,
      payload: { packageCode: payload, scannedAt: new Date(scannedAt).toISOString() },
    });
  });
  changes.notify("package");
  return "confirmed";
}
