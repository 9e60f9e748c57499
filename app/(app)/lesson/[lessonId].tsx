import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { LessonActions } from "@/components/training/LessonActions";
import { LessonSteps } from "@/components/training/LessonSteps";
import { LessonVideo } from "@/components/training/LessonVideo";
import { UnavailableLesson } from "@/components/training/UnavailableLesson";
import { Screen } from "@/components/ui/Screen";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import { useCourse } from "@/hooks/useTraining";
import { findCourseLesson } from "@/lib/training/course";

export default function LessonScreen(): ReactNode {
  const { t } = useTranslation();
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  const lesson = findCourseLesson(useCourse(), lessonId);
  const [isFullScreen, setIsFullScreen] = useState(false);
  if (!lesson) return <UnavailableLesson reason="missing" />;
  if (lesson.state === "locked") return <UnavailableLesson reason="locked" />;

  return (
    <Screen
      title={lesson.title}
      subtitle={lesson.moduleTitle}
      footer={<LessonActions lesson={lesson} />}
      hasFooterDivider
      isFullScreen={isFullScreen}
    >
      <LessonVideo
        key={lesson.id}
        lesson={lesson}
        isFullScreen={isFullScreen}
        onFullScreenChange={setIsFullScreen}
      />
      {!isFullScreen && <LessonSteps lesson={lesson} />}
      {!isFullScreen && lesson.summary !== null && (
        <>
          <SectionLabel>{t("training.about")}</SectionLabel>
          <Text>{lesson.summary}</Text>
        </>
      )}
    </Screen>
  );
}
