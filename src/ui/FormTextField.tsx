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
  "ref" | "value" | "error" | "onChangeText" | "onBlur"
> {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPathByValue<TValues, string>;
  /** Makes the return key read "Next" and keeps the keyboard open. It should focus the next field. */
  onNext?: () => void;
}

/** A `TextField` bound to one field of a react-hook-form form. */
export function FormTextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  onNext,
  ...props
}: FormTextFieldProps<TValues, TOutput>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...(onNext && { returnKeyType: "next", submitBehavior: "submit", onSubmitEditing: onNext })}
      {...props}
    />
  );
}
