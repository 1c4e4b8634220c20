import type { PairingCode } from "@utebook/domain/pairingCode";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { useCameraPermission } from "../device/useCameraPermission";
import { Button } from "../ui/Button";
import { CameraDenied } from "../ui/CameraDenied";
import { StackHeader } from "../ui/Header";
import { Screen, ScrollBody } from "../ui/Screen";
import { Text } from "../ui/Text";
import { PaletteContext } from "../ui/theme";
import { PairingCodeForm } from "./PairingCodeForm";
import { PairingCodeScanner } from "./PairingCodeScanner";

interface CodeEntryScreenProps {
  onSubmit: (code: PairingCode) => void;
}

export function CodeEntryScreen({ onSubmit }: CodeEntryScreenProps): ReactNode {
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
          <PairingCodeScanner hasCamera={permission.state === "granted"} onSubmit={onSubmit} />
        )}
      </Screen>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  alternative: { marginVertical: 12 },
});
