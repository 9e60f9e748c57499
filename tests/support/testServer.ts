import createClient, { type Client } from "openapi-fetch";

import type { paths } from "@/lib/api/schema";
import type { Fetch } from "@/lib/device/network";

export interface TestObserver {
  id: string;
  observerCode: string;
  password: string;
  packageCode: string;
  stationId: string;
}

export interface MediaFile {
  /** Absolute, so that a test can read the file. */
  path: string;
  size: number;
  sha256: string;
}

type Columns = Record<string, unknown>;

export interface TestServer {
  url: string;
  staffKeys: { coordinator: string; security: string };
  /** Typed clients of the staff API. They reject on any error status. */
  coordinator: Client<paths>;
  security: Client<paths>;
  /** Creates an observer, at a new station unless `station_id` is given. Keys are column names. */
  createObserver(observer?: Columns, station?: Columns): Promise<TestObserver>;
  /** Loads the election day of `npm run dev`, with the accounts in dev/logins.json. */
  seed(): Promise<void>;
  /** Moves the server's clock, which then runs on. For browser tests. */
  setClock(time: number): Promise<void>;
  query<Row = Columns>(sql: string): Promise<Row[]>;
  listMedia(): Promise<MediaFile[]>;
}

/** Empties the database and media of the server at `url`, and returns a client for it. */
export async function resetTestServer(url: string, sendRequest: Fetch): Promise<TestServer> {
  async function fetchOrThrow(requestUrl: string, init: RequestInit): Promise<Response> {
    const response = await sendRequest(requestUrl, init);
    if (response.ok) return response;
    throw new Error(`${init.method} ${requestUrl}: ${response.status} ${await response.text()}`);
  }

  async function callControl<Result>(route: string, body = {}): Promise<Result> {
    const headers = { "Content-Type": "application/json" };
    const init = { method: "POST", headers, body: JSON.stringify(body) };
    return (await fetchOrThrow(`${url}/control/${route}`, init)).json();
  }

  function createStaffClient(key: string): Client<paths> {
    return createClient<paths>({
      baseUrl: url,
      headers: { Authorization: `Bearer ${key}` },
      fetch: async (request) =>
        fetchOrThrow(request.url, {
          method: request.method,
          headers: Object.fromEntries(request.headers),
          body: request.method === "GET" ? undefined : await request.arrayBuffer(),
        }),
    });
  }

  const staffKeys = await callControl<TestServer["staffKeys"]>("reset");
  return {
    url,
    staffKeys,
    coordinator: createStaffClient(staffKeys.coordinator),
    security: createStaffClient(staffKeys.security),
    createObserver: (observer = {}, station = {}) =>
      callControl("observers", { observer, station }),
    seed: () => callControl("seed"),
    setClock: (time) => callControl("clock", { time }),
    query: (sql) => callControl("query", { sql }),
    listMedia: () => callControl("media"),
  };
}
