import { createStore, type StoreApi } from "zustand/vanilla";

import { hasElapsed, isRetryDue } from "@/lib/clock/elapsed";
import type { VideoCamera } from "@/lib/device/views";
import { logError } from "@/lib/log";
import type { ObserverContext } from "@/lib/observer/context";
import { getAccess } from "@/lib/permissions/access";

import { getAlarmStore, getRunningAlarm } from "./alarmState";
import { enqueueClip, getClipPath, hasSpaceForVideo } from "./clips";
import { isActivated } from "./rules";

const CLIP_DURATION_MS = 30_000;
/** How long the camera may take to open, or to close a clip. On iOS it can hang. */
const CAMERA_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 5_000;

export interface VideoState {
  /** The key of the camera view that must be mounted, or null for none. */
  viewKey: number | null;
  /** True until that view has really left the screen. */
  isViewMounted: boolean;
  isRecording: boolean;
  /** True while unsent clips hold all the space that video may take. */
  isOutOfSpace: boolean;
}

export interface VideoCapture {
  store: StoreApi<VideoState>;
  /** Asks for the camera view, or ends the clip and removes the view, to match the alarm. */
  reconcile(): void;
  /** Suspends the alarm's video until the returned function is called, for another camera view. */
  claimCamera(): () => void;
  /** The view calls it when it mounts, and the returned function when it unmounts. */
  registerView(): () => void;
  handleReady(camera: VideoCamera): void;
  handleError(error: unknown): void;
}

/** One mount of the camera view. */
interface Session {
  alarmId: string;
  camera: VideoCamera | null;
  isStopping: boolean;
  stepStartedAt: number;
}

async function recordClip(
  context: ObserverContext,
  alarmId: string,
  camera: VideoCamera,
): Promise<boolean> {
  const { services, serverClock } = context;
  const startedAt = serverClock.getTime();
  const clip = await camera.record(CLIP_DURATION_MS / 1000);
  if (!clip) return false;
  const durationMs = Math.min(CLIP_DURATION_MS, Math.abs(serverClock.getTime() - startedAt));
  const extension = clip.mimeType === "video/mp4" ? "mp4" : "mov";
  const path = getClipPath(context, `${services.createId()}.${extension}`);
  await services.files.moveToDocuments(clip.uri, path);
  const { mimeType } = clip;
  enqueueClip(context, { alarmId, kind: "video", path, mimeType, startedAt, durationMs });
  return true;
}

/** Records clips one after another, while the app is in the foreground and the camera is free. */
export function createVideoCapture(context: ObserverContext): VideoCapture {
  const { clock, lifecycle } = context.services;
  const store = createStore<VideoState>(() => ({
    viewKey: null,
    isViewMounted: false,
    isRecording: false,
    isOutOfSpace: false,
  }));
  let session: Session | null = null;
  let sessionCount = 0;
  let claimCount = 0;
  let failedAt: number | null = null;

  function getAlarmIdToRecord(): string | null {
    const alarm = getRunningAlarm(context);
    if (!alarm || !isActivated(alarm)) return null;
    const canRecord =
      lifecycle.isForeground() &&
      claimCount === 0 &&
      getAccess(context)?.camera === "granted" &&
      !getAlarmStore(context).getState().isStorageFull &&
      hasSpaceForVideo(context);
    return canRecord ? alarm.id : null;
  }

  function endSession(): void {
    session = null;
    store.setState({ viewKey: null, isRecording: false });
  }

  function handleError(error: unknown): void {
    logError("Recording video", error);
    failedAt = clock.getTime();
    endSession();
  }

  async function recordClips(current: Session, camera: VideoCamera): Promise<void> {
    const isContinuing = (): boolean =>
      session === current && !current.isStopping && getAlarmIdToRecord() === current.alarmId;
    try {
      while (isContinuing()) {
        current.stepStartedAt = clock.getTime();
        const hasClip = await recordClip(context, current.alarmId, camera);
        if (!hasClip && isContinuing()) throw new Error("The camera wrote no file");
      }
      if (session === current) endSession();
    } catch (error) {
      if (session === current) handleError(error);
      else logError("Closing a video clip", error);
    }
  }

  function superviseSession(current: Session): void {
    // The timeout is the camera's, so it starts when a screen has mounted the view.
    if (!store.getState().isViewMounted) current.stepStartedAt = clock.getTime();
    const isClipRunning = current.camera !== null && !current.isStopping;
    const timeoutMs = CAMERA_TIMEOUT_MS + (isClipRunning ? CLIP_DURATION_MS : 0);
    if (hasElapsed(current.stepStartedAt, clock.getTime(), timeoutMs)) {
      return handleError(new Error(`No response from the camera within timeoutMs=${timeoutMs}`));
    }
    if (current.isStopping || getAlarmIdToRecord() === current.alarmId) return;
    if (!current.camera) return endSession();
    // The view stays mounted until the clip is closed, or the file would be lost.
    current.isStopping = true;
    current.stepStartedAt = clock.getTime();
    current.camera.stop();
  }

  function reconcile(): void {
    store.setState({
      isOutOfSpace: getRunningAlarm(context) !== null && !hasSpaceForVideo(context),
    });
    if (session) return superviseSession(session);
    const alarmId = getAlarmIdToRecord();
    const isDue = isRetryDue(failedAt, clock.getTime(), RETRY_DELAY_MS);
    if (alarmId === null || !isDue || store.getState().isViewMounted) return;
    session = { alarmId, camera: null, isStopping: false, stepStartedAt: clock.getTime() };
    sessionCount += 1;
    store.setState({ viewKey: sessionCount });
  }

  return {
    store,
    reconcile,
    handleError,
    claimCamera() {
      claimCount += 1;
      reconcile();
      return () => {
        claimCount -= 1;
      };
    },
    registerView() {
      store.setState({ isViewMounted: true });
      return () => {
        store.setState({ isViewMounted: false });
        // A render error can remove the view at any time.
        endSession();
      };
    },
    handleReady(camera) {
      if (!session || session.camera) return;
      session.camera = camera;
      store.setState({ isRecording: true });
      void recordClips(session, camera);
    },
  };
}
