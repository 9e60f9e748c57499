/**
 * - `silent`: the file grows, but the microphone gives no signal, as in a call on Android.
 * - `interrupted`: the file does not grow, as in a call on iOS. `resume` may continue it.
 * - `finished`: the file is closed. Only a new recording continues the capture.
 */
export type AudioStatus = "recording" | "silent" | "interrupted" | "finished";

/** One continuous AAC file in ADTS frames: 44.1 kHz, mono. Its last frame can be partial. */
export interface AudioRecording {
  /** Relative to the document directory. Store it before `start`. */
  path: string;
  /** False where Android lacks the notification permission: the background interrupts it. */
  isBackgroundCapable: boolean;
  /** Call it in the foreground only. Started in the background, it records silence. */
  start(): void;
  /** No event reports an interruption, so poll it. */
  getStatus(): AudioStatus;
  /** Tries to continue an `interrupted` recording. `getStatus` gives the result. */
  resume(): void;
  /** Closes the file and releases the microphone. It is safe in every status. */
  stop(): Promise<void>;
}

export interface AudioRecorder {
  /** Creates a new file. Rejects without the permission, and in a process with no screen. */
  prepare(): Promise<AudioRecording>;
}
