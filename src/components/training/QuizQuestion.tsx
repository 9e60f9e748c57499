import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { Button } from "@/components/ui/Button";
import { OptionRow } from "@/components/ui/OptionRow";
import { Screen } from "@/components/ui/Screen";
import { Subtitle } from "@/components/ui/Subtitle";
import { Text } from "@/components/ui/Text";
import { Title } from "@/components/ui/Title";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { QuizAttempt } from "@/hooks/useQuiz";
import type { Quiz } from "@/lib/training/types";
import { colors, radii, spacing } from "@/theme";

import { SaveFailedBanner } from "./SaveFailedBanner";

/** A longer question in large type would push its options out of view. */
const MAX_LARGE_QUESTION_LENGTH = 70;

function QuizProgress({ quiz, questionIndex }: { quiz: Quiz; questionIndex: number }): ReactNode {
  return (
    <View aria-hidden style={styles.segments}>
      {quiz.questions.map(({ id }, index) => (
        <View key={id} style={[styles.segment, index <= questionIndex && styles.reachedSegment]} />
      ))}
    </View>
  );
}

interface QuizQuestionProps {
  title: string;
  quiz: Quiz;
  attempt: QuizAttempt;
}

export function QuizQuestion({ title, quiz, attempt }: QuizQuestionProps): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { questionIndex, goToQuestion } = attempt;
  const question = quiz.questions[questionIndex]!;
  const selectedIds = attempt.answers[question.id] ?? [];
  const isSingle = question.kind === "single";
  const isLast = questionIndex === quiz.questions.length - 1;
  const position = t("training.quiz.position", {
    number: questionIndex + 1,
    total: quiz.questions.length,
  });
  // It counts the options, because on a small phone one can lie wholly below the visible area.
  const instruction = t(isSingle ? "training.quiz.chooseOne" : "training.quiz.chooseAll", {
    optionCount: question.options.length,
  });

  useAnnouncement(`${position}. ${question.text}`);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    scrollRef.current?.flashScrollIndicators();
  }, [questionIndex]);

  const footer = (
    <View style={styles.actions}>
      {questionIndex > 0 && (
        <Button
          label={t("common.back")}
          accessibilityLabel={t("training.quiz.previous")}
          variant="secondary"
          onPress={() => goToQuestion(questionIndex - 1)}
          style={styles.backButton}
        />
      )}
      <Button
        label={t(isLast ? "training.quiz.finish" : "training.quiz.next")}
        isDisabled={selectedIds.length === 0}
        onPress={isLast ? attempt.submitQuiz : () => goToQuestion(questionIndex + 1)}
        style={styles.nextButton}
      />
    </View>
  );

  return (
    <Screen
      title={title}
      subtitle={t("training.quiz.passMark", { percent: quiz.passPercent })}
      subheader={<QuizProgress quiz={quiz} questionIndex={questionIndex} />}
      footer={footer}
      hasFooterDivider
      scrollRef={scrollRef}
    >
      {attempt.isSaveFailed && <SaveFailedBanner />}
      <View style={styles.question}>
        <Text variant="overline" isMuted>
          {position}
        </Text>
        {question.text.length > MAX_LARGE_QUESTION_LENGTH ? (
          <Text role="heading" variant="heading">
            {question.text}
          </Text>
        ) : (
          <Title>{question.text}</Title>
        )}
        <Subtitle>{instruction}</Subtitle>
      </View>
      <View
        key={question.id}
        role={isSingle ? "radiogroup" : "group"}
        aria-label={question.text}
        style={styles.options}
      >
        {question.options.map(({ id, text }) => (
          <OptionRow
            key={id}
            kind={isSingle ? "radio" : "checkbox"}
            label={text}
            isSelected={selectedIds.includes(id)}
            onPress={() => attempt.selectAnswer(question, id)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: "row", columnGap: "1%", paddingTop: spacing.xxs },
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.track },
  reachedSegment: { backgroundColor: colors.accent },
  question: { gap: spacing.xs },
  options: { gap: spacing.sm },
  actions: { flexDirection: "row", gap: spacing.xs },
  backButton: { minWidth: "30%" },
  nextButton: { flex: 1 },
});
