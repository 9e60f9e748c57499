import type { DeviceClock } from "./clock";
import type { OpenDatabase } from "./database";
import type { Files, UploadFile } from "./files";
import type { Lifecycle } from "./lifecycle";
import type { Fetch, Network } from "./network";
import type { KeyValueStorage } from "./storage";

/** Everything that the app needs from the phone. The entry point hands it in. */
export interface DeviceServices {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  clock: DeviceClock;
  /** Returns a random UUID. */
  createId(): string;
  fetch: Fetch;
  files: Files;
  lifecycle: Lifecycle;
  network: Network;
  openDatabase: OpenDatabase;
  secureStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
  uploadFile: UploadFile;
}
