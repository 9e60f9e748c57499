import { packageReceipts } from "@/lib/db/schema/packages";
import type { Feature } from "@/lib/observer/context";

import { receiptHandler } from "./receipts";

export const packagesFeature: Feature = {
  handlers: [receiptHandler],
  clearCache: ({ database }) => database.delete(packageReceipts).run(),
};
