import type { Feature } from "@/lib/observer/context";
import { reportDevice } from "@/lib/push/deviceReport";
import { locationAnswerHandler } from "@/lib/tracking/locationRequests";
import { trackingPointHandler } from "@/lib/tracking/trackingPoints";
import { clearTrackingState, pullTracking } from "@/lib/tracking/trackingState";

import { alarmPointHandler, alarmStartHandler, alarmStopHandler } from "./alarmHandlers";
import { clearAlarms } from "./alarmState";
import { CLIP_HANDLERS, deleteOrphanClips } from "./clips";

export const safetyFeature: Feature = {
  handlers: [
    alarmStartHandler,
    alarmPointHandler,
    alarmStopHandler,
    ...Object.values(CLIP_HANDLERS),
    trackingPointHandler,
    locationAnswerHandler,
  ],
  pulls: { tracking: pullTracking, device: reportDevice },
  deleteOrphanFiles: deleteOrphanClips,
  clearCache(context) {
    clearAlarms(context);
    clearTrackingState(context);
  },
};
