import { type PairingCode, parsePairingCode } from "@utebook/domain/pairingCode";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { ScannedCode } from "../device/camera";
import { useServices } from "../device/ServicesContext";
import { useCameraPermission } from "../device/useCameraPermission";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { CameraDenied } from "../ui/CameraDenied";
import { StackHeader } from "../ui/Header";
import { layout } from "../ui/layout";
import { ScanFrame } from "../ui/ScanFrame";
import { Screen, ScrollBody } from "../ui/Screen";
import { Text } from "../ui/Text";
import { PaletteContext, RADIUS, useColors } from "../ui/theme";
import { useAnnouncement } from "../ui/useAnnouncement";
import { PairingCodeForm } from "./PairingCodeForm";
import { CODE_ERROR_MESSAGES } from "./pairingFailures";

interface CodeEntryProps {
  onSubmit: (code: PairingCode) => void;
}

function CodeScanner({ hasCamera, onSubmit }: CodeEntryProps & { hasCamera: boolean }): ReactNode {
  const { camera } = useServices();
  const [error, setError] = useState<string | null>(null);
  useAnnouncement(error);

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
        {hasCamera && <camera.View codeFormats={["qr"]} onCodeScanned={handleScan} />}
        <ScanFrame aspectRatio={1} color={error ? "warning" : "accent"} />
      </View>
      {error && <Banner message={error} icon={WarningIcon} tone="warning" />}
      <Text role="heading" variant="heading" isCentered>
        Point at the code
      </Text>
      <Text color="muted" isCentered>
        On the office computer, open Phones in Utebook Office and choose your name.
      </Text>
    </ScrollBody>
  );
}

export function CodeEntryScreen({ onSubmit }: CodeEntryProps): ReactNode {
  const permission = useCameraPermission();
  const [isPasting, setIsPasting] = useState(false);
  const header = <StackHeader title="Pair with computer" />;

  if (permission.isDenied) {
    return (
      <Screen header={header}>
        <ScrollBody>
          <CameraDenied
            permission={permission}
            message="Utebook needs it to scan the code on your office computer."
          />
          <Text variant="secondary" color="muted" isCentered style={styles.alternative}>
            or paste the code from the computer
          </Text>
          <PairingCodeForm buttonVariant="secondary" onSubmit={onSubmit} />
        </ScrollBody>
      </Screen>
    );
  }

  const modeButton = (
    <Button
      label={isPasting ? "Scan the code instead" : "Paste the code instead"}
      variant="secondary"
      onPress={() => setIsPasting(!isPasting)}
    />
  );
  return (
    <PaletteContext value="dark">
      <Screen header={header} footer={modeButton}>
        {isPasting ? (
          <ScrollBody>
            <Text color="muted">
              On the Phones page of Utebook Office, choose your name, then Copy code and send it to
              this phone.
            </Text>
            <PairingCodeForm buttonVariant="primary" onSubmit={onSubmit} />
          </ScrollBody>
        ) : (
          <CodeScanner hasCamera={permission.state === "granted"} onSubmit={onSubmit} />
        )}
      </Screen>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    paddingVertical: 24,
    marginBottom: 8,
    borderRadius: RADIUS.sheet,
    overflow: "hidden",
  },
  alternative: { marginVertical: 12 },
});
