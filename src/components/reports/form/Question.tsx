import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { FieldError } from "@/components/ui/FieldError";
import { Text } from "@/components/ui/Text";
import { getMaxPhotos, toList } from "@/lib/forms/answers";
import type { Field } from "@/lib/forms/types";
import { useEditorState } from "@/stores/reportEditor";
import { colors, spacing } from "@/theme";

import { FieldAnchor } from "./FieldAnchor";
import { FieldHints } from "./FieldHints";
import { BoolInput, ChoiceInput, MultiChoiceInput } from "./OptionInputs";
import { PhotoInput } from "./PhotoInput";
import { NumberInput, TextAnswerInput } from "./TypedInputs";
import { type FieldControl, useFieldControl } from "./useFieldControl";

const INPUTS: Record<string, ComponentType<{ control: FieldControl }>> = {
  number: NumberInput,
  bool: BoolInput,
  choice: ChoiceInput,
  multi_choice: MultiChoiceInput,
  text: TextAnswerInput,
  photo: PhotoInput,
};

function UnknownKindNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="info"
      icon="arrow-up-circle-outline"
      title={t("reports.form.unknownTitle")}
      message={t("reports.form.unknownMessage")}
    />
  );
}

interface QuestionProps {
  field: Field;
  /** Null for a follow-up question, which is indented instead. */
  number: number | null;
  isReadOnly: boolean;
}

export function Question({ field, number, isReadOnly }: QuestionProps): ReactNode {
  const { t } = useTranslation();
  const control = useFieldControl(field, isReadOnly);
  const isVisible = useEditorState(({ evaluation }) => evaluation.visibleIds.has(field.id));
  if (!isVisible) return null;

  const Input = INPUTS[field.kind] ?? UnknownKindNotice;
  const photoCounts = { photoCount: toList(control.answer).length, maxCount: getMaxPhotos(field) };

  return (
    <FieldAnchor fieldId={field.id} style={[styles.question, number === null && styles.followUp]}>
      <View style={styles.text}>
        <View style={styles.header}>
          <Text variant="label" weight="medium" style={styles.label}>
            {number === null ? field.label : `${number}. ${field.label}`}
          </Text>
          {field.kind === "photo" && (
            <Text variant="caption" isMuted isTabular>
              {t("reports.photos.count", photoCounts)}
            </Text>
          )}
        </View>
        <FieldHints field={field} />
      </View>
      <Input control={control} />
      {control.error ? <FieldError message={control.error} /> : null}
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.xs },
  followUp: { paddingLeft: spacing.sm, borderLeftWidth: 3, borderLeftColor: colors.accentLight },
  header: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  text: { gap: 2 },
  label: { flex: 1 },
});
