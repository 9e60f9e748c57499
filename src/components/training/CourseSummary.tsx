import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { Text } from "@/components/ui/Text";
import type { Course, CourseLesson } from "@/lib/training/course";
import { spacing } from "@/theme";

import { getNextStepHref } from "./navigation";

function NextStepButton({ lesson }: { lesson: CourseLesson }): ReactNode {
  const { t } = useTranslation();
  const isQuizNext = lesson.state === "quizWaiting";
  const watchKey = lesson.state === "inProgress" ? "continueLesson" : "startLesson";
  return (
    <Button
      label={t(`training.actions.${isQuizNext ? "takeQuiz" : watchKey}`)}
      icon={isQuizNext ? "help-circle" : "play"}
      size="medium"
      onPress={() => router.push(getNextStepHref(lesson))}
    />
  );
}

export function CourseSummary({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const { nextLesson, doneCount, lessonCount, donePercent } = course;
  return (
    <Card variant="raised" style={styles.card}>
      <View style={styles.row}>
        <ProgressRing size={72} progress={donePercent / 100} label={t("training.progress")} />
        <View style={styles.text}>
          <Text variant="overline" isMuted>
            {t(nextLesson ? "training.summary.upNext" : "training.summary.allDone")}
          </Text>
          <Text role="heading" variant="heading">
            {nextLesson?.title ?? t("training.summary.ready")}
          </Text>
          <Text variant="caption" isMuted>
            {t("training.summary.done", { doneCount, count: lessonCount })}
          </Text>
        </View>
      </View>
      {nextLesson && <NextStepButton lesson={nextLesson} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
