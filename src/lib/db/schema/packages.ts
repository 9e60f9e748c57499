import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** The scan made on this phone, in at most one row. Its id is also its id in the outbox. */
export const packageReceipts = sqliteTable("package_receipts", {
  id: text("id").primaryKey(),
  scannedAt: integer("scanned_at").notNull(),
});
