import { secondsInMinute } from "date-fns/constants";
import { router } from "expo-router";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import type { CourseLesson, LessonState } from "@/lib/training/course";
import type { Tone } from "@/theme";

import { getLessonHref } from "./navigation";

const STATE_ICONS: Record<LessonState, { icon: IconName; tone: Tone }> = {
  locked: { icon: "lock-closed", tone: "neutral" },
  available: { icon: "play-outline", tone: "teal" },
  inProgress: { icon: "play", tone: "teal" },
  quizWaiting: { icon: "help-circle", tone: "warning" },
  done: { icon: "checkmark", tone: "success" },
};

function describeLesson(t: TFunction, { state, durationSec, progress }: CourseLesson): string {
  const minutes = Math.ceil(durationSec / secondsInMinute);
  if (state === "inProgress") {
    const count = Math.ceil((durationSec - progress.furthestSec) / secondsInMinute);
    return t("training.states.inProgress", { count });
  }
  if (state === "done" && progress.bestScorePercent !== null) {
    return t("training.states.passed", { percent: progress.bestScorePercent });
  }
  return t(`training.states.${state}`, { minutes });
}

export function LessonRow({ lesson }: { lesson: CourseLesson }): ReactNode {
  const { t } = useTranslation();
  const subtitle = describeLesson(t, lesson);
  return (
    <ListRow
      title={lesson.title}
      subtitle={subtitle}
      accessibilityLabel={`${lesson.title}, ${subtitle}`}
      leading={<IconTile {...STATE_ICONS[lesson.state]} />}
      onPress={lesson.state === "locked" ? undefined : () => router.push(getLessonHref(lesson.id))}
    />
  );
}
