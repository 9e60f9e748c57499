import { type CompressImage, getCompressedSize, type ImageSize } from "@/lib/device/images";
import type { PhotoCamera, VideoCamera, VideoClip } from "@/lib/device/views";

import type { FakeFiles } from "./files";
import { concatBytes, SAMPLE_MP4 } from "./media";
import type { FakeProcess } from "./process";
import { isForeground } from "./state";

export type CameraPurpose = "photo" | "qr" | "video";

export interface CameraSession extends PhotoCamera, VideoCamera {
  close(): void;
}

export interface FakeCamera {
  /** What a camera view does when it mounts. Throws if the camera cannot open. */
  open(purpose: CameraPurpose, onScan?: (payload: string) => void): CameraSession;
  getPurpose(): CameraPurpose | null;
  /** Holds a QR code in front of the scanner. */
  scan(payload: string): void;
  compressImage: CompressImage;
  /** The size of each picture that `compressImage` has written. */
  compressedSizes: ImageSize[];
}

interface Owner {
  purpose: CameraPurpose;
  onScan?(payload: string): void;
}

/** Decoders ignore what follows the end of a picture, and it gives each file its own hash. */
function makeUnique(jpeg: Uint8Array): Uint8Array {
  return concatBytes([jpeg, new TextEncoder().encode(crypto.randomUUID())]);
}

/** As on Android, opening or closing any view disconnects the one that had the camera. */
export function createFakeCamera(
  process: FakeProcess,
  files: FakeFiles,
  drawPhoto: () => Promise<Uint8Array>,
): FakeCamera {
  const compressedSizes: ImageSize[] = [];
  let owner: Owner | null = null;
  let endClip: (() => void) | null = null;

  function setOwner(newOwner: Owner | null): void {
    endClip?.();
    owner = newOwner;
  }

  function assertConnected(view: Owner): void {
    if (owner !== view) throw new Error(`The view with purpose=${view.purpose} lost the camera`);
    if (!isForeground(process.state.getState())) throw new Error("The camera is inactive");
  }

  async function takePhoto(view: Owner): Promise<string> {
    assertConnected(view);
    return files.writeTemporaryFile(makeUnique(await drawPhoto()));
  }

  async function record(view: Owner, maxDurationSec: number): Promise<VideoClip> {
    assertConnected(view);
    if (endClip) throw new Error("A clip is already recording");
    await new Promise<void>((resolve) => {
      const cancelTimer = process.clock.setTimeout(() => endClip?.(), maxDurationSec * 1000);
      endClip = () => {
        endClip = null;
        cancelTimer();
        resolve();
      };
    });
    return { uri: files.writeTemporaryFile(SAMPLE_MP4.slice()), mimeType: "video/mp4" };
  }

  process.watch(isForeground, () => endClip?.());

  return {
    open(purpose, onScan) {
      const { permissions, isCameraFailing } = process.state.getState();
      if (permissions.camera !== "granted") throw new Error("No camera permission");
      if (isCameraFailing) throw new Error("The camera is unavailable");
      const view = { purpose, onScan };
      setOwner(view);
      return {
        takePhoto: () => process.call(() => takePhoto(view)),
        record: (maxDurationSec) => process.call(() => record(view, maxDurationSec)),
        stop: () => endClip?.(),
        close: () => setOwner(null),
      };
    },
    getPurpose: () => owner?.purpose ?? null,
    scan(payload) {
      if (!owner?.onScan) throw new Error("No QR scanner is open");
      owner.onScan(payload);
    },
    compressImage: (sourceUri) =>
      process.call(() => {
        const uri = files.writeTemporaryFile(files.takeTemporaryFile(sourceUri).slice());
        const size = getCompressedSize(process.state.getState().photoSize);
        compressedSizes.push(size);
        return { uri, ...size };
      }),
    compressedSizes,
  };
}
