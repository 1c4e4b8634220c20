import type { ErrorBoundaryProps } from "expo-router";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { type ReactNode, useEffect } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { useServices } from "../device/ServicesContext";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { PAGE_MARGIN, useColors } from "../ui/theme";

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry?: () => void;
}

/** Replaces the whole app, so it depends on no navigator and no session. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactNode {
  return (
    <ScrollView
      style={{ backgroundColor: useColors().background }}
      contentContainerStyle={styles.content}
    >
      <EmptyState icon={WarningIcon} tone="warning" title={title} message={message}>
        {onRetry && <Button label="Try again" onPress={onRetry} style={styles.button} />}
      </EmptyState>
    </ScrollView>
  );
}

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { logError } = useServices();
  useEffect(() => logError(error), [error, logError]);
  return (
    <FailureScreen
      title="Something went wrong"
      message="Everything you’ve saved is still on this phone."
      onRetry={retry}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN, paddingVertical: 60 },
  button: { alignSelf: "stretch", marginTop: 12 },
});
