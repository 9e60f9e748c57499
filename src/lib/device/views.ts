import type { ComponentType } from "react";
import type { StyleProp, ViewStyle } from "react-native";

/** A phone has one camera session: mount at most one of the three camera views at a time. */
interface CameraProps {
  style?: StyleProp<ViewStyle>;
  /** The camera could not open. */
  onError(error: Error): void;
}

export interface PhotoCamera {
  /** Resolves to the address of a temporary, full-size picture, for `compressImage`. */
  takePhoto(): Promise<string>;
}

export interface PhotoCameraProps extends CameraProps {
  isTorchOn: boolean;
  onReady(camera: PhotoCamera): void;
}

export interface QrScannerProps extends CameraProps {
  isTorchOn: boolean;
  /** Repeats about twice a second while a code is in view. */
  onScan(payload: string): void;
}

export interface VideoClip {
  /** A temporary file, for `files.moveToDocuments`. */
  uri: string;
  mimeType: "video/mp4" | "video/quicktime";
}

export interface VideoCamera {
  /**
   * Records one muted clip, until `maxDurationSec`, `stop` or the app leaves the foreground.
   * Resolves to null if no file was written. Rejects while another clip is recording.
   */
  record(maxDurationSec: number): Promise<VideoClip | null>;
  /** Ends the current clip. Await its `record` before unmounting the view. */
  stop(): void;
}

export interface VideoRecorderProps extends CameraProps {
  /** Called once a mount. Mount the view again on each return to the foreground. */
  onReady(camera: VideoCamera): void;
}

export interface LessonPlayback {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
}

export type PlaybackStatus = "buffering" | "playing" | "paused" | "ended";

/** The picture alone, without controls. Mount it again, with a new `key`, to change the source. */
export interface LessonPlayerProps {
  style?: StyleProp<ViewStyle>;
  url: string;
  headers: Record<string, string>;
  startPositionSec: number;
  /** Called once, when the video is loaded and paused at `startPositionSec`. */
  onReady(playback: LessonPlayback): void;
  /** Called twice a second while playing, and at the end; never before `onReady`. */
  onProgress(positionSec: number): void;
  onStatusChange(status: PlaybackStatus): void;
  onError(error: Error): void;
}

export interface DeviceViews {
  PhotoCamera: ComponentType<PhotoCameraProps>;
  QrScanner: ComponentType<QrScannerProps>;
  VideoRecorder: ComponentType<VideoRecorderProps>;
  /** On iOS a mounted player ends any audio recording, so mount none during an alarm. */
  LessonPlayer: ComponentType<LessonPlayerProps>;
}
