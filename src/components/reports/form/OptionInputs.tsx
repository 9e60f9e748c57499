import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { OptionRow } from "@/components/ui/OptionRow";
import { toList } from "@/lib/forms/answers";
import { spacing } from "@/theme";

import type { FieldControl } from "./useFieldControl";

interface InputProps {
  control: FieldControl;
}

/** A second tap clears an optional answer, which a slip of the thumb would otherwise fix for good. */
function selectOption({ field, answer, setAnswer }: FieldControl, option: string | boolean): void {
  setAnswer(answer === option && !field.required ? undefined : option);
}

export function BoolInput({ control }: InputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={control.field.label} style={styles.row}>
      {[true, false].map((option) => (
        <OptionRow
          key={String(option)}
          kind="radio"
          isCentered
          label={t(option ? "reports.yes" : "reports.no")}
          isSelected={control.answer === option}
          isDisabled={control.isReadOnly}
          onPress={() => selectOption(control, option)}
          style={styles.half}
        />
      ))}
    </View>
  );
}

export function ChoiceInput({ control }: InputProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={control.field.label} style={styles.column}>
      {control.field.options?.map((option) => (
        <OptionRow
          key={option}
          kind="radio"
          label={option}
          isSelected={control.answer === option}
          isDisabled={control.isReadOnly}
          onPress={() => selectOption(control, option)}
        />
      ))}
    </View>
  );
}

export function MultiChoiceInput({ control }: InputProps): ReactNode {
  const options = control.field.options ?? [];
  const selection = toList(control.answer);

  function toggleOption(toggled: string): void {
    // Filtering the options keeps the form's order, whatever the order of the taps.
    control.setAnswer(
      options.filter((option) =>
        option === toggled ? !selection.includes(option) : selection.includes(option),
      ),
    );
  }

  return (
    <View role="group" aria-label={control.field.label} style={styles.column}>
      {options.map((option) => (
        <OptionRow
          key={option}
          kind="checkbox"
          label={option}
          isSelected={selection.includes(option)}
          isDisabled={control.isReadOnly}
          onPress={() => toggleOption(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  half: { flex: 1 },
  column: { gap: spacing.xs },
});
