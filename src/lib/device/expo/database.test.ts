import { openDatabaseSync } from "expo-sqlite";

import { clockOffsets } from "@/lib/db/schema/core";

import { createOpenDatabase } from "./database";

jest.mock("expo-sqlite", () => ({ openDatabaseSync: jest.fn() }));

const result = { getAllSync: () => [] };
const statement = { executeSync: () => result, executeForRawResultSync: () => result };
const connection = { execSync: jest.fn(), prepareSync: jest.fn(() => statement) };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(openDatabaseSync).mockReturnValue(connection);
});

test("each observer has one connection to a file of their own", async () => {
  const openDatabase = createOpenDatabase();

  for (const observerId of ["a", "b", "a"]) await openDatabase(observerId);

  expect(jest.mocked(openDatabaseSync).mock.calls).toEqual([["observer-a.db"], ["observer-b.db"]]);
});

test.each(["journal_mode = WAL", "synchronous = FULL", "foreign_keys = ON"])(
  "a connection has %s",
  async (pragma) => {
    await createOpenDatabase()("a");

    expect(connection.execSync).toHaveBeenCalledWith(expect.stringContaining(pragma));
  },
);

test("opening applies the migrations", async () => {
  await createOpenDatabase()("a");

  expect(connection.prepareSync).toHaveBeenCalledWith(expect.stringContaining("CREATE TABLE `"));
});

test("a repeated query prepares one native statement", async () => {
  const database = await createOpenDatabase()("a");
  connection.prepareSync.mockClear();

  database.select().from(clockOffsets).all();
  database.select().from(clockOffsets).all();

  expect(connection.prepareSync).toHaveBeenCalledTimes(1);
});

test("a failed open is tried again", async () => {
  const openDatabase = createOpenDatabase();
  connection.execSync.mockImplementationOnce(() => {
    throw new Error("Database locked");
  });
  await expect(openDatabase("a")).rejects.toThrow("Database locked");

  await expect(openDatabase("a")).resolves.toBeDefined();
});
