import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";

/** A synchronous drizzle database with one connection. */
export type Database = BaseSQLiteDatabase<"sync", unknown>;

/** Opens one observer's database, creating it if needed, with every migration applied. */
export type OpenDatabase = (observerId: string) => Promise<Database>;
