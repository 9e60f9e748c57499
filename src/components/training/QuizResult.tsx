import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { IllustratedState } from "@/components/ui/IllustratedState";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { Screen } from "@/components/ui/Screen";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import type { QuizScore } from "@/lib/training/quiz";
import type { Lesson, Quiz } from "@/lib/training/types";
import { colors, spacing, tones } from "@/theme";

import { ContinueButton } from "./ContinueButton";
import { getLessonHref } from "./navigation";

interface QuizResultProps {
  lesson: Lesson;
  quiz: Quiz;
  score: QuizScore;
  onRetry(): void;
}

function ScoreCard({ lesson, quiz, score }: Omit<QuizResultProps, "onRetry">): ReactNode {
  const { t } = useTranslation();
  const bestPercent = lesson.progress.bestScorePercent ?? 0;
  return (
    <Card variant="raised" style={styles.card}>
      <ProgressRing
        size={72}
        progress={score.scorePercent / 100}
        color={score.isPassed ? colors.accent : tones.warning.foreground}
        label={t("training.result.score")}
      />
      <View style={styles.cardText}>
        <Text role="heading" variant="heading">
          {t("training.result.correct", {
            count: score.correctQuestionIds.length,
            total: quiz.questions.length,
          })}
        </Text>
        <Text variant="caption" isMuted>
          {t("training.quiz.passMark", { percent: quiz.passPercent })}
        </Text>
        {bestPercent > score.scorePercent && (
          <Text variant="caption" isMuted>
            {t("training.result.best", { percent: bestPercent })}
          </Text>
        )}
      </View>
    </Card>
  );
}

function ResultActions({ lesson, score, onRetry }: Omit<QuizResultProps, "quiz">): ReactNode {
  const { t } = useTranslation();
  if (score.isPassed) {
    return (
      <>
        <ContinueButton />
        {score.scorePercent < 100 && (
          <Button
            label={t("training.actions.retakeQuiz")}
            variant="link"
            size="medium"
            onPress={onRetry}
          />
        )}
      </>
    );
  }
  return (
    <>
      <Button label={t("common.retry")} icon="refresh" onPress={onRetry} />
      <Button
        label={t("training.actions.watchAgain")}
        variant="link"
        size="medium"
        onPress={() => router.replace(getLessonHref(lesson.id))}
      />
    </>
  );
}

export function QuizResult({ lesson, quiz, score, onRetry }: QuizResultProps): ReactNode {
  const { t } = useTranslation();
  const outcome = score.isPassed ? "passed" : "failed";
  const missedQuestions = quiz.questions.filter(({ id }) => !score.correctQuestionIds.includes(id));
  return (
    <Screen
      title={lesson.title}
      footer={<ResultActions lesson={lesson} score={score} onRetry={onRetry} />}
      hasFooterDivider={missedQuestions.length > 0}
    >
      <IllustratedState
        scene="training"
        badge={score.isPassed ? "success" : "warning"}
        title={t(`training.result.${outcome}.title`)}
        message={t(`training.result.${outcome}.message`)}
      >
        <ScoreCard lesson={lesson} quiz={quiz} score={score} />
        {missedQuestions.length > 0 && (
          <View style={styles.review}>
            <SectionLabel>{t("training.result.review")}</SectionLabel>
            <ListGroup>
              {missedQuestions.map(({ id, text }) => (
                <ListRow
                  key={id}
                  title={text}
                  leading={<IconTile icon="close" tone="warning" size={30} />}
                />
              ))}
            </ListGroup>
          </View>
        )}
      </IllustratedState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  cardText: { flex: 1, gap: spacing.xxs },
  review: { gap: spacing.xs },
});
