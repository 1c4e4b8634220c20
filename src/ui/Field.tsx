import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { Text } from "./Text";
import { CONTROL_HEIGHT, RADIUS, useColors } from "./theme";
import { useAnnouncement } from "./useAnnouncement";

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown beneath the control while there is no error. */
  hint?: string;
}

export const FIELD_PADDING = 14;

export function FieldError({ error }: Pick<FieldProps, "error">): ReactNode {
  useAnnouncement(error);
  return error ? (
    <Text variant="label" color="danger" style={styles.text}>
      {error}
    </Text>
  ) : null;
}

/** The label above a control, and its error or hint beneath. */
export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="label" color="muted" style={styles.text}>
        {label}
      </Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <Text variant="secondary" color="muted" style={styles.text}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** Returns the outlined box that every field's control sits in. */
export function useFieldBoxStyle(error: string | undefined, isFocused = false): ViewStyle {
  const colors = useColors();
  const validBorderColor = isFocused ? colors.text : colors.border;
  return {
    minHeight: CONTROL_HEIGHT,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: error ? colors.danger : validBorderColor,
    backgroundColor: colors.surface,
  };
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  text: { paddingHorizontal: 2 },
});
