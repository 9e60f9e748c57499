import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { Text } from "@/components/ui/Text";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";
import { fonts } from "@/theme";

import type { FieldControl } from "./useFieldControl";

/** The number pad has no minus sign. */
const SIGNED_KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

type TypedInputProps = Partial<TextFieldProps> & { control: FieldControl };

function TypedInput({ control, ...fieldProps }: TypedInputProps): ReactNode {
  const { field, answer, error, isReadOnly, setAnswer, setIsTyping } = control;
  return (
    <TextField
      label={field.label}
      isLabelHidden
      accessibilityHint={error ?? field.helpText ?? undefined}
      value={String(answer ?? "")}
      editable={!isReadOnly}
      isInvalid={error !== undefined}
      onChangeText={setAnswer}
      onFocus={() => setIsTyping(true)}
      onBlur={() => setIsTyping(false)}
      {...fieldProps}
    />
  );
}

export function TextAnswerInput({ control }: { control: FieldControl }): ReactNode {
  return <TypedInput control={control} multiline />;
}

/** Keeps the text as it was typed, so that "12.5" gets a message and never becomes 125. */
export function NumberInput({ control, style, ...fieldProps }: TypedInputProps): ReactNode {
  const { t } = useTranslation();
  const { min = null, max = null } = control.field;
  const rangeHint = min !== null && max !== null && (
    <Text variant="caption" isMuted isTabular>
      {t("reports.form.range", { min, max })}
    </Text>
  );
  return (
    <TypedInput
      control={control}
      keyboardType={min !== null && min >= 0 ? "number-pad" : SIGNED_KEYBOARD}
      returnKeyType="done"
      autoCorrect={false}
      autoComplete="off"
      trailing={rangeHint}
      style={[styles.number, style]}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  number: { fontFamily: fonts.semibold, fontSize: 20, fontVariant: ["tabular-nums"] },
});
