import type { TFunction } from "i18next";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { InlineIcon } from "@/components/ui/InlineIcon";
import { ListGroup } from "@/components/ui/ListGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useStoredPhotoIds } from "@/hooks/useReports";
import { getAnswer, toList } from "@/lib/forms/answers";
import { buildSections } from "@/lib/forms/layout";
import type { Answer, Answers, Field, FormDefinition } from "@/lib/forms/types";
import { evaluateAnswers } from "@/lib/forms/validation";
import { colors, spacing, tones } from "@/theme";

import { photoStyles, PhotoThumbnail } from "./PhotoThumbnail";
import { SumNotice } from "./SumNotice";

function formatAnswer(t: TFunction, answer: Answer | undefined): string {
  if (typeof answer === "number") return t("reports.number", { value: answer });
  if (typeof answer === "boolean") return t(answer ? "reports.yes" : "reports.no");
  return Array.isArray(answer) ? answer.join("\n") : (answer?.trim() ?? "");
}

/** A photo's file is deleted once the server has it, so a tile says what became of it. */
function PhotoAnswer({ ids, uploadedIds }: { ids: string[]; uploadedIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const storedIds = useStoredPhotoIds();
  return (
    <View style={[photoStyles.grid, styles.photos]}>
      {ids.map((id, index) => {
        const number = index + 1;
        if (storedIds.includes(id)) return <PhotoThumbnail key={id} photoId={id} number={number} />;
        const isSent = uploadedIds.includes(id);
        const { foreground, background } = isSent ? tones.success : tones.warning;
        return (
          <View
            key={id}
            accessible
            style={[photoStyles.tile, styles.photoTile, { backgroundColor: background }]}
          >
            <Icon
              name={isSent ? "cloud-done-outline" : "alert-circle"}
              size={26}
              color={foreground}
            />
            <Text variant="caption" color={foreground} isCentered maxFontSizeMultiplier={1.3}>
              {t("reports.photos.name", { number })}
            </Text>
            <Text
              variant="caption"
              weight="semibold"
              color={foreground}
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {t(isSent ? "reports.photos.sent" : "reports.photos.missing")}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

interface AnswerListProps {
  definition: FormDefinition;
  answers: Answers;
  uploadedPhotoIds?: string[];
  /** Marks the answers that keep a draft from being sent. */
  areErrorsShown?: boolean;
}

/** A report's questions with their answers, for reading. */
export function AnswerList({
  definition,
  answers,
  uploadedPhotoIds = [],
  areErrorsShown = false,
}: AnswerListProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { errors, visibleIds, sumMismatches } = evaluateAnswers(definition, answers);

  function renderField(field: Field): ReactNode {
    const answer = getAnswer(answers, field.id);
    const text = formatAnswer(t, answer);
    const hasPhotos = field.kind === "photo" && text !== "";
    const hasError = areErrorsShown && errors.has(field.id);
    const isShort = text === "" || field.kind === "number" || field.kind === "bool";
    const isInline = isShort && !hasLargeText;
    return (
      <View
        key={field.id}
        accessible={!hasPhotos}
        style={[styles.row, isInline && styles.inlineRow]}
      >
        <Text variant="label" weight="regular" isMuted style={isInline && styles.inlineLabel}>
          {field.label}
        </Text>
        {hasPhotos ? (
          <PhotoAnswer ids={toList(answer)} uploadedIds={uploadedPhotoIds} />
        ) : (
          <View style={styles.answer}>
            {hasError && <InlineIcon name="alert-circle" size={18} color={colors.danger} />}
            <Text
              variant={text ? "body" : "caption"}
              weight="semibold"
              isMuted={!text}
              isTabular={field.kind === "number"}
              color={hasError ? colors.danger : undefined}
              style={styles.answerText}
            >
              {text || t("reports.answers.none")}
            </Text>
          </View>
        )}
      </View>
    );
  }

  return (
    <>
      {buildSections(definition).map(({ title, fields }, index) => {
        const visibleFields = fields.filter(({ id }) => visibleIds.has(id));
        if (visibleFields.length === 0) return null;
        return (
          <Fragment key={index}>
            {title !== null && <SectionLabel>{title}</SectionLabel>}
            <ListGroup>{visibleFields.map(renderField)}</ListGroup>
          </Fragment>
        );
      })}
      {sumMismatches.map((mismatch, index) => (
        <SumNotice key={index} mismatch={mismatch} fields={definition.fields} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacing.sm },
  inlineRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  inlineLabel: { flex: 1, minWidth: "50%" },
  answer: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: spacing.xxs },
  answerText: { flexShrink: 1 },
  photos: { marginTop: spacing.xs },
  photoTile: { alignItems: "center", justifyContent: "center", padding: spacing.xxs },
});
