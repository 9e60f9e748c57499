import { drizzle } from "drizzle-orm/expo-sqlite";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";
import { openDatabaseSync, type SQLiteDatabase, type SQLiteStatement } from "expo-sqlite";

import migrations from "@/lib/db/migrations/migrations";

import type { Database, OpenDatabase } from "../database";

const PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
`;

/**
 * drizzle prepares a statement for every query and never finalises it, and expo-sqlite frees none
 * on garbage collection. Reusing them keeps native memory flat over a long day.
 */
function reuseStatements(connection: SQLiteDatabase): SQLiteDatabase {
  const statements = new Map<string, SQLiteStatement>();
  function prepareSync(sql: string): SQLiteStatement {
    const statement = statements.get(sql) ?? connection.prepareSync(sql);
    statements.set(sql, statement);
    return statement;
  }
  // drizzle calls no other method of its client.
  return { prepareSync } as SQLiteDatabase;
}

export function createOpenDatabase(): OpenDatabase {
  const databases = new Map<string, Database>();

  async function openAndMigrate(observerId: string): Promise<Database> {
    const connection = openDatabaseSync(`observer-${observerId}.db`);
    connection.execSync(PRAGMAS);
    const database = drizzle(reuseStatements(connection));
    await migrate(database, migrations);
    databases.set(observerId, database);
    return database;
  }

  return async (observerId) => databases.get(observerId) ?? openAndMigrate(observerId);
}
