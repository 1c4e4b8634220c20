import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import type { DateTimePicker, DateTimePickerProps } from "./dateTimePicker";
import { useServices } from "./ServicesContext";

/** The library's own component resets the open dialog whenever a callback changes identity. */
function AndroidDialog({ mode, value, onChange, onDismiss }: DateTimePickerProps): ReactNode {
  const { logError } = useServices();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      onDismiss,
      onValueChange: (_event, date) => onChange(date),
      // The library otherwise drops the error, and the field would wait for the dialog for ever.
      onError(error) {
        logError(error);
        onDismiss();
      },
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode).catch(logError);
  }, [logError, mode]);
  return null;
}

/** en-GB gives the 24-hour wheel and day-first dates that the rest of the app shows. */
function IosWheel({ mode, value, onChange }: DateTimePickerProps): ReactNode {
  return (
    <NativePicker
      mode={mode}
      value={value}
      display="spinner"
      locale="en-GB"
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export const nativeDateTimePicker: DateTimePicker =
  Platform.OS === "android"
    ? { presentation: "dialog", View: AndroidDialog }
    : { presentation: "inline", View: IosWheel };
