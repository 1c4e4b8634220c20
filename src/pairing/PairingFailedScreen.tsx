import type { PairingCode } from "@utebook/domain/pairingCode";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { mergeAddresses } from "../session/pairingStore";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { StackHeader } from "../ui/Header";
import { Screen, ScrollBody } from "../ui/Screen";
import { SheetProvider } from "../ui/SheetProvider";
import { useAnnouncement } from "../ui/useAnnouncement";
import { AddressSheet } from "./AddressSheet";
import { ConnectionTips } from "./ConnectionTips";
import { PAIRING_FAILURES, type PairingFailure } from "./pairingFailures";

interface PairingFailedScreenProps {
  code: PairingCode;
  failure: PairingFailure;
  onRetry: (code: PairingCode) => void;
  onRestart: () => void;
}

export function PairingFailedScreen({
  code,
  failure,
  onRetry,
  onRestart,
}: PairingFailedScreenProps): ReactNode {
  const [isAddressOpen, setIsAddressOpen] = useState(false);
  const isUnreachable = failure === "unreachable";
  const canRetry = isUnreachable || failure === "unexpected";
  useAnnouncement(PAIRING_FAILURES[failure].title);
  const actions = (
    <>
      {canRetry && <Button label="Try again" onPress={() => onRetry(code)} />}
      <Button label="Use a new code" variant={canRetry ? "plain" : "primary"} onPress={onRestart} />
    </>
  );
  return (
    <SheetProvider>
      <Screen header={<StackHeader title="Pair with computer" />} footer={actions}>
        <ScrollBody>
          <View style={styles.content}>
            <EmptyState
              icon={isUnreachable ? WifiSlashIcon : QrCodeIcon}
              tone="warning"
              {...PAIRING_FAILURES[failure]}
            />
            {isUnreachable && <ConnectionTips onEnterAddress={() => setIsAddressOpen(true)} />}
          </View>
        </ScrollBody>
      </Screen>
      <AddressSheet
        location={code}
        isOpen={isAddressOpen}
        onClose={() => setIsAddressOpen(false)}
        onVerified={({ address }) =>
          onRetry({ ...code, addresses: mergeAddresses([address], code.addresses) })
        }
      />
    </SheetProvider>
  );
}

const styles = StyleSheet.create({
  content: { marginVertical: "auto" },
});
