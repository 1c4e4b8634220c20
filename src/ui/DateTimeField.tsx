import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import type { DateTimePickerProps } from "../device/dateTimePicker";
import { useServices } from "../device/ServicesContext";
import { Button } from "./Button";
import { Columns } from "./Columns";
import { formatShortDate, formatTime } from "./dateFormats";
import { Dialog } from "./Dialog";
import { Field, FIELD_PADDING, type FieldProps, useFieldBoxStyle } from "./Field";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";

interface DateTimeFieldProps extends FieldProps {
  mode: "date" | "time";
  /** The field's value, or where the picker starts while `placeholder` is set. */
  value: Date;
  /** Shown in place of the value, for a field that is still empty. */
  placeholder?: string;
  /** An error shared with other fields, whose text the caller shows once beneath them. */
  groupError?: string;
  onChange: (value: Date) => void;
}

function PickerDialog({
  title,
  ...pickerProps
}: DateTimePickerProps & { title: string }): ReactNode {
  const picker = useServices().dateTimePicker;
  const [draftValue, setDraftValue] = useState(pickerProps.value);
  if (picker.presentation === "dialog") {
    return <picker.View {...pickerProps} />;
  }
  return (
    <Dialog title={title} onDismiss={pickerProps.onDismiss}>
      <View style={layout.center}>
        <picker.View {...pickerProps} value={draftValue} onChange={setDraftValue} />
      </View>
      <Columns minWidth={100}>
        <Button label="Cancel" variant="secondary" onPress={pickerProps.onDismiss} />
        <Button label="Done" onPress={() => pickerProps.onChange(draftValue)} />
      </Columns>
    </Dialog>
  );
}

/** A field that opens the phone's own date or time picker. */
export function DateTimeField({
  mode,
  value,
  placeholder,
  groupError,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = mode === "time" ? formatTime : formatShortDate;
  const text = placeholder ?? formatValue(value.toISOString());
  const error = fieldProps.error ?? groupError;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function applyValue(pickedValue: Date): void {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <Field {...fieldProps}>
      <ScalePressable
        accessibilityLabel={`${fieldProps.label}, ${text}`}
        accessibilityHint={error ?? fieldProps.hint}
        onPress={openPicker}
        style={[layout.tightRow, useFieldBoxStyle(error), styles.box]}
      >
        <Text color={placeholder ? "muted" : "text"} style={layout.fill}>
          {text}
        </Text>
        <Icon icon={mode === "time" ? ClockIcon : CalendarBlankIcon} color="muted" />
      </ScalePressable>
      {isOpen && (
        <PickerDialog
          title={fieldProps.label}
          mode={mode}
          value={value}
          onChange={applyValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: FIELD_PADDING, paddingVertical: 10 },
});
