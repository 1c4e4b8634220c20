import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { ReactNode } from "react";

import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { StackHeader } from "../ui/Header";
import { Screen, ScrollBody } from "../ui/Screen";
import { useAnnouncement } from "../ui/useAnnouncement";
import { ConnectionTips } from "./ConnectionTips";
import { PAIRING_FAILURES, type PairingFailure } from "./pairingFailures";

interface PairingFailedScreenProps {
  failure: PairingFailure;
  onRetry: () => void;
  onRestart: () => void;
}

export function PairingFailedScreen({
  failure,
  onRetry,
  onRestart,
}: PairingFailedScreenProps): ReactNode {
  const isUnreachable = failure === "unreachable";
  const canRetry = isUnreachable || failure === "unexpected";
  useAnnouncement(PAIRING_FAILURES[failure].title);
  const actions = (
    <>
      {canRetry && <Button label="Try again" onPress={onRetry} />}
      <Button label="Use a new code" variant={canRetry ? "plain" : "primary"} onPress={onRestart} />
    </>
  );
  return (
    <Screen header={<StackHeader title="Pair with computer" />} footer={actions}>
      <ScrollBody>
        <EmptyState
          icon={isUnreachable ? WifiSlashIcon : QrCodeIcon}
          tone="warning"
          {...PAIRING_FAILURES[failure]}
        />
        {isUnreachable && <ConnectionTips />}
      </ScrollBody>
    </Screen>
  );
}
