import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { ScanIcon } from "phosphor-react-native/src/icons/Scan";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useState } from "react";
import { ActivityIndicator } from "react-native";

import { useSyncStatus } from "../session/useSyncStatus";
import { Button } from "../ui/Button";
import { Columns } from "../ui/Columns";
import { EmptyState } from "../ui/EmptyState";
import { StackHeader } from "../ui/Header";
import { IconButton } from "../ui/IconButton";
import { navigateBack } from "../ui/navigation";
import { Screen, ScrollBody } from "../ui/Screen";
import { useColors } from "../ui/theme";
import { type CaptureEntry, isAwaitingOffice } from "./captureState";
import { CardPhoto } from "./CardPhoto";
import { ContactFormScreen } from "./ContactFormScreen";
import { useCaptureActions } from "./useCaptureActions";

/** Waits for the office to read a card, then shows its form. */
export function CardResultScreen({ entry }: { entry: CaptureEntry }): ReactNode {
  const colors = useColors();
  const isOffline = useSyncStatus().failure !== null;
  const { confirmDiscard } = useCaptureActions(entry);
  const [isTyping, setIsTyping] = useState(false);
  if (isTyping || !isAwaitingOffice(entry)) {
    return <ContactFormScreen entry={entry} />;
  }

  const header = (
    <StackHeader title="Business card">
      <IconButton icon={TrashIcon} label="Discard" onPress={confirmDiscard} />
    </StackHeader>
  );
  const footer = (
    <Columns minWidth={80}>
      <Button label="Later" variant="secondary" onPress={navigateBack} />
      <Button
        label="Type it now"
        variant={isOffline ? "primary" : "secondary"}
        onPress={() => setIsTyping(true)}
      />
    </Columns>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollBody>
        <CardPhoto capture={entry.capture} />
        {isOffline ? (
          <EmptyState
            icon={CloudSlashIcon}
            title="Saved on your phone"
            message="The office computer reads the card when it’s back in reach."
          />
        ) : (
          <EmptyState
            icon={ScanIcon}
            tone="info"
            title="Reading the card"
            message="The office computer takes a few seconds."
          >
            <ActivityIndicator aria-label="Reading" color={colors.muted} />
          </EmptyState>
        )}
      </ScrollBody>
    </Screen>
  );
}
