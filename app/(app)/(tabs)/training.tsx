import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CourseSummary } from "@/components/training/CourseSummary";
import { LessonRow } from "@/components/training/LessonRow";
import { IllustratedState } from "@/components/ui/IllustratedState";
import { ListGroup } from "@/components/ui/ListGroup";
import { LoadGate } from "@/components/ui/LoadGate";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { Screen } from "@/components/ui/Screen";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useRefresh } from "@/hooks/useSync";
import { useCourse } from "@/hooks/useTraining";

export default function TrainingScreen(): ReactNode {
  const { t } = useTranslation();
  const course = useCourse();
  const refresh = useRefresh();
  return (
    <Screen isTab title={t("training.title")} subtitle={t("training.subtitle")} refresh={refresh}>
      <LoadGate resource="lessons">
        <OfflineBanner title={t("training.offline")} />
        {course.lessonCount > 0 ? (
          <CourseSummary course={course} />
        ) : (
          <IllustratedState
            scene="training"
            title={t("training.empty.title")}
            message={t("training.empty.message")}
          />
        )}
        {course.modules.map(({ title, lessons }) => (
          <Fragment key={title}>
            <SectionLabel>{title}</SectionLabel>
            <ListGroup>
              {lessons.map((lesson) => (
                <LessonRow key={lesson.id} lesson={lesson} />
              ))}
            </ListGroup>
          </Fragment>
        ))}
      </LoadGate>
    </Screen>
  );
}
