import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { ScanIcon } from "phosphor-react-native/src/icons/Scan";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { EmptyState } from "../ui/EmptyState";
import { useColors } from "../ui/theme";
import { useAnnouncement } from "../ui/useAnnouncement";

interface CardStatusProps {
  /** True when the last attempt to send the card's record or its photo failed. */
  isDelayed: boolean;
  failureMessage: string | null;
}

/** Says why a card has no result yet. */
export function CardStatus({ isDelayed, failureMessage }: CardStatusProps): ReactNode {
  const colors = useColors();
  useAnnouncement(failureMessage);
  if (failureMessage !== null) {
    return (
      <EmptyState
        icon={WarningIcon}
        tone="warning"
        title="The card didn’t send"
        message={failureMessage}
      />
    );
  }
  if (isDelayed) {
    return (
      <EmptyState
        icon={CloudSlashIcon}
        title="Saved on your phone"
        message="The office computer reads the card when it’s back in reach."
      />
    );
  }
  return (
    <EmptyState
      icon={ScanIcon}
      tone="info"
      title="Reading the card"
      message="The office computer takes a few seconds."
    >
      <ActivityIndicator aria-label="Reading" color={colors.muted} />
    </EmptyState>
  );
}
