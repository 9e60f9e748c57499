import type { Schemas } from "@/lib/api/types";

import type { Lesson, Progress } from "./types";

export const VIEWED_PERCENT = 90;

export function createEmptyProgress(lessonId: string): Progress {
  return {
    lessonId,
    resumeSec: 0,
    furthestSec: 0,
    queuedSec: 0,
    isViewed: false,
    bestScorePercent: null,
    isQuizPassed: false,
  };
}

/** Positions are whole seconds, so that the phone and the server agree on what is viewed. */
export function applyPosition({ progress, durationSec }: Lesson, positionSec: number): Progress {
  const resumeSec = Math.min(Math.floor(positionSec), durationSec);
  return {
    ...progress,
    resumeSec,
    furthestSec: Math.max(progress.furthestSec, resumeSec),
    isViewed: progress.isViewed || resumeSec * 100 >= durationSec * VIEWED_PERCENT,
  };
}

export function applyScore(progress: Progress, scorePercent: number, isPassed: boolean): Progress {
  return {
    ...progress,
    bestScorePercent: Math.max(progress.bestScorePercent ?? 0, scorePercent),
    isQuizPassed: progress.isQuizPassed || isPassed,
  };
}

type ServerProgress = Pick<
  Schemas["Lesson"],
  "positionSec" | "viewed" | "bestScorePercent" | "quizPassed"
>;

/** Keeps the better of each value, since the server may lack what is still in the outbox. */
export function mergeProgress(local: Progress, server: ServerProgress): Progress {
  const merged = {
    ...local,
    resumeSec: server.positionSec > local.furthestSec ? server.positionSec : local.resumeSec,
    furthestSec: Math.max(local.furthestSec, server.positionSec),
    queuedSec: Math.max(local.queuedSec, server.positionSec),
    isViewed: local.isViewed || server.viewed,
  };
  if (server.bestScorePercent === null) return merged;
  return applyScore(merged, server.bestScorePercent, server.quizPassed);
}

/** A lesson that was watched to its end starts again from the beginning. */
export function getStartPositionSec({ progress, durationSec }: Lesson): number {
  return progress.resumeSec >= durationSec ? 0 : progress.resumeSec;
}

/** Until a lesson is viewed, the player cannot seek past the furthest watched position. */
export function getSeekLimitSec({ progress, durationSec }: Lesson): number {
  return progress.isViewed ? durationSec : Math.min(progress.furthestSec, durationSec);
}
