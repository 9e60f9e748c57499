import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import type { CourseLesson } from "@/lib/training/course";

import { ContinueButton } from "./ContinueButton";
import { getQuizHref } from "./navigation";

export function LessonActions({ lesson }: { lesson: CourseLesson }): ReactNode {
  const { t } = useTranslation();
  const { id, state, quiz, progress } = lesson;
  const openQuiz = (): void => router.replace(getQuizHref(id));

  if (state === "done") {
    return (
      <>
        <ContinueButton />
        {quiz && (
          <Button
            label={t("training.actions.retakeQuiz")}
            variant="link"
            size="medium"
            onPress={openQuiz}
          />
        )}
      </>
    );
  }
  return (
    <Button
      label={t(quiz ? "training.actions.takeQuiz" : "training.actions.nextLesson")}
      icon={progress.isViewed ? undefined : "lock-closed"}
      isDisabled={!progress.isViewed}
      onPress={openQuiz}
    />
  );
}
