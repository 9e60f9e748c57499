import { count, desc, eq, getTableColumns, isNull, sql } from "drizzle-orm";

import type { Schemas } from "@/lib/api/types";
import { messages } from "@/lib/db/schema/messages";
import type { Database } from "@/lib/device/database";

const EXCERPT_LENGTH = 160;
/** Keeps one statement's parameters far below SQLite's limit. */
const INSERT_BATCH_SIZE = 500;

export type Message = typeof messages.$inferSelect;
export type MessageSummary = Omit<Message, "body"> & { excerpt: string };

/** Lists every message, newest first, with only the start of its body. */
export function listMessages(database: Database): MessageSummary[] {
  const { body, ...columns } = getTableColumns(messages);
  return database
    .select({ ...columns, excerpt: sql<string>`substr(${body}, 1, ${EXCERPT_LENGTH})` })
    .from(messages)
    .orderBy(desc(messages.sentAt))
    .all();
}

export function findMessage(database: Database, messageId: string): Message | null {
  return database.select().from(messages).where(eq(messages.id, messageId)).get() ?? null;
}

export function countUnreadMessages(database: Database): number {
  const row = database.select({ count: count() }).from(messages).where(isNull(messages.readAt));
  return row.get()?.count ?? 0;
}

export function storeReadTime(database: Database, messageId: string, readAt: number): void {
  database.update(messages).set({ readAt }).where(eq(messages.id, messageId)).run();
}

export function deleteMessages(database: Database): void {
  database.delete(messages).run();
}

/** Keeps the phone's read marks, since the server lacks those that are still in the outbox. */
export function replaceMessages(database: Database, items: Schemas["Message"][]): void {
  const stored = database.select({ id: messages.id, readAt: messages.readAt }).from(messages).all();
  const readTimes = new Map(stored.map(({ id, readAt }) => [id, readAt]));
  const rows = items.map((item) => ({
    ...item,
    sentAt: Date.parse(item.sentAt),
    readAt: item.readAt === null ? readTimes.get(item.id) : Date.parse(item.readAt),
  }));

  deleteMessages(database);
  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    const batch = rows.slice(start, start + INSERT_BATCH_SIZE);
    database.insert(messages).values(batch).run();
  }
}
