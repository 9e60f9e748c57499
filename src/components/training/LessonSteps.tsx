import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/ui/IconTile";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { VIEWED_PERCENT } from "@/lib/training/progress";
import type { Lesson, Progress, Quiz } from "@/lib/training/types";

const DONE_TILE = <IconTile icon="checkmark" tone="success" />;

function VideoStep({ lesson: { progress, durationSec } }: { lesson: Lesson }): ReactNode {
  const { t } = useTranslation();
  const percent = Math.floor((progress.furthestSec * 100) / durationSec);
  useAnnouncement(progress.isViewed ? t("training.steps.viewed") : null);
  return (
    <ListRow
      title={t("training.steps.watch")}
      subtitle={
        progress.isViewed ? t("training.steps.viewed") : t("training.steps.watched", { percent })
      }
      leading={progress.isViewed ? DONE_TILE : <IconTile icon="play" />}
    />
  );
}

function QuizStep({ quiz, progress }: { quiz: Quiz; progress: Progress }): ReactNode {
  const { t } = useTranslation();
  const title = t("training.steps.quiz");
  if (!progress.isViewed) {
    const subtitle = t("training.steps.quizLocked", { percent: VIEWED_PERCENT });
    const tile = <IconTile icon="lock-closed" tone="neutral" />;
    return <ListRow title={title} subtitle={subtitle} leading={tile} />;
  }
  if (progress.isQuizPassed) {
    const subtitle = t("training.steps.quizPassed", { percent: progress.bestScorePercent ?? 0 });
    return <ListRow title={title} subtitle={subtitle} leading={DONE_TILE} />;
  }
  const values = { count: quiz.questions.length, percent: quiz.passPercent };
  const tile = <IconTile icon="help-circle" tone="warning" />;
  return <ListRow title={title} subtitle={t("training.steps.quizOpen", values)} leading={tile} />;
}

/** What finishes the lesson, and how far the observer has come. */
export function LessonSteps({ lesson }: { lesson: Lesson }): ReactNode {
  return (
    <ListGroup>
      <VideoStep lesson={lesson} />
      {lesson.quiz && <QuizStep quiz={lesson.quiz} progress={lesson.progress} />}
    </ListGroup>
  );
}
