import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { colors, fonts, radii, sizes, spacing, tones } from "@/theme";

import { FieldError } from "./FieldError";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only, where the caller draws its own. */
  isLabelHidden?: boolean;
  error?: string | null;
  /** Marks the border without a message, where the caller shows one elsewhere. */
  isInvalid?: boolean;
  icon?: IconName;
  /** Inside the border, after the text: a hint or an `IconButton`. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  isInvalid,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" weight="medium">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          inputProps.editable === false && styles.readOnlyBox,
          isFocused && styles.focusedBox,
          (isInvalid || Boolean(error)) && styles.invalidBox,
        ]}
      >
        {icon && <Icon name={icon} color={colors.textMuted} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? undefined}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.white,
  },
  readOnlyBox: { borderColor: colors.border, backgroundColor: tones.neutral.background },
  // A shadow thickens the border without moving the text.
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 2 * sizes.control,
    paddingVertical: spacing.sm,
    textAlignVertical: "top",
  },
});
