import type { ReactNode } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";

import { TextField, type TextFieldProps } from "./TextField";

interface FormTextFieldProps<TValues extends FieldValues, TOutput> extends Omit<
  TextFieldProps,
  "value" | "error" | "onChangeText" | "onBlur"
> {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPathByValue<TValues, string>;
}

/** A `TextField` bound to one field of a react-hook-form form. */
export function FormTextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  ...props
}: FormTextFieldProps<TValues, TOutput>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  );
}
