import type { ExpoSQLiteDatabase } from "drizzle-orm/expo-sqlite";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";
import { drizzle } from "drizzle-orm/sql-js";
import type { Database as Connection, SqlJsStatic } from "sql.js";

import migrations from "@/lib/db/migrations/migrations";
import type { Database, OpenDatabase } from "@/lib/device/database";

import type { FakeProcess } from "./process";

export interface FakeDatabases {
  open: OpenDatabase;
  /** Copies the open databases to the disk. A kill does so too. */
  flush(): void;
}

/** Real SQLite, in memory, with the phone's migrations. With storage full, every write throws. */
export function createFakeDatabases(
  process: FakeProcess,
  sqlJs: SqlJsStatic,
  files: Map<string, Uint8Array>,
  onWrite?: () => void,
): FakeDatabases {
  const connections = new Map<string, Connection>();

  function applyPragmas(connection: Connection): void {
    const { isStorageFull } = process.state.getState();
    connection.run(`PRAGMA foreign_keys = ON; PRAGMA query_only = ${isStorageFull}`);
  }

  function logQuery(sql: string): void {
    if (!sql.startsWith("select")) onWrite?.();
  }

  async function open(observerId: string): Promise<Database> {
    // sql.js writes into the array that it is given, and the disk's copy must not change.
    const connection =
      connections.get(observerId) ?? new sqlJs.Database(files.get(observerId)?.slice());
    connections.set(observerId, connection);
    applyPragmas(connection);
    const database: Database = drizzle(connection, { logger: { logQuery } });
    // This migrator reads bundled SQL, and works with any synchronous driver.
    await migrate(database as ExpoSQLiteDatabase, migrations);
    return database;
  }

  function flush(): void {
    for (const [observerId, connection] of connections) {
      files.set(observerId, connection.export());
      // An export reopens the connection, which resets its pragmas.
      applyPragmas(connection);
    }
  }

  process.watch(
    (state) => state.isStorageFull,
    () => connections.forEach(applyPragmas),
  );
  process.onKill(() => {
    flush();
    connections.clear();
  });

  return { open: (observerId) => process.call(() => open(observerId)), flush };
}
