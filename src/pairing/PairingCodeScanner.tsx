import { type PairingCode, parsePairingCode } from "@utebook/domain/pairingCode";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { ScannedCode } from "../device/camera";
import { useServices } from "../device/ServicesContext";
import { Banner } from "../ui/Banner";
import { layout } from "../ui/layout";
import { ScanFrame } from "../ui/ScanFrame";
import { ScrollBody } from "../ui/Screen";
import { Text } from "../ui/Text";
import { RADIUS, useColors } from "../ui/theme";
import { CODE_ERROR_MESSAGES } from "./pairingFailures";

interface PairingCodeScannerProps {
  hasCamera: boolean;
  onSubmit: (code: PairingCode) => void;
}

const START_FAILURE_MESSAGE =
  "The camera didn’t start. Close other apps that use it, or paste the code instead.";

export function PairingCodeScanner({ hasCamera, onSubmit }: PairingCodeScannerProps): ReactNode {
  const { camera } = useServices();
  const [error, setError] = useState<string | null>(null);
  const [restartCount, setRestartCount] = useState(0);
  const actions =
    error === START_FAILURE_MESSAGE ? [{ label: "Retry", onPress: restartCamera }] : [];

  function restartCamera(): void {
    setError(null);
    setRestartCount(restartCount + 1);
  }

  function handleScan({ text }: ScannedCode): void {
    const result = parsePairingCode(text);
    if ("code" in result) {
      onSubmit(result.code);
    } else {
      setError(CODE_ERROR_MESSAGES[result.error]);
    }
  }

  return (
    <ScrollBody>
      <View style={[layout.center, styles.viewfinder, { backgroundColor: useColors().surface }]}>
        {hasCamera && (
          <camera.View
            key={restartCount}
            codeFormats={["qr"]}
            onCodeScanned={handleScan}
            onStartFailure={() => setError(START_FAILURE_MESSAGE)}
          />
        )}
        <ScanFrame aspectRatio={1} color={error ? "warning" : "accent"} />
      </View>
      <View style={styles.instructions}>
        {error ? (
          <Banner message={error} icon={WarningIcon} tone="warning" actions={actions} />
        ) : (
          <>
            <Text role="heading" variant="heading" isCentered>
              Point at the code
            </Text>
            <Text color="muted" isCentered>
              On the office computer, open Phones in Utebook Office and choose your name.
            </Text>
          </>
        )}
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    paddingVertical: 24,
    borderRadius: RADIUS.sheet,
    overflow: "hidden",
  },
  // The minimum height keeps the frame still when an error replaces the text.
  instructions: { minHeight: 104, justifyContent: "center", gap: 6 },
});
