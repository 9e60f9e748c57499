import { type ReactNode, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, useWindowDimensions, View } from "react-native";

import { FieldError } from "@/components/ui/FieldError";
import { ListGroup } from "@/components/ui/ListGroup";
import { Text } from "@/components/ui/Text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import type { TableBlock } from "@/lib/forms/layout";
import { sumValues } from "@/lib/forms/sumChecks";
import type { Field } from "@/lib/forms/types";
import { useEditorState } from "@/stores/reportEditor";
import { colors, sizes, spacing } from "@/theme";

import { FieldAnchor } from "./FieldAnchor";
import { FieldHints } from "./FieldHints";
import { NumberInput } from "./TypedInputs";
import { useFieldControl } from "./useFieldControl";

const CELL_WIDTH = 112;

interface NumberRowProps {
  field: Field;
  isReadOnly: boolean;
  inputRef: Ref<TextInput>;
  /** Absent for the last row, whose key closes the keyboard. */
  onNext?(): void;
}

function NumberRow({ field, isReadOnly, inputRef, onNext }: NumberRowProps): ReactNode {
  const cellWidth = CELL_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  const hasLargeText = useHasLargeText();
  const control = useFieldControl(field, isReadOnly);
  return (
    <FieldAnchor fieldId={field.id} style={styles.row}>
      <View style={styles.cells}>
        <Text variant="label" weight="medium" style={[styles.label, { minWidth: cellWidth }]}>
          {field.label}
        </Text>
        <View style={{ width: hasLargeText ? "100%" : cellWidth }}>
          <NumberInput
            ref={inputRef}
            control={control}
            trailing={null}
            returnKeyType={onNext ? "next" : "done"}
            submitBehavior={onNext ? "submit" : "blurAndSubmit"}
            onSubmitEditing={onNext}
            style={styles.input}
          />
        </View>
      </View>
      <FieldHints field={field} />
      {control.error ? <FieldError message={control.error} /> : null}
    </FieldAnchor>
  );
}

function TotalRow({ fields }: { fields: Field[] }): ReactNode {
  const { t } = useTranslation();
  const fieldIds = fields.map(({ id }) => id);
  const total = useEditorState(({ evaluation }) => sumValues(evaluation.values, fieldIds));
  return (
    <View accessible style={styles.total}>
      <Text variant="label">{t("reports.form.total")}</Text>
      <Text weight="bold" color={colors.primary} isTabular style={styles.totalFigure}>
        {t("reports.number", { value: total ?? 0 })}
      </Text>
    </View>
  );
}

interface NumberTableProps {
  block: TableBlock;
  isReadOnly: boolean;
}

/** Consecutive number fields as rows, where the keyboard's Next key moves one row down. */
export function NumberTable({ block, isReadOnly }: NumberTableProps): ReactNode {
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const fields = useEditorState(({ evaluation }) =>
    block.fields.filter(({ id }) => evaluation.visibleIds.has(id)),
  );
  if (fields.length === 0) return null;
  return (
    <ListGroup>
      {fields.map((field, index) => {
        const nextField = fields[index + 1];
        return (
          <NumberRow
            key={field.id}
            field={field}
            isReadOnly={isReadOnly}
            inputRef={(input) => void inputs.set(field.id, input)}
            onNext={nextField && (() => inputs.get(nextField.id)?.focus())}
          />
        );
      })}
      {block.hasTotal && <TotalRow fields={block.fields} />}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingVertical: spacing.xs },
  cells: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  label: { flex: 1 },
  input: { minHeight: sizes.touchTarget, fontSize: 18, textAlign: "right" },
  total: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  totalFigure: { paddingRight: spacing.md, fontSize: 18 },
});
