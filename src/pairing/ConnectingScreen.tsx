import type { PairingCode } from "@utebook/domain/pairingCode";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { DesktopIcon } from "phosphor-react-native/src/icons/Desktop";
import { UserIcon } from "phosphor-react-native/src/icons/User";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { StackHeader } from "../ui/Header";
import { Icon } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { navigateBack } from "../ui/navigation";
import { ProgressBar } from "../ui/ProgressBar";
import { Row, RowGroup } from "../ui/Row";
import { Screen, ScrollBody } from "../ui/Screen";
import { useColors } from "../ui/theme";
import { useAnnouncement } from "../ui/useAnnouncement";

interface ConnectingScreenProps {
  code: PairingCode;
  /** True once the office has accepted the code and the first sync is running. */
  isAccepted: boolean;
}

export function ConnectingScreen({ code, isAccepted }: ConnectingScreenProps): ReactNode {
  const colors = useColors();
  useAnnouncement(`Connecting to ${code.computerName} as ${code.workerName}`);
  const statusIcon = isAccepted ? (
    <Icon icon={CheckCircleIcon} label="Confirmed" size={24} color="success" weight="fill" />
  ) : (
    <ActivityIndicator aria-label="Checking" color={colors.muted} />
  );
  return (
    <Screen
      header={<StackHeader title="Pair with computer" />}
      footer={
        <Button label="Cancel" variant="plain" isDisabled={isAccepted} onPress={navigateBack} />
      }
    >
      <ScrollBody>
        <View style={styles.content}>
          <View>
            <EmptyState
              icon={DesktopIcon}
              title="Connecting…"
              message="Stay on the office Wi-Fi while your jobs come across."
            />
            <RowGroup>
              <Row
                title={code.computerName}
                subtitle="Computer"
                leading={<IconTile icon={DesktopIcon} />}
                trailing={statusIcon}
              />
              <Row
                title={code.workerName}
                subtitle="Worker"
                leading={<IconTile icon={UserIcon} />}
                trailing={statusIcon}
              />
            </RowGroup>
          </View>
          <ProgressBar label="Pairing" fraction={isAccepted ? 2 / 3 : 1 / 3} />
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: 20, paddingBottom: 60 },
});
