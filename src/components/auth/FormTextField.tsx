import type { ReactNode } from "react";
import { type Control, type FieldValues, type Path, useController } from "react-hook-form";

import { TextField, type TextFieldProps } from "@/components/ui/TextField";

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: Path<Values>;
  /** Shown while the value fails the form's schema. */
  invalidMessage: string;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  invalidMessage,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.invalid ? invalidMessage : null}
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
