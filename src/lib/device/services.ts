import type { AudioRecorder } from "./audio";
import type { DeviceClock } from "./clock";
import type { OpenDatabase } from "./database";
import type { Files, UploadFile } from "./files";
import type { PlayHaptic } from "./haptics";
import type { CompressImage } from "./images";
import type { Lifecycle } from "./lifecycle";
import type { Location } from "./location";
import type { Fetch, Network } from "./network";
import type { Notifications } from "./notifications";
import type { Permissions } from "./permissions";
import type { Power } from "./power";
import type { PushService } from "./push";
import type { OpenSocket } from "./socket";
import type { KeyValueStorage } from "./storage";
import type { Telephony } from "./telephony";
import type { DeviceViews } from "./views";

/** Everything that the app needs from the phone. The entry point hands it in. */
export interface DeviceServices {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  audioRecorder: AudioRecorder;
  clock: DeviceClock;
  compressImage: CompressImage;
  /** Returns a random UUID. */
  createId(): string;
  fetch: Fetch;
  files: Files;
  /** Returns the phone's languages as BCP 47 tags, the preferred one first. */
  getLanguageTags(): string[];
  /** Resolves to the lower-case hexadecimal SHA-256 of the UTF-8 `text`. */
  hashSha256(text: string): Promise<string>;
  lifecycle: Lifecycle;
  location: Location;
  network: Network;
  notifications: Notifications;
  openDatabase: OpenDatabase;
  openSocket: OpenSocket;
  permissions: Permissions;
  platform: "android" | "ios";
  playHaptic: PlayHaptic;
  power: Power;
  push: PushService;
  secureStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
  telephony: Telephony;
  uploadFile: UploadFile;
  views: DeviceViews;
}
