import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const messages = sqliteTable(
  "messages",
  {
    id: text("id").primaryKey(),
    sender: text("sender", { enum: ["coordinator", "organisation"] }).notNull(),
    title: text("title").notNull(),
    body: text("body").notNull(),
    sentAt: integer("sent_at").notNull(),
    readAt: integer("read_at"),
  },
  (table) => [index("messages_sent_at").on(table.sentAt)],
);
